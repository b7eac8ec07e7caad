export { FEEDBACK_LOOKS, FeedbackCard } from './FeedbackCard';
