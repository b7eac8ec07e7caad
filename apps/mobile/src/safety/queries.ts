import { queryOptions } from '@tanstack/react-query';
import { api } from '@/api';
import { fetchAllPages, refreshTopics } from '@/offline';

export const blockedQuery = queryOptions({
  queryKey: ['me', 'blocked'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => api.listBlocked({ query: { cursor }, signal })),
});

/** Never queued: someone who blocks must know that it has taken hold. */
export const setBlocked = async (id: string, isBlocked: boolean): Promise<void> => {
  await (isBlocked ? api.blockDeveloper : api.unblockDeveloper)({ params: { id } });
  void refreshTopics('listings', 'partnerships', 'chat', 'myApps');
  await refreshTopics('me');
};
