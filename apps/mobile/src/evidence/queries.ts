import { queryOptions } from '@tanstack/react-query';
import type { Evidence } from '@turnabout/shared';
import { api } from '@/api';
import { fetchAllPages, queryClient, refreshTopics } from '@/offline';

/** Both members' attempts, newest first. */
export const evidenceQuery = (id: string) =>
  queryOptions({
    queryKey: ['evidence', 'ofPartnership', id],
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) => api.listEvidence({ params: { id }, query: { cursor }, signal })),
  });

/** Shows the server's answer at once, and then fetches whatever follows from it. */
export const noteEvidence = (changed: Evidence): void => {
  queryClient.setQueryData(evidenceQuery(changed.partnershipId).queryKey, (all = []) =>
    all.some(({ id }) => id === changed.id)
      ? all.map((each) => (each.id === changed.id ? changed : each))
      : [changed, ...all],
  );
  void refreshTopics('evidence', 'partnerships');
};
