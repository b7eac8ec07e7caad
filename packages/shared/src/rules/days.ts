import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY_MS, REQUEST_LIFETIME_MS, REVIEW_WINDOW_MS, TEST_DAYS } from '../limits';

dayjs.extend(utc);

/** A `Date`, ISO 8601 text or milliseconds since 1970. */
export type Instant = Date | string | number;

const after = (at: Instant, ms: number): Date => new Date(new Date(at).getTime() + ms);

/** The UTC date of an instant, as `YYYY-MM-DD`. */
export const utcDateOf = (at: Instant): string => new Date(at).toISOString().slice(0, 10);

/** Day 1 is the start date. The count runs on past 14. */
export const dayNumberAt = (startDate: string, at: Instant): number =>
  dayjs.utc(at).diff(dayjs.utc(Date.parse(startDate)), 'day') + 1;

export const dayEndsAt = (startDate: string, dayNumber: number): Date =>
  after(startDate, dayNumber * DAY_MS);

/** The next midnight UTC, when the day turns for every partnership. */
export const todayEndsAt = (now: Instant): Date =>
  after(now, DAY_MS - (new Date(now).getTime() % DAY_MS));

export const completesAt = (startDate: string): Date => dayEndsAt(startDate, TEST_DAYS);

export const requestExpiresAt = (createdAt: Instant): Date => after(createdAt, REQUEST_LIFETIME_MS);

/** Evidence that is still unreviewed after this instant counts as approved. */
export const reviewClosesAt = (submittedAt: Instant): Date => after(submittedAt, REVIEW_WINDOW_MS);

export const isSameUtcDay = (moment: Instant | null, now: Instant): boolean =>
  moment !== null && utcDateOf(moment) === utcDateOf(now);

/** A tester gets at most one nudge a day from each partner. */
export const wasNudgedToday = ({ nudgedAt }: { nudgedAt: Instant | null }, now: Instant): boolean =>
  isSameUtcDay(nudgedAt, now);
