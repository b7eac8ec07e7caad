import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import {
  foldForSearch,
  MINUTE_MS,
  searchWords,
  type Conversation,
  type MessageMatch,
} from '@turnabout/shared';
import { useEffect, useState } from 'react';
import { api } from '@/api';
import { byCursor, usePagedListState } from '@/offline';
import { chat } from './deviceChat';
import type { InboxList } from './useInbox';

const TYPING_PAUSE_MS = 200;

const holdsAll = (text: string, words: readonly string[]) => {
  const folded = foldForSearch(text);
  return words.every((word) => folded.includes(word));
};

const savedMessagesOf = (conversations: readonly Conversation[]): MessageMatch[] =>
  conversations
    .flatMap(({ partnershipId, partner }) =>
      (chat.saved(partnershipId)?.messages ?? []).map((message) => ({ ...message, partner })),
    )
    .sort((one, other) => Date.parse(other.sentAt) - Date.parse(one.sentAt));

/** Names are matched here. Messages are searched by the server or, failing that, among those saved. */
export const useInboxSearch = (search: string, inbox: InboxList) => {
  const words = searchWords(search);
  const typed = search.trim();
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(setQ, TYPING_PAUSE_MS, typed);
    return () => clearTimeout(pause);
  }, [typed]);

  const query = useInfiniteQuery({
    queryKey: ['chat', 'search', q],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.searchMessages({ query: { q, cursor }, signal }),
    ...byCursor,
    placeholderData: keepPreviousData,
    meta: { persist: false },
    staleTime: 0,
    gcTime: MINUTE_MS,
  });
  const { items: found, error, paging, onRefresh } = usePagedListState(query);

  const { hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = inbox.paging;
  const lacksNames = hasNextPage && !isFetchingNextPage && !isFetchNextPageError;
  useEffect(() => {
    if (lacksNames) void fetchNextPage();
  }, [lacksNames, fetchNextPage]);

  const conversations = inbox.items ?? [];
  return {
    words,
    conversations: conversations.filter(({ partner, myApp, partnerApp }) =>
      holdsAll(`${partner.displayName} ${partnerApp.name} ${myApp.name}`, words),
    ),
    // The answer to an earlier search is narrowed to this one until its own has come.
    matches: (found ?? savedMessagesOf(conversations)).filter(({ text }) => holdsAll(text, words)),
    isSearching: q !== typed || query.isPending || query.isPlaceholderData,
    failure: found ? undefined : error?.message,
    paging,
    onRefresh,
  };
};
