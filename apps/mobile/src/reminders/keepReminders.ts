import { QueryObserver } from '@tanstack/react-query';
import { useAuth } from '@/auth';
import { tray } from '@/notifications';
import type { TimedNotice } from '@/notifications/notice';
import { queryClient } from '@/offline';
import { openPartnershipsQuery } from '@/partnerships/queries';
import { onForeground } from '@/platform/foreground';
import { onClockCorrected, serverNow, toServerTime } from '@/time/serverClock';
import { closeChoices, openChoices, useChoices } from './choices';
import { planReminders } from './planReminders';

/** Keeps the device's reminders in step with the evidence that is owed, until it is stopped. */
export const keepReminders = (userId: string): (() => void) => {
  // It only watches: the tab bar keeps this list fresh.
  const active = new QueryObserver(queryClient, {
    ...openPartnershipsQuery('active'),
    enabled: false,
  });
  let lastPlan: string | undefined;
  let scheduledReminders: TimedNotice[] = [];

  const isScheduled = ({ id, at }: TimedNotice) =>
    scheduledReminders.some((reminder) => reminder.id === id && reminder.at === at);

  const replan = () => {
    const { key, choices } = useChoices.getState();
    const swaps = active.getCurrentResult().data;
    if (!key || !swaps) return;

    const now = serverNow();
    const reminders = planReminders(swaps, choices, now);
    const plan = JSON.stringify([reminders, toServerTime(0)]);
    if (plan === lastPlan) return;
    lastPlan = plan;

    const ids = new Set(reminders.map(({ id }) => id));
    // An overdue reminder stays scheduled, because alarms and timers can fire late.
    scheduledReminders = reminders.filter((reminder) => reminder.at > now || isScheduled(reminder));
    void tray.schedule(scheduledReminders);
    void tray.withdraw(({ id, channel }) => channel === 'reminders' && !ids.has(id));
  };

  const stops = [
    active.subscribe(replan),
    useChoices.subscribe(replan),
    onClockCorrected(replan),
    // The phone may have moved to another time zone.
    onForeground(replan),
  ];
  void openChoices(userId);

  return () => {
    stops.forEach((stop) => stop());
    const auth = useAuth.getState();
    void closeChoices({ erase: auth.status === 'signedOut' && auth.cause === 'chosen' });
    // Closing the app stops this too, and that is just when the reminders are needed.
    if (auth.status !== 'signedOut') return;
    void tray.schedule([]);
    void tray.withdraw(() => true);
  };
};
