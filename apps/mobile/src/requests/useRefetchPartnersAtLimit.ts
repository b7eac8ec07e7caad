import { useQuery } from '@tanstack/react-query';
import { MAX_ACTIVE_PARTNERSHIPS } from '@turnabout/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { pendingQuery } from './queries';

/**
 * Refetches the pending requests on focus while a partner is at the limit, because no socket frame
 * reports a change in another user's `activeCount`.
 */
export const useRefetchPartnersAtLimit = (): void => {
  const { data: requests, refetch } = useQuery(pendingQuery);
  const hasPartnerAtLimit = requests?.some(
    ({ partner }) => partner.activeCount >= MAX_ACTIVE_PARTNERSHIPS,
  );
  useFocusEffect(
    useCallback(() => {
      if (hasPartnerAtLimit) void refetch();
    }, [hasPartnerAtLimit, refetch]),
  );
};
