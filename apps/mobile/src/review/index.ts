export { queuedReview } from './queuedReview';
export { useProofsToReview } from './useProofsToReview';
