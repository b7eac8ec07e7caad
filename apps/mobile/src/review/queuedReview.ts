import { reviewSchema } from '@turnabout/shared';
import { z } from 'zod';
import { reviewQueueQuery } from './queries';
import { api } from '@/api';
import { showToast } from '@/components/molecules';
import { type OutboxKind, queryClient, refreshTopics } from '@/offline';

const REFUSAL_NOTICE_MS = 8000;

const payload = z.object({
  id: z.string(),
  review: reviewSchema,
  /** Names the proof to the user, once it has left the screen. */
  title: z.string(),
});

export const queuedReview: OutboxKind<z.output<typeof payload>> = {
  name: 'review',
  payload,
  lane: ({ id }) => `review:${id}`,
  send: async ({ id, review }) => {
    await api.reviewEvidence({ params: { id }, body: review });
    // The refresh may fail, and the proof must not come back.
    queryClient.setQueryData(reviewQueueQuery.queryKey, (proofs) =>
      proofs?.filter((proof) => proof.id !== id),
    );
    await refreshTopics('evidence', 'partnerships');
  },
  onRefused: ({ title }, { message }) => {
    showToast({
      title,
      message: `Your review wasn’t saved. ${message}`,
      tone: 'danger',
      durationMs: REFUSAL_NOTICE_MS,
      atTop: true,
    });
    void refreshTopics('evidence', 'partnerships');
  },
};
