import type { SignedInWork } from '@/auth/followSession';
import { queuedReceipt } from '@/boost/queuedReceipt';
import { chat, queuedTag } from '@/chat/deviceChat';
import { keepReminders } from '@/reminders/keepReminders';
import { queuedMove } from '@/requests/queuedMove';
import { queuedReview } from '@/review';

/** Listed here so that they run from sign-in, whichever screens have been opened. */
export const signedInWork: SignedInWork = {
  outboxKinds: [chat.queuedMessage, queuedTag, queuedMove, queuedReceipt, queuedReview],
  services: [(userId) => chat.start(userId), keepReminders],
};
