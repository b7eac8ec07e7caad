import { queryOptions } from '@tanstack/react-query';
import type { Partnership } from '@turnabout/shared';
import { api } from '@/api';
import { queryClient } from '@/offline';
import { openPartnershipsQuery, showPartnership } from '@/partnerships/queries';

export const pendingQuery = openPartnershipsQuery('pending');

/** The first page is enough, since only recent ones are shown. */
export const closedRequestsQuery = queryOptions({
  queryKey: ['partnerships', 'list', 'closed requests'],
  queryFn: async ({ signal }) =>
    (await api.listPartnerships({ query: { status: 'declined,cancelled' }, signal })).items,
});

/** Puts the server's answer where its outbox entry was drawn, so that nothing flickers. */
export const showRequest = async (request: Partnership): Promise<void> => {
  // A read that began before the answer would otherwise land on top of it.
  await queryClient.cancelQueries({ queryKey: ['partnerships', 'list'] });
  const isPending = request.status === 'pending';
  const place = (belongs: boolean) => (known?: Partnership[]) => {
    const others = known?.filter(({ id }) => id !== request.id);
    return others && belongs ? [request, ...others] : others;
  };
  queryClient.setQueryData(pendingQuery.queryKey, place(isPending));
  queryClient.setQueryData(closedRequestsQuery.queryKey, place(!isPending && !request.acceptedAt));
  showPartnership(request);
};
