import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { Partnership, PartnershipStatus } from '@turnabout/shared';
import { api } from '@/api';
import { byCursor, fetchAllPages, itemsOf, queryClient, refreshTopics } from '@/offline';

export const openPartnershipsQuery = (status: Extract<PartnershipStatus, 'pending' | 'active'>) =>
  queryOptions({
    queryKey: ['partnerships', 'list', status],
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) => api.listPartnerships({ query: { status, cursor }, signal })),
  });

export const pastPartnershipsQuery = infiniteQueryOptions({
  queryKey: ['partnerships', 'list', 'past'],
  queryFn: ({ pageParam: cursor, signal }) =>
    api.listPartnerships({ query: { status: 'completed,ended', cursor }, signal }),
  ...byCursor,
});

const activeKey = openPartnershipsQuery('active').queryKey;

/** The copy that My Tests holds, and when it was fetched. */
export const findInLists = (id: string) => {
  const active = queryClient.getQueryState(activeKey);
  const past = queryClient.getQueryState(pastPartnershipsQuery.queryKey);
  const isWanted = (swap: Partnership) => swap.id === id;
  const running = active?.data?.find(isWanted);
  if (running) return { swap: running, updatedAt: active?.dataUpdatedAt };
  return { swap: past?.data && itemsOf(past.data).find(isWanted), updatedAt: past?.dataUpdatedAt };
};

export const partnershipQuery = (id: string) =>
  queryOptions({
    queryKey: ['partnerships', 'one', id],
    queryFn: ({ signal }) => api.getPartnership({ params: { id }, signal }),
  });

/** Shows the server's answer to an action, without waiting for the lists to be fetched again. */
export const showPartnership = (swap: Partnership): void => {
  queryClient.setQueryData(partnershipQuery(swap.id).queryKey, swap);
  queryClient.setQueryData(activeKey, (known) => {
    const others = known?.filter(({ id }) => id !== swap.id);
    return others && swap.status === 'active' ? [swap, ...others] : others;
  });
  void refreshTopics('partnerships');
};
