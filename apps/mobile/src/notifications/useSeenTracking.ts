import { useQuery } from '@tanstack/react-query';
import type { AppNotification } from '@turnabout/shared';
import { useEffect } from 'react';
import { whileInForeground } from '@/platform/foreground';
import { socket } from '@/socket';
import { noticeOf } from './notice';
import { ACTIVITY_ROUTE, isShownAt } from './places';
import { markSeen, noteArrival, unseenQuery } from './queries';
import { tray } from './tray';

// Messages are seen by being read, which the chat tells the server. Activity marks its own rows.
const isSeenAt = (link: string, notification: AppNotification) =>
  link !== ACTIVITY_ROUTE && notification.type !== 'message' && isShownAt(link, notification);

/** Keeps count of what is unseen. News is seen once a screen that shows it has been in view. */
export const useSeenTracking = (link: string): void => {
  const { data: unseen } = useQuery(unseenQuery);

  useEffect(
    () =>
      socket.onFrame((frame) => {
        if (frame.type === 'notification') noteArrival(frame.notification);
      }),
    [],
  );

  useEffect(
    () => whileInForeground(() => markSeen(unseen?.filter((one) => isSeenAt(link, one)) ?? [])),
    [unseen, link],
  );

  useEffect(() => {
    if (!unseen) return;
    const current = new Set(unseen.map((one) => noticeOf(one).id));
    void tray.withdraw(({ id, channel }) => channel !== 'reminders' && !current.has(id));
  }, [unseen]);
};
