import type { Billing } from '@/boost/Billing';

/** The module that APP_BILLING_ADAPTER names takes this one's place in the bundle. */
export const billing: Billing | null = null;
