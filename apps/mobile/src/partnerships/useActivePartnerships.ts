import { useQuery } from '@tanstack/react-query';
import { DAY_MS, type Partnership } from '@turnabout/shared';
import { useCallback } from 'react';
import { useNow } from '@/time';
import { openPartnershipsQuery } from './queries';
import { atTime } from './atTime';
import { byUrgency } from './urgency';

/** The swaps that are running today, most urgent first. It turns over at midnight UTC. */
export const useActivePartnerships = () => {
  const today = useNow(DAY_MS);
  const select = useCallback(
    (swaps: Partnership[]) =>
      swaps
        .map((swap) => atTime(swap, today))
        .filter(({ status }) => status === 'active')
        .sort(byUrgency),
    [today],
  );
  return useQuery({ ...openPartnershipsQuery('active'), select });
};
