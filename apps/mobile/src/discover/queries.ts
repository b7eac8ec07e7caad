import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  MINUTE_MS,
  type Category,
  type DiscoverSort,
  type Listing,
  type Page,
} from '@turnabout/shared';
import { api } from '@/api';
import { byCursor, itemsOf, queryClient } from '@/offline';

export type Filters = { q: string; category?: Category; sort: DiscoverSort };

const isPastTop = (data?: InfiniteData<unknown>) => (data?.pages.length ?? 0) > 1;

/** Each search has its own key, so a slow old answer can never replace a newer one. */
export const discoverQuery = (filters: Filters) =>
  infiniteQueryOptions({
    queryKey: ['listings', 'discover', filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.discoverApps({ query: { ...filters, cursor }, signal }),
    ...byCursor,
    // Nobody is told of a new listing, so the top of the list is asked for again and again. Further
    // down, new cards above would move the one being read.
    staleTime: ({ state }) => (isPastTop(state.data) ? 10 * MINUTE_MS : 0),
    refetchInterval: ({ state }) => !isPastTop(state.data) && MINUTE_MS / 2,
    ...(filters.q !== '' && {
      meta: { persist: false },
      gcTime: MINUTE_MS,
      placeholderData: keepPreviousData,
    }),
  });

/** The card that was tapped. It holds most of App detail, which so opens at once, and offline. */
export const findCard = (id: string): Listing | undefined =>
  ['discover', 'suggestions']
    .flatMap((list) =>
      queryClient.getQueriesData<InfiniteData<Page<Listing>>>({ queryKey: ['listings', list] }),
    )
    .flatMap(([, pages]) => (pages ? itemsOf(pages) : []))
    .find((listing) => listing.id === id);

export const listingQuery = (id: string) =>
  queryOptions({
    queryKey: ['listings', 'one', id],
    queryFn: ({ signal }) => api.getApp({ params: { id }, signal }),
  });
