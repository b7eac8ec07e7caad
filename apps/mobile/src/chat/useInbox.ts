import { useInfiniteQuery } from '@tanstack/react-query';
import type { Conversation } from '@turnabout/shared';
import { useMemo } from 'react';
import { usePagedListState } from '@/offline';
import { chat } from './deviceChat';

/** A live message changes its conversation where it lies in the cache, so the order is made here. */
const latestFirst = (conversations: Conversation[]) =>
  [...conversations].sort(
    (one, other) => Date.parse(other.lastActivityAt) - Date.parse(one.lastActivityAt),
  );

export const useInbox = () => {
  const query = useInfiniteQuery(chat.queries.inbox);
  const { items, ...list } = usePagedListState(query);
  return {
    list: { ...list, items: useMemo(() => items && latestFirst(items), [items]) },
    updatedAt: query.dataUpdatedAt,
  };
};

export type InboxList = ReturnType<typeof useInbox>['list'];
