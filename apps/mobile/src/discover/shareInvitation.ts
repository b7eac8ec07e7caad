import { TEST_DAYS } from '@turnabout/shared';
import { shareText } from '@/handoff';
import { serverUrl } from '@/platform/serverAddress';

export const shareInvitation = (): Promise<void> =>
  shareText(
    `Need testers for a Google Play closed test? I’ll test your app for ${TEST_DAYS} days if you test mine. It’s free on Turnabout: ${serverUrl}`,
  );
