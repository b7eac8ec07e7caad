import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@turnabout/shared';
import { useMemo } from 'react';
import { itemsOf } from './paging';

/** A query's share of a `ListBody`'s props. */
export const listState = <Item>({ data, error, refetch }: UseQueryResult<Item[]>) => ({
  items: data,
  error,
  onRefresh: () => refetch(),
});

/** The same for an infinite query, whose next page loads as the list nears its end. */
export const usePagedListState = <Item>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
) => {
  const { data, error, refetch, fetchNextPage } = query;
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  return {
    items: useMemo(() => data && itemsOf(data), [data]),
    error,
    onRefresh: () => refetch(),
    paging: { hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage },
  };
};
