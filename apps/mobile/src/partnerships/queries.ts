import { queryOptions } from '@tanstack/react-query';
import type { PartnershipStatus } from '@turnabout/shared';
import { api } from '@/api';
import { fetchAllPages } from '@/offline';

export const openPartnershipsQuery = (status: Extract<PartnershipStatus, 'pending' | 'active'>) =>
  queryOptions({
    queryKey: ['partnerships', 'list', status],
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) => api.listPartnerships({ query: { status, cursor }, signal })),
  });
