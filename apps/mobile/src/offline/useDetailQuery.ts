import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefusal } from '@/api/ApiError';

/**
 * `useQuery`, with a refusal kept in `error` until the next response. TanStack Query clears `error`
 * while a query without data refetches, which would replace a not-found page with its skeleton.
 */
export const useDetailQuery = <Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
) => {
  const query = useQuery(options);
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) setLastError(query.error);

  const isRefetchingAfterError = query.isPending && query.isFetched;
  const error = isRefetchingAfterError && isRefusal(lastError) ? lastError : query.error;
  const { data, dataUpdatedAt, isFetchedAfterMount, refetch } = query;
  return {
    data,
    dataUpdatedAt,
    error,
    isFetchedAfterMount,
    refetch,
    // A getter, because reading `query.isFetching` makes the caller render when each fetch starts.
    get isFetching() {
      return query.isFetching;
    },
  };
};
