import { completesAt, countOf, type Instant, type Partnership } from '@turnabout/shared';
import dayjs from 'dayjs';
import { calendarDate } from '@/time';

/** "3 to 16 January", by the phone's calendar. */
export const datesOf = ({ startDate, acceptedAt, closedAt }: Partnership, now: Instant): string => {
  if (!startDate || !acceptedAt) return '';
  const first = dayjs(acceptedAt);
  const last = dayjs(closedAt ?? completesAt(startDate)).subtract(1, 'ms');
  const until = calendarDate(last.valueOf(), now);
  if (!first.isBefore(last, 'day')) return calendarDate(acceptedAt, now);
  return `${first.isSame(last, 'month') ? first.date() : calendarDate(acceptedAt, now)} to ${until}`;
};

/** Who ended a swap early, and when. */
export const endingOf = ({ endedBy, closeCause, partner, dayNumber }: Partnership): string => {
  const when = `on day ${dayNumber ?? 1}`;
  if (endedBy !== partner.id) return `You left ${when}`;
  return closeCause === 'account_deleted'
    ? `Your partner deleted their account ${when}`
    : `${partner.displayName} left ${when}`;
};

export const silenceOf = (missedDays: number): string =>
  missedDays === 1 ? 'missed the last day' : `missed ${countOf(missedDays, 'day')} in a row`;
