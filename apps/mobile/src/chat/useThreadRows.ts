import { useQuery } from '@tanstack/react-query';
import type { Conversation } from '@turnabout/shared';
import { useMemo } from 'react';
import { evidenceQuery } from '@/evidence/queries';
import { useOutboxEntries } from '@/offline';
import { usePartnership } from '@/partnerships';
import { useMe } from '@/profile';
import type { ThreadView } from './client/Thread';
import { queuedTag } from './deviceChat';
import { swapEventsOf } from './swapEvents';
import { threadRowsOf, type Unread } from './threadRows';
import { useUnsentMessages } from './useConversation';

export const useThreadRows = (conversation: Conversation, view: ThreadView, unread?: Unread) => {
  const { partnershipId: id, seenSeq, readOnly } = conversation;
  const myId = useMe().id;
  const unsent = useUnsentMessages(id);
  const tagging = useOutboxEntries(queuedTag, ({ partnershipId }) => partnershipId === id);
  const { swap } = usePartnership(id);
  const proofs = useQuery(evidenceQuery(id)).data;

  return useMemo(
    () =>
      threadRowsOf({
        view,
        unsent,
        newTags: new Map(tagging.map(({ payload }) => [payload.id, payload])),
        events: swap ? swapEventsOf(swap, proofs ?? []) : [],
        myId,
        seenSeq,
        unread,
        isWritable: readOnly === null,
      }),
    [view, unsent, tagging, swap, proofs, myId, seenSeq, unread, readOnly],
  );
};
