import {
  completesAt,
  containsRightToLeft,
  countOf,
  type Instant,
  type Partnership,
} from '@turnabout/shared';
import dayjs from 'dayjs';
import { calendarDate, formatShortDate } from '@/time';

/** "3 to 16 January" or "26 Jan to 8 Feb", by the phone's calendar. */
export const datesOf = ({ startDate, acceptedAt, closedAt }: Partnership, now: Instant): string => {
  if (!startDate || !acceptedAt) return '';
  const first = dayjs(acceptedAt);
  const last = dayjs(closedAt ?? completesAt(startDate)).subtract(1, 'ms');
  if (!first.isBefore(last, 'day')) return calendarDate(acceptedAt, now);
  if (first.isSame(last, 'month')) return `${first.date()} to ${calendarDate(last.toDate(), now)}`;
  return `${formatShortDate(acceptedAt, last.toDate())} to ${formatShortDate(last.toDate(), now)}`;
};

/** Keeps a right-to-left name from turning round the sentence that it opens. */
export const isolated = (name: string): string =>
  containsRightToLeft(name) ? `\u200e\u2068${name}\u2069` : name;

/** Who ended a swap early, and when. */
export const endingOf = ({ endedBy, closeCause, partner, dayNumber }: Partnership): string => {
  const when = `on day ${dayNumber ?? 1}`;
  if (endedBy !== partner.id) return `You left ${when}`;
  return closeCause === 'account_deleted'
    ? `Your partner deleted their account ${when}`
    : `${isolated(partner.displayName)} left ${when}`;
};

export const silenceOf = (missedDays: number): string =>
  missedDays === 1 ? 'missed the previous day' : `missed ${countOf(missedDays, 'day')} in a row`;
