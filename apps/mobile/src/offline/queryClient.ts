import { QueryClient, type Query, type UseQueryResult } from '@tanstack/react-query';
import type { ChangeTopic } from '@turnabout/shared';
import { isOffline, isRefusal } from '@/api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query off the disk, as befits a search. */
    queryMeta: { persist?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Always try: the system's idea of being offline says nothing about our server.
      networkMode: 'always',
      // The socket reports changes, so age alone is seldom a reason to ask again.
      staleTime: 30_000,
      // The disk is read once, at sign-in, so what was seen has to stay here to be shown offline.
      gcTime: Infinity,
      retry: (failures, error) => failures < 2 && !isRefusal(error) && !isOffline(error),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** A fetch that is under way may have missed the change, so it may finish and then runs again. */
export const refreshQueries = async (predicate?: (query: Query) => boolean): Promise<void> => {
  const underWay = queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  const options = { cancelRefetch: false };
  await queryClient.invalidateQueries({ predicate }, options);
  await queryClient.invalidateQueries({ predicate: (query) => underWay.includes(query) }, options);
};

/** Fetches again whatever is on screen under these topics. It never rejects. */
export const refreshTopics = (...topics: ChangeTopic[]): Promise<void> =>
  refreshQueries(({ queryKey }) => topics.some((topic) => topic === queryKey[0]));

/** While this is true, an item that is absent from the cached data may exist on the server. */
export const isRefetchingOnMount = (
  query: Pick<UseQueryResult, 'isFetching' | 'isFetchedAfterMount'>,
): boolean => query.isFetching && !query.isFetchedAfterMount;
