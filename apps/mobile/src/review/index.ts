export { queuedReview } from './queuedReview';
export { replyToNote } from './replyToNote';
export { useProofsToReview } from './useProofsToReview';
