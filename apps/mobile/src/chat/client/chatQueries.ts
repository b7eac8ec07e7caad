import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { ApiClient, Message } from '@turnabout/shared';
import { byCursor } from '../../offline/paging';

export type ChatApi = ApiClient<{ signal: AbortSignal }>;

/** A conversation's latest messages, as they stood at `revision`. */
export type SavedThread = { revision: number; messages: Message[] };

export const SAVED_THREADS = ['chat', 'thread'];

export const createChatQueries = (api: ChatApi) => ({
  inbox: infiniteQueryOptions({
    queryKey: ['chat', 'inbox'],
    queryFn: ({ pageParam: cursor, signal }) => api.getInbox({ query: { cursor }, signal }),
    ...byCursor,
  }),
  conversation: (id: string) =>
    queryOptions({
      queryKey: ['chat', 'conversation', id],
      queryFn: ({ signal }) => api.getConversation({ params: { id }, signal }),
      staleTime: 0,
    }),

  // Nothing fetches these two. They are in the cache to be saved, bounded and erased with it.
  savedThread: (id: string) => queryOptions<SavedThread>({ queryKey: [...SAVED_THREADS, id] }),
  unconfirmedReads: queryOptions<Record<string, number>>({ queryKey: ['chat', 'reads'] }),
});

export type ChatQueries = ReturnType<typeof createChatQueries>;
