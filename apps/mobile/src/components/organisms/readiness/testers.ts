import {
  countOf,
  fullDaysSince,
  type PartnerTester,
  type Readiness,
  TESTER_STANDINGS,
  type TesterStanding,
} from '@turnabout/shared';
import { calendarDate } from '@/time';

/** A partner or an outside tester, as the owner's screens list them together. */
export type Tester = {
  id: string;
  name: string;
  standing: TesterStanding;
  since: string | null;
  partner?: PartnerTester;
};

const rankOf = ({ standing }: Tester) => TESTER_STANDINGS.indexOf(standing);

/** Those who count come first, the earliest at the front. */
export const testersOf = ({ partners, outsiders }: Readiness): Tester[] =>
  [
    ...partners.map((partner): Tester => ({ ...partner, name: partner.displayName, partner })),
    ...outsiders.map(({ id, label, optedInAt }): Tester => ({
      id,
      name: label,
      standing: 'counting',
      since: optedInAt,
    })),
  ].sort(
    (one, other) =>
      rankOf(one) - rankOf(other) || (one.since ?? '').localeCompare(other.since ?? ''),
  );

export const describeTester = ({ standing, since, partner }: Tester, now: Date): string => {
  const when = partner?.until ? ` on ${calendarDate(partner.until, now)}` : '';
  switch (standing) {
    case 'counting':
      return `${countOf(fullDaysSince(since ?? now, now), 'full day')}, since ${calendarDate(since ?? now, now)}`;
    case 'joining':
      return 'Hasn’t opted in yet';
    case 'finished':
      return partner?.releasedAt ? 'Released' : `Stopped counting${when}`;
    case 'left':
      return `The swap ended early${when}`;
    case 'uncounted':
      return 'You took them off the count';
  }
};

export const hasDayCome = ({ earliestApplyAt }: Readiness, now: Date): boolean =>
  earliestApplyAt !== null && new Date(earliestApplyAt) <= now;

export const isWoundUp = ({ releasedAt }: Readiness): boolean => releasedAt !== null;
