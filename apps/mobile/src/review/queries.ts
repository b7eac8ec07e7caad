import { queryOptions } from '@tanstack/react-query';
import { api } from '@/api';
import { fetchAllPages } from '@/offline';

export const reviewQueueQuery = queryOptions({
  queryKey: ['evidence', 'toReview'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => api.listProofsToReview({ query: { cursor }, signal })),
});
