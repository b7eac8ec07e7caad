import { dayNumberAt, type LastActive } from '@turnabout/shared';

export const WEEK_DAYS = 7;

export function lastActiveOf(lastActiveOn: string | null, now: Date): LastActive {
  if (lastActiveOn === null) return 'earlier';
  const daysAgo = dayNumberAt(lastActiveOn, now) - 1;
  if (daysAgo < 1) return 'today';
  if (daysAgo < WEEK_DAYS) return 'this_week';
  return daysAgo < 2 * WEEK_DAYS ? 'last_week' : 'earlier';
}
