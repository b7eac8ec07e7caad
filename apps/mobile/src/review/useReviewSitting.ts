import type { ProofToReview, Review } from '@turnabout/shared';
import { useEffect, useState } from 'react';
import { queuedReview } from './queuedReview';
import { useProofsToReview } from './useProofsToReview';
import { showToast } from '@/components/molecules';
import { outbox } from '@/offline';

const UNDO_MS = 5000;

export const titleOf = ({ tester, dayNumber }: ProofToReview) =>
  `${tester.displayName} · day ${dayNumber}`;

type Verdict = { entryId: string; proof: ProofToReview; approved: boolean };

/** One run through the queue. `firstId` is a proof to take out of turn. */
export const useReviewSitting = (partnershipId?: string, firstId?: string) => {
  const { query, proofs } = useProofsToReview(partnershipId);
  const [verdicts, setVerdicts] = useState<Verdict[]>([]);
  const [undoable, setUndoable] = useState<Verdict>();

  useEffect(() => {
    const timer = undoable && setTimeout(() => setUndoable(undefined), UNDO_MS);
    return () => clearTimeout(timer);
  }, [undoable]);

  const decide = async (proof: ProofToReview, review: Review) => {
    const payload = { id: proof.id, review, title: titleOf(proof) };
    try {
      const entryId = await outbox.add(queuedReview, payload, { holdMs: UNDO_MS });
      const verdict = { entryId, proof, approved: review.decision === 'approve' };
      setVerdicts((given) => [...given, verdict]);
      setUndoable(verdict);
    } catch {
      const message = 'Your review couldn’t be saved. Free some space on this device.';
      showToast({ message, tone: 'danger', atTop: true });
    }
  };

  const undo = async (verdict: Verdict) => {
    setUndoable(undefined);
    if (await outbox.discard(verdict.entryId)) {
      setVerdicts((given) => given.filter((each) => each !== verdict));
    } else {
      showToast({ message: 'That review has already been sent.', tone: 'warning', atTop: true });
    }
  };

  const waiting = proofs && [
    ...proofs.filter(({ id }) => id === firstId),
    ...proofs.filter(({ id }) => id !== firstId),
  ];
  return { query, waiting, verdicts, undoable, decide, undo };
};
