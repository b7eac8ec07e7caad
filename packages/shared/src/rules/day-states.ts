import { TEST_DAYS } from '../limits';
import { dayNumberAt, reviewClosesAt, type Instant } from './days';

export const EVIDENCE_STATES = ['submitted', 'approved', 'rejected'] as const;
export type EvidenceState = (typeof EVIDENCE_STATES)[number];

export const DAY_STATES = ['upcoming', 'today', ...EVIDENCE_STATES, 'missed', 'closed'] as const;
export type DayState = (typeof DAY_STATES)[number];

export type Day = { dayNumber: number; state: DayState };

export type Attempt = { dayNumber: number; state: EvidenceState; submittedAt: Instant };

/** `endedAt` is set only for a partnership that stopped before it could complete. */
type Span = { startDate: string | null; endedAt: Instant | null };

/** An attempt's state by the clock, whether or not its approval has been recorded yet. */
export const evidenceStateAt = (
  attempt: Omit<Attempt, 'dayNumber'>,
  now: Instant,
): EvidenceState =>
  attempt.state === 'submitted' && new Date(now) > reviewClosesAt(attempt.submittedAt)
    ? 'approved'
    : attempt.state;

/** One tester's 14 days. `attempts` are that tester's, oldest first. */
export const daysOf = (span: Span, attempts: readonly Attempt[], now: Instant): Day[] => {
  const lastDay = span.startDate === null ? 0 : dayNumberAt(span.startDate, span.endedAt ?? now);
  const latest = new Map(attempts.map((attempt) => [attempt.dayNumber, attempt]));

  const stateOf = (dayNumber: number): DayState => {
    const attempt = latest.get(dayNumber);
    if (attempt) return evidenceStateAt(attempt, now);
    if (dayNumber < lastDay) return 'missed';
    if (span.endedAt !== null) return 'closed';
    return dayNumber === lastDay ? 'today' : 'upcoming';
  };

  return Array.from({ length: TEST_DAYS }, (_, index) => ({
    dayNumber: index + 1,
    state: stateOf(index + 1),
  }));
};

export const countDays = (days: readonly Day[], ...states: DayState[]): number =>
  days.filter((day) => states.includes(day.state)).length;

/** Whether a tester still owes evidence on `today`: none was sent, or it was rejected. */
export const isDue = (days: readonly Day[], today: number | null): boolean =>
  days.some(
    ({ dayNumber, state }) => dayNumber === today && (state === 'today' || state === 'rejected'),
  );

/** How many days in a row a tester has missed since they last sent anything. */
export const missedInARow = (days: readonly Day[]): number =>
  days.reduce((run, { state }) => {
    if (state === 'missed') return run + 1;
    return EVIDENCE_STATES.some((sent) => sent === state) ? 0 : run;
  }, 0);
