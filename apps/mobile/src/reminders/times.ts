import { DAY_MS, HOUR_MS } from '@turnabout/shared';
import dayjs from 'dayjs';

/** A time on the phone's wall clock. */
export type TimeOfDay = { hour: number; minute: number };

const LAST_CALL_LEAD_MS = 3 * HOUR_MS;
const EVENING: TimeOfDay = { hour: 21, minute: 0 };
const NIGHT_FALLS = 22;
const MORNING: TimeOfDay = { hour: 7, minute: 0 };

const isNight = (at: number) => dayjs(at).hour() >= NIGHT_FALLS || dayjs(at).hour() < MORNING.hour;

/** That time on the local date of `moment`, or so many dates on. */
export const onDateOf = (moment: number, { hour, minute }: TimeOfDay, datesOn = 0): number =>
  dayjs(moment).add(datesOn, 'day').hour(hour).minute(minute).startOf('minute').valueOf();

const firstFrom = (from: number, time: TimeOfDay): number =>
  onDateOf(from, time, onDateOf(from, time) < from ? 1 : 0);

/** When the chosen time comes round, in the testing day that ends at `dayEnd`. */
export const dailyReminderAt = (dayEnd: number, time: TimeOfDay): number =>
  firstFrom(dayEnd - DAY_MS, time);

/** Three hours before the day ends or, if that is at night, at 9 pm the evening before. */
export const lastCallAt = (dayEnd: number): number => {
  const at = dayEnd - LAST_CALL_LEAD_MS;
  return isNight(at) ? onDateOf(at, EVENING, onDateOf(at, EVENING) > at ? -1 : 0) : at;
};

/** When a testing day starts or, if that is at night, the morning after. */
export const dayStartReminderAt = (dayStart: number): number =>
  isNight(dayStart) ? firstFrom(dayStart, MORNING) : dayStart;
