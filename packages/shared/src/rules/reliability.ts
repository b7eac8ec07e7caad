import { countDays, type Day } from './day-states';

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
