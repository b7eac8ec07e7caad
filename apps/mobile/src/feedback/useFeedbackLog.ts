import { useInfiniteQuery } from '@tanstack/react-query';
import type { FeedbackFilter } from '@turnabout/shared';
import { useEffect, useMemo } from 'react';
import { usePagedListState } from '@/offline';
import { socket } from '@/socket';
import { dayLabel, useNow } from '@/time';
import { feedbackQuery } from './queries';

export const useFeedbackLog = (appId: string, only?: FeedbackFilter) => {
  const now = useNow();
  const query = useInfiniteQuery(feedbackQuery(appId, only));
  const { items, ...list } = usePagedListState(query);
  const { refetch } = query;

  useEffect(
    () =>
      socket.onFrame((frame) => {
        if (frame.type === 'tagged' || (frame.type === 'message' && frame.tag)) void refetch();
      }),
    [refetch],
  );

  const rows = useMemo(() => {
    const days = items?.map(({ givenAt }) => dayLabel(givenAt, now)) ?? [];
    return items?.map((feedback, index) => ({
      feedback,
      heading: days[index] === days[index - 1] ? undefined : days[index],
    }));
  }, [items, now]);

  const [latestFix] = [...(items ?? [])].sort((one, other) =>
    (other.fixedAt ?? '').localeCompare(one.fixedAt ?? ''),
  );
  return {
    list: { ...list, items: rows },
    latestVersion: latestFix?.fixedIn,
    updatedAt: query.dataUpdatedAt,
  };
};
