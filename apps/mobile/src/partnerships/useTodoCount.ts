import { useToday } from './useToday';

/** Apps still to test today, proofs to review and testers to add. */
export const useTodoCount = (): number => {
  const { toTest, toReview, toAdd } = useToday().counts;
  return toTest + toReview + toAdd;
};
