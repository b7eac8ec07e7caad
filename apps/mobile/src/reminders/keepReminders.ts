import { QueryObserver } from '@tanstack/react-query';
import { useAuth } from '@/auth';
import { tray } from '@/notifications';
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

  const replan = () => {
    const { key, choices } = useChoices.getState();
    const swaps = active.getCurrentResult().data;
    if (!key || !swaps) return;

    const reminders = planReminders(swaps, choices, serverNow());
    const plan = JSON.stringify([reminders, toServerTime(0)]);
    if (plan === lastPlan) return;
    lastPlan = plan;

    const ids = new Set(reminders.map(({ id }) => id));
    void tray.schedule(reminders);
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
