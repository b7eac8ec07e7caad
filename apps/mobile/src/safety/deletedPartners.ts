import { QueryObserver, queryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/api';
import { clearPictureCaches } from '@/components/atoms';
import { queryClient } from '@/offline';

export const deletedPartnersQuery = queryOptions({
  queryKey: ['listings', 'deletedPartners'],
  queryFn: async ({ signal }) => (await api.listDeletedPartners({ signal })).items,
});

/**
 * What is on screen is fetched again when a partner deletes their account. This drops every other
 * saved copy that mentions them, which would otherwise stay until it was next opened.
 */
const forgetDeletedPartners = (): (() => void) => {
  const observer = new QueryObserver(queryClient, deletedPartnersQuery);
  const forgotten = new Set(observer.getCurrentResult().data?.map(({ partnerId }) => partnerId));

  return observer.subscribe(({ data = [] }) => {
    const news = data.filter(({ partnerId }) => !forgotten.has(partnerId));
    if (news.length === 0) return;
    for (const { partnerId } of news) forgotten.add(partnerId);

    const ids = news.flatMap(({ partnerId, partnershipId }) => [partnerId, partnershipId]);
    queryClient.removeQueries({
      type: 'inactive',
      predicate: ({ state }) => {
        const copy = JSON.stringify(state.data ?? null);
        return ids.some((id) => copy.includes(id));
      },
    });
    void clearPictureCaches();
  });
};

export const useForgetDeletedPartners = (isInside: boolean): void =>
  useEffect(() => (isInside ? forgetDeletedPartners() : undefined), [isInside]);
