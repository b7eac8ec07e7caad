import {
  NOTIFICATION_TOGGLES,
  utcDateOf,
  wordingOf,
  type AppNotification,
  type Instant,
  type Wording,
} from '@turnabout/shared';
import { ACTIVITY_ROUTE, routeOf } from './places';

/** One for each toggle, and one for what the phone itself reminds of. */
export const CHANNELS = ['requests', 'evidence', 'chat', 'reminders'] as const;
export type Channel = (typeof CHANNELS)[number];

/** Something said over whichever screen is open. One with the same id takes its place. */
export type Notice = Wording & { id: string; channel: Channel; route: string };

/** The server's warning and the phone's own last reminder say the same, so they share an id. */
export const lastCallId = (day: Instant): string => `last-call:${utcDateOf(day)}`;

export const noticeOf = (notification: AppNotification): Notice => ({
  ...wordingOf(notification),
  id: notification.type === 'day_ending' ? lastCallId(notification.createdAt) : notification.id,
  channel: NOTIFICATION_TOGGLES[notification.type],
  route: routeOf(notification),
});

/** Several that arrive together, as after a spell offline, make a single notice. */
export const noticeOfAll = (latest: AppNotification, count: number): Notice => {
  const notice = noticeOf(latest);
  if (count === 1) return notice;
  return { ...notice, body: `And ${count - 1} more in Activity.`, route: ACTIVITY_ROUTE };
};

/** `at` is by the server's clock. */
export type TimedNotice = Notice & { at: number };

/** Whether `alarm` was set for one of `notices`, at that notice's current time. */
export const isCurrentAlarm = (
  alarm: { id: string; at: unknown },
  notices: TimedNotice[],
): boolean => notices.some(({ id, at }) => id === alarm.id && at === alarm.at);

export type Permission = 'granted' | 'askable' | 'blocked';

/** Where this device shows notices. */
export type Tray = {
  /** Whether a timed notice comes while the app is closed. */
  worksWhenClosed: boolean;
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  show(notice: Notice): Promise<void>;
  /**
   * Schedules the future `notices`, and cancels each alarm whose `id` and `at` match none of
   * `notices`. An overdue alarm that matches is kept, because alarms and timers can fire late.
   */
  schedule(notices: TimedNotice[]): Promise<void>;
  /** Takes down those on show that are out of date. */
  withdraw(isStale: (notice: Pick<Notice, 'id' | 'channel'>) => boolean): Promise<void>;
  /** Opens the screen of each notice that is tapped, the one that started the app included. */
  followTaps(): () => void;
};
