import { awaitsAdding, isDue, type Partnership } from '@turnabout/shared';
import type { TodayCounts } from '@/components/organisms/partnerships';
import { useActivePartnerships } from './useActivePartnerships';
import { useDaysToReview } from './useDaysToReview';

/** What today asks of me, across all my swaps. */
export const useToday = () => {
  const { data: swaps = [] } = useActivePartnerships();
  const proofs = useDaysToReview(swaps);

  const due = swaps.filter(({ myDays, dayNumber }) => isDue(myDays, dayNumber));
  const received = swaps.filter(({ partnerDays, dayNumber }) => !isDue(partnerDays, dayNumber));
  const isReviewed = ({ id, dayNumber }: Partnership) =>
    !proofs.some((proof) => proof.partnershipId === id && proof.dayNumber === dayNumber);

  const counts: TodayCounts = {
    toTest: due.length,
    toReview: proofs.length,
    toAdd: swaps.filter(awaitsAdding).length,
    done: swaps.length - due.length + received.filter(isReviewed).length,
    expected: swaps.length - received.length,
  };
  return { counts, dueIds: due.map(({ id }) => id) };
};
