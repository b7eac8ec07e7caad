import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { AppNotification } from '@turnabout/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { usePagedListState } from '@/offline';
import { whileInForeground } from '@/platform/foreground';
import { dayLabel, useNow } from '@/time';
import { activityQuery, markSeen, unseenQuery } from './queries';

type Entry = { notification: AppNotification; isNew: boolean; heading?: string };

/** Marks everything as seen, and remembers what was new so that it stands out for this visit. */
const useNewIds = (listed?: AppNotification[]): ReadonlySet<string> => {
  const { data: unseen } = useQuery(unseenQuery);
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const added = unseen?.map(({ id }) => id).filter((id) => !ids.has(id)) ?? [];
  if (added.length > 0) setIds(new Set([...ids, ...added]));

  useFocusEffect(
    useCallback(() => {
      // Offline, the saved list may be older than the count, and its news has not been shown.
      const isListed = listed?.some(({ id }) => id === unseen?.[0]?.id);
      return unseen && isListed ? whileInForeground(() => markSeen(unseen)) : undefined;
    }, [listed, unseen]),
  );
  return ids;
};

/** Recent notifications, the first of each day under that day's heading. */
export const useActivity = () => {
  const query = useInfiniteQuery(activityQuery);
  const { items, ...list } = usePagedListState(query);
  const newIds = useNewIds(items);
  const now = useNow();

  const entries = useMemo(() => {
    const days = items?.map(({ createdAt }) => dayLabel(createdAt, now)) ?? [];
    return items?.map((notification, index): Entry => ({
      notification,
      isNew: newIds.has(notification.id),
      heading: days[index] === days[index - 1] ? undefined : days[index],
    }));
  }, [items, newIds, now]);

  return { list: { ...list, items: entries }, updatedAt: query.dataUpdatedAt };
};
