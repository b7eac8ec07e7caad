import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { DAY_MS } from '@turnabout/shared';
import { usePagedListState } from '@/offline';
import { useNow } from '@/time';
import { atTime } from './atTime';
import { openPartnershipsQuery, pastPartnershipsQuery } from './queries';

/** Completed and ended swaps, with any that the clock has completed since the last fetch. */
export const usePastPartnerships = () => {
  const today = useNow(DAY_MS);
  const history = usePagedListState(useInfiniteQuery(pastPartnershipsQuery));
  const { data: running = [] } = useQuery(openPartnershipsQuery('active'));
  const justCompleted = running
    .map((swap) => atTime(swap, today))
    .filter(
      ({ id, status }) => status === 'completed' && !history.items?.some((past) => past.id === id),
    );
  return { ...history, items: history.items && [...justCompleted, ...history.items] };
};
