import type { PushGateway } from '@/notifications/PushGateway';

/** The module that APP_PUSH_ADAPTER names takes this one's place in the bundle. */
export const pushGateway: PushGateway | null = null;
