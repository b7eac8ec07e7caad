import type { SignedInWork } from '@/auth/followSession';
import { queuedReceipt } from '@/boost/queuedReceipt';
import { queuedMove } from '@/requests/queuedMove';
import { queuedReview } from '@/review';

/** Listed here so that they run from sign-in, whichever screens have been opened. */
export const signedInWork: SignedInWork = {
  outboxKinds: [queuedMove, queuedReceipt, queuedReview],
  services: [],
};
