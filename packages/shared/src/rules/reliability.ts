import { HOUR_MS } from '../limits';
import { countDays, type Day } from './day-states';
import type { Instant } from './days';

export type DayTally = { dueDays: number; approvedDays: number };

/** Below this many due days, a percentage alone would mislead. */
const SOLID_BASE_DAYS = 5;

/** What one tester's days add to their record. A day that awaits review adds nothing yet. */
export const tallyDays = (days: readonly Day[]): DayTally => ({
  dueDays: countDays(days, 'approved', 'rejected', 'missed'),
  approvedDays: countDays(days, 'approved'),
});

export type Reliability = {
  /** Rounded down; null for someone with no due day yet. */
  percent: number | null;
  /** "New", "98%", or "0% · 0 of 1 days" while the base is thin. */
  label: string;
};

export const reliabilityOf = ({ dueDays, approvedDays }: DayTally): Reliability => {
  if (dueDays === 0) return { percent: null, label: 'New' };
  const percent = Math.floor((approvedDays * 100) / dueDays);
  const base = dueDays < SOLID_BASE_DAYS ? ` · ${approvedDays} of ${dueDays} days` : '';
  return { percent, label: `${percent}%${base}` };
};

const OBSTACLE_PATIENCE_MS = 48 * HOUR_MS;

export type LeaveExcuse = 'partner_missed' | 'rejection_stood' | 'cannot_install';

type Leaver = {
  dayNumber: number | null;
  myDays: readonly Day[];
  partnerDays: readonly Day[];
  myProgress: { obstacle: { reportedAt: Instant; clearedAt: Instant | null } | null };
};

/** Why leaving now would not count as leaving early, or null if it would. */
export const excuseForLeaving = (leaver: Leaver, now: Instant): LeaveExcuse | null => {
  if (countDays(leaver.partnerDays, 'missed') > 0) return 'partner_missed';
  const endedDays = leaver.myDays.filter((day) => day.dayNumber < (leaver.dayNumber ?? 0));
  if (countDays(endedDays, 'rejected') > 0) return 'rejection_stood';
  const { obstacle } = leaver.myProgress;
  if (obstacle?.clearedAt !== null) return null;
  const openFor = new Date(now).getTime() - new Date(obstacle.reportedAt).getTime();
  return openFor >= OBSTACLE_PATIENCE_MS ? 'cannot_install' : null;
};
