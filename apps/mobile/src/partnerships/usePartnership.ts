import { DAY_MS } from '@turnabout/shared';
import { useMemo } from 'react';
import { useDetailQuery } from '@/offline';
import { useNow } from '@/time';
import { findInLists, partnershipQuery } from './queries';
import { atTime } from './atTime';

/** One partnership as it stands today. It opens at once from My Tests' copy, offline too. */
export const usePartnership = (id: string) => {
  const today = useNow(DAY_MS);
  const { data, dataUpdatedAt, error, refetch } = useDetailQuery(partnershipQuery(id));
  const { swap: listed, updatedAt: listedAt = 0 } = findInLists(id);
  const [latest, updatedAt] =
    listed && listedAt > dataUpdatedAt ? [listed, listedAt] : [data, dataUpdatedAt];
  const swap = useMemo(() => latest && atTime(latest, today), [latest, today]);
  return { swap, updatedAt, error, refetch: () => refetch() };
};
