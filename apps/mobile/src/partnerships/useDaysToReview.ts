import type { Partnership } from '@turnabout/shared';
import { useProofsToReview } from '@/review';

type ProofDay = { partnershipId: string; dayNumber: number };

const submittedDays = ({ id, partnerDays }: Partnership): ProofDay[] =>
  partnerDays
    .filter(({ state }) => state === 'submitted')
    .map(({ dayNumber }) => ({ partnershipId: id, dayNumber }));

/** Until the review queue has loaded these swaps' grids stand in, so that it never looks empty. */
export const useDaysToReview = (swaps: Partnership[]): ProofDay[] =>
  useProofsToReview().proofs ?? swaps.flatMap(submittedDays);
