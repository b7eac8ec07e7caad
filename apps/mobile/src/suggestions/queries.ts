import { infiniteQueryOptions } from '@tanstack/react-query';
import { api } from '@/api';
import { byCursor } from '@/offline';

export const suggestionsQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: ['listings', 'suggestions', id],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.suggestPartners({ params: { id }, query: { cursor }, signal }),
    ...byCursor,
  });
