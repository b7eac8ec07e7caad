import {
  countOf,
  DAY_MS,
  dayNumberAt,
  MINUTE_MS,
  TEST_DAYS,
  todayEndsAt,
  utcDateOf,
  type Partnership,
} from '@turnabout/shared';
import { lastCallId, type TimedNotice } from '@/notifications/notice';
import { clockTime } from '@/time/wording';
import type { ReminderChoices } from './choices';
import { dailyReminderAt, dayStartReminderAt, lastCallAt } from './times';

/** Two reminders closer than this would be one too many. */
const LEAST_GAP_MS = 30 * MINUTE_MS;

const owesEvidence = ({ startDate, myDays }: Partnership, at: number): boolean => {
  const state = startDate && myDays[dayNumberAt(startDate, at) - 1]?.state;
  return state === 'upcoming' || state === 'today' || state === 'rejected';
};

const planDay = (dayEnd: number, swaps: Partnership[], choices: ReminderChoices): TimedNotice[] => {
  const dayStart = dayEnd - DAY_MS;
  const [first, ...others] = swaps.filter((swap) => owesEvidence(swap, dayStart));
  if (!first) return [];

  const date = utcDateOf(dayStart);
  const apps = others.length === 0 ? first.partnerApp.name : countOf(others.length + 1, 'app');
  const wanted = [
    choices.dayStartOn === date && {
      id: `day-start:${date}`,
      title: 'A new testing day has started',
      at: dayStartReminderAt(dayStart),
    },
    choices.isDaily && {
      id: `daily:${date}`,
      title: 'Time for today’s testing',
      at: dailyReminderAt(dayEnd, choices.time),
    },
    choices.isDaily && {
      id: lastCallId(dayStart),
      title: 'Last call for today’s evidence',
      at: lastCallAt(dayEnd),
    },
  ].filter((reminder) => reminder !== false);

  return wanted
    .filter(({ at }) => at < dayEnd)
    .filter(({ at }, index, all) =>
      all.slice(0, index).every((other) => Math.abs(other.at - at) >= LEAST_GAP_MS),
    )
    .map((reminder) => ({
      ...reminder,
      // Android may deliver it late, so it names the deadline and not the time left.
      body: `Send your evidence for ${apps} by ${clockTime(dayEnd)}.`,
      channel: 'reminders',
      route: '/tests',
    }));
};

/**
 * Every reminder from the start of today until the last swap completes. They are all set ahead,
 * because the app may not be opened again in that time.
 */
export const planReminders = (
  swaps: Partnership[],
  choices: ReminderChoices,
  now: number,
): TimedNotice[] =>
  Array.from({ length: TEST_DAYS }, (_, day) => todayEndsAt(now).getTime() + day * DAY_MS).flatMap(
    (dayEnd) => planDay(dayEnd, swaps, choices),
  );
