import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { UNSEEN_PAGE_SIZE, type AppNotification } from '@turnabout/shared';
import { api } from '@/api';
import { byCursor, queryClient } from '@/offline';

export const activityQuery = infiniteQueryOptions({
  queryKey: ['notifications', 'all'],
  queryFn: ({ pageParam: cursor, signal }) => api.listNotifications({ query: { cursor }, signal }),
  ...byCursor,
});

export const unseenQuery = queryOptions({
  queryKey: ['notifications', 'unseen'],
  queryFn: async ({ signal }) =>
    (await api.listNotifications({ query: { only: 'unseen' }, signal })).items,
});

/** The count falls at once. If the server never hears, its next answer brings them back. */
export const markSeen = (seen: AppNotification[]): void => {
  if (seen.length === 0) return;
  const ids = seen.map(({ id }) => id);
  queryClient.setQueryData(unseenQuery.queryKey, (unseen) =>
    unseen?.filter(({ id }) => !ids.includes(id)),
  );
  api.markNotificationsSeen({ body: { ids } }).catch(() => undefined);
};

/** Counts a notification that has just come, which spares a call for each chat message. */
export const noteArrival = (arrival: AppNotification): void => {
  const { data: unseen, fetchStatus } = queryClient.getQueryState(unseenQuery.queryKey) ?? {};
  const isKnown = unseen?.some(({ id, count }) => id === arrival.id && count >= arrival.count);
  if (isKnown || arrival.seenAt !== null) return;

  const others = unseen?.filter(({ id }) => id !== arrival.id) ?? [];
  queryClient.setQueryData(unseenQuery.queryKey, [arrival, ...others].slice(0, UNSEEN_PAGE_SIZE));
  // An answer that is on its way may be older than this, so it is asked for afresh.
  if (!unseen || fetchStatus !== 'idle') void queryClient.invalidateQueries(unseenQuery);
  void queryClient.invalidateQueries(activityQuery);
};
