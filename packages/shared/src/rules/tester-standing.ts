import type { PartnerTester } from '../contracts/readiness';
import { isSameUtcDay, type Instant } from './days';

type Standing<Fact extends keyof PartnerTester> = Pick<PartnerTester, 'standing' | Fact>;

/** Whether a promise of theirs would keep them on the count, or bring them back to it. */
export const canBeAskedToStay = (tester: Standing<'isPromised' | 'isReachable'>): boolean =>
  tester.isReachable && !tester.isPromised && !['left', 'uncounted'].includes(tester.standing);

export const wasAskedToStayToday = (
  tester: { askedToStayAt: Instant | null },
  now: Instant,
): boolean => isSameUtcDay(tester.askedToStayAt, now);

/** Whether a late promise would keep their opt-in date, which no replacement can. */
export const canCountAgain = (
  tester: Standing<'isPromised' | 'isReachable' | 'hasDeclinedToStay'> &
    Record<'since' | 'releasedAt', Instant | null>,
): boolean =>
  tester.standing === 'finished' &&
  tester.since !== null &&
  tester.releasedAt === null &&
  !tester.hasDeclinedToStay &&
  canBeAskedToStay(tester);

export const awaitsRelease = (
  tester: Standing<'isDeleted'> & { releasedAt: Instant | null },
): boolean => tester.standing !== 'left' && !tester.isDeleted && tester.releasedAt === null;

export const hearsAnnouncements = ({ standing, isInSwap }: Standing<'isInSwap'>): boolean =>
  standing === 'counting' || isInSwap;
