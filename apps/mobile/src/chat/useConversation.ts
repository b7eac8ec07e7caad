import { useInfiniteQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { itemsOf, useDetailQuery, useOutboxEntries } from '@/offline';
import { chat } from './deviceChat';

/** It opens at once from the inbox's copy, which the socket keeps current, offline too. */
export const useConversation = (id: string) => {
  const query = useDetailQuery(chat.queries.conversation(id));
  const { data, dataUpdatedAt, error, refetch, isFetchedAfterMount } = query;
  const { data: inInbox, dataUpdatedAt: listedAt } = useInfiniteQuery({
    ...chat.queries.inbox,
    select: (inbox) => itemsOf(inbox).find(({ partnershipId }) => partnershipId === id),
    refetchOnMount: false,
  });
  const listed = listedAt > dataUpdatedAt ? inInbox : undefined;
  return {
    conversation: listed ?? data,
    updatedAt: listed ? listedAt : dataUpdatedAt,
    /** The server has answered since the screen opened, or could not be reached. */
    isSettled: isFetchedAfterMount,
    error,
    refetch: () => refetch(),
  };
};

export const useIsPartnerTyping = (id: string): boolean =>
  useStore(chat.typing.conversations, (typing) => typing.has(id));

export const useUnsentMessages = (id: string) =>
  useOutboxEntries(chat.queuedMessage, ({ partnershipId }) => partnershipId === id);
