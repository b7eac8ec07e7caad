import { useQuery } from '@tanstack/react-query';
import { evidenceStateAt } from '@turnabout/shared';
import { reviewQueueQuery } from './queries';
import { queuedReview } from './queuedReview';
import { useOutboxEntries } from '@/offline';
import { useNow } from '@/time';

/** Oldest first, without those that have approved themselves or whose review waits to be sent. */
export const useProofsToReview = (partnershipId?: string) => {
  const query = useQuery(reviewQueueQuery);
  const waiting = useOutboxEntries(queuedReview);
  const now = useNow();
  const proofs = query.data?.filter(
    (proof) =>
      (partnershipId === undefined || proof.partnershipId === partnershipId) &&
      evidenceStateAt(proof, now) === 'submitted' &&
      !waiting.some(({ payload }) => payload.id === proof.id),
  );
  return { query, proofs };
};
