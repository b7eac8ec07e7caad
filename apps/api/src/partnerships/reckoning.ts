import {
  completesAt,
  dayNumberAt,
  daysOf,
  evidenceStateAt,
  HOUR_MS,
  isDue,
  requestExpiresAt,
  reviewClosesAt,
  tallyDays,
  testingSinceOf,
  todayEndsAt,
  type TrackRecord,
} from '@turnabout/shared';
import { type PartnershipRow, type Side, spanOf, type Swap } from './swap';

const WARNING_LEAD_MS = 3 * HOUR_MS;

type Timed = Pick<PartnershipRow, 'status' | 'startDate' | 'createdAt'>;
type Closing = Pick<PartnershipRow, 'status' | 'closeCause' | 'closedAt' | 'updatedAt'>;

/** What the clock has decided for one swap. */
export interface Reckoning {
  /** The row as it should now be stored. */
  partnership: PartnershipRow;
  stored: PartnershipRow;
  /** What each side should now add to its user's totals. */
  records: { side: Side; record: TrackRecord; testingSince: Date | null }[];
  hasOverdueReviews: boolean;
  /** Those to warn that the day is ending. */
  stillDue: Side[];
}

/** Expiry or completion, dated when it fell due and not when it was noticed. */
export function closingByClock(row: Timed, now: Date): Closing | undefined {
  if (row.status === 'pending') {
    const at = requestExpiresAt(row.createdAt);
    if (at <= now)
      return { status: 'cancelled', closeCause: 'expired', closedAt: at, updatedAt: at };
  }
  if (row.status === 'active' && row.startDate !== null) {
    const at = completesAt(row.startDate);
    if (at <= now) return { status: 'completed', closeCause: null, closedAt: at, updatedAt: at };
  }
  return undefined;
}

/** Counts from the evidence alone, so the result is the same however often or late it is asked. */
export function reckon({ partnership: stored, sides }: Swap, now: Date): Reckoning {
  const current = { ...stored, ...closingByClock(stored, now) };
  const today =
    current.status === 'active' && current.startDate ? dayNumberAt(current.startDate, now) : null;
  const testers = sides.map((side) => ({
    side,
    days: daysOf(spanOf(current), side.attempts, now),
  }));
  const due = testers.filter(({ days }) => isDue(days, today)).map(({ side }) => side);

  const unreviewed = sides.flatMap(({ attempts }) =>
    attempts.filter(({ state }) => state === 'submitted'),
  );
  const reviewable = unreviewed.filter((attempt) => evidenceStateAt(attempt, now) === 'submitted');

  const midnight = todayEndsAt(now).getTime();
  const warnAt = midnight - WARNING_LEAD_MS;
  const isBeforeWarning = now.getTime() < warnAt;
  const hasJustPassedWarning =
    !isBeforeWarning && (stored.settleAt?.getTime() ?? Infinity) <= warnAt;

  const upcoming = reviewable.map(({ submittedAt }) => reviewClosesAt(submittedAt).getTime() + 1);
  if (current.status === 'pending') upcoming.push(requestExpiresAt(current.createdAt).getTime());
  if (current.status === 'active') upcoming.push(midnight);
  if (due.length > 0 && isBeforeWarning) upcoming.push(warnAt);
  const settleAt = upcoming.length > 0 ? new Date(Math.min(...upcoming)) : null;

  return {
    partnership: { ...current, settleAt },
    stored,
    records: testers.map(({ side, days }) => ({
      side,
      record: { ...tallyDays(days), ...outcomeFor(side, current), ...reviewsBy(side, sides) },
      testingSince: testingSinceOf(side),
    })),
    hasOverdueReviews: reviewable.length < unreviewed.length,
    stillDue: hasJustPassedWarning ? due : [],
  };
}

function outcomeFor({ userId }: Side, { status, leftEarly, endedBy }: PartnershipRow) {
  return {
    activeCount: Number(status === 'active'),
    completedCount: Number(status === 'completed'),
    leftEarlyCount: Number(leftEarly && endedBy === userId),
  };
}

/** Only verdicts that the reviewer gave: an approval by the clock says nothing about them. */
function reviewsBy({ partnerId }: Side, sides: Side[]) {
  const received = sides.find(({ userId }) => userId === partnerId)?.attempts ?? [];
  const judged = received.filter(
    ({ state, autoApproved }) => state !== 'submitted' && !autoApproved,
  );
  return {
    reviewsGiven: judged.length,
    approvalsGiven: judged.filter(({ state }) => state === 'approved').length,
  };
}
