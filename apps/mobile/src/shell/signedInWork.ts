import type { SignedInWork } from '@/auth/followSession';
import { queuedReview } from '@/review';

/** Listed here so that they run from sign-in, whichever screens have been opened. */
export const signedInWork: SignedInWork = {
  outboxKinds: [queuedReview],
  services: [],
};
