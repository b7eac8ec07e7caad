import { infiniteQueryOptions } from '@tanstack/react-query';
import { api } from '@/api';
import { byCursor } from '@/offline';

export const inboxQuery = infiniteQueryOptions({
  queryKey: ['chat', 'inbox'],
  queryFn: ({ pageParam: cursor, signal }) => api.getInbox({ query: { cursor }, signal }),
  ...byCursor,
});
