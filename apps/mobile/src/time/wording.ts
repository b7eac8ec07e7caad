import type { Instant } from '@turnabout/shared';
import dayjs from 'dayjs';

/** Keeps a number on the same line as its unit or month. */
const NO_BREAK_SPACE = '\u00a0';

const formatQuantity = (count: number, unit: string): string => `${count}${NO_BREAK_SPACE}${unit}`;

const calendarDaysAgo = (moment: Instant, now: Instant): number =>
  dayjs(now).startOf('day').diff(dayjs(moment).startOf('day'), 'day');

/** "5:30 am", in the phone's time zone, like all the wording here. */
export const clockTime = (moment: Instant): string =>
  dayjs(moment).format(`h:mm${NO_BREAK_SPACE}a`);

const formatDate = (moment: Instant, now: Instant, monthFormat: 'MMM' | 'MMMM'): string => {
  const date = dayjs(moment);
  const dayAndMonth = date.format(`D${NO_BREAK_SPACE}${monthFormat}`);
  return date.isSame(now, 'year') ? dayAndMonth : `${dayAndMonth} ${date.year()}`;
};

/** "3 January", with the year when it is another one. */
export const calendarDate = (moment: Instant, now: Instant): string =>
  formatDate(moment, now, 'MMMM');

/** "3 Jan", with the year when it is another one. */
export const formatShortDate = (moment: Instant, now: Instant): string =>
  formatDate(moment, now, 'MMM');

/** "Today", "Yesterday", "Tomorrow" or "3 January". */
export const dayLabel = (moment: Instant, now: Instant): string => {
  const daysAgo = calendarDaysAgo(moment, now);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return daysAgo === -1 ? 'Tomorrow' : calendarDate(moment, now);
};

/** For the corner of a row: "10:02 pm", "Yesterday", "Tue" or "3 Jan". */
export const shortStamp = (moment: Instant, now: Instant): string => {
  const daysAgo = calendarDaysAgo(moment, now);
  if (daysAgo <= 0) return clockTime(moment);
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo < 7) return dayjs(moment).format('ddd');
  return formatShortDate(moment, now);
};

/** For the end of a sentence: "at 10:04 pm", "yesterday at 10:04 pm" or "on 3 January". */
export const whenItWas = (moment: Instant, now: Instant): string => {
  const daysAgo = calendarDaysAgo(moment, now);
  if (daysAgo <= 0) return `at ${clockTime(moment)}`;
  return daysAgo === 1 ? `yesterday at ${clockTime(moment)}` : `on ${calendarDate(moment, now)}`;
};

/** "just now", "5 min ago", "2 h ago", "3 days ago" or, after a month, "on 3 January". */
export const timeAgo = (moment: Instant, now: Instant): string => {
  const minutes = dayjs(now).diff(moment, 'minute');
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${formatQuantity(minutes, 'min')} ago`;
  if (days < 1) return `${formatQuantity(hours, 'h')} ago`;
  if (days === 1) return `${formatQuantity(days, 'day')} ago`;
  return days <= 30 ? `${formatQuantity(days, 'days')} ago` : `on ${calendarDate(moment, now)}`;
};

/** "under a minute", "12 min", "7 h 12 min", "41 h" or "6 days". It never overstates. */
export const timeLeft = (deadline: Instant, now: Instant): string => {
  const minutes = dayjs(deadline).diff(now, 'minute');
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'under a minute';
  if (hours < 1) return formatQuantity(minutes, 'min');
  if (hours >= 48) return formatQuantity(Math.floor(hours / 24), 'days');
  if (hours >= 24 || minutes % 60 === 0) return formatQuantity(hours, 'h');
  return `${formatQuantity(hours, 'h')} ${formatQuantity(minutes % 60, 'min')}`;
};

/** "ends at 5:30 am, in 7 h 12 min", for a deadline within a day. */
export const endsAt = (deadline: Instant, now: Instant): string =>
  `ends at ${clockTime(deadline)}, in ${timeLeft(deadline, now)}`;
