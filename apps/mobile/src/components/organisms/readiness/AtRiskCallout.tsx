import { countOf, isSameUtcDay, type PartnerTester } from '@turnabout/shared';
import { icons } from '@/theme';
import { Callout } from '../../molecules';
import { isolated } from '../partnerships/wording';

const MOST_NAMED = 4;

type Props = { partners: PartnerTester[]; now: Date; onAsk: () => unknown };

const namesOf = (people: PartnerTester[]): string => {
  const names = people.map(({ displayName }) => isolated(displayName));
  if (names.length > MOST_NAMED)
    names.splice(MOST_NAMED - 1, Infinity, `${names.length - MOST_NAMED + 1} more`);
  const last = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
};

/** Names those whose swaps finish before the day to apply, with no promise to stay. */
export const AtRiskCallout = ({ partners, now, onAsk }: Props) => {
  const atRisk = partners.filter(({ isAtRisk }) => isAtRisk);
  if (atRisk.length === 0) return null;
  const canAsk = atRisk.some((one) => one.isReachable && !isSameUtcDay(one.askedToStayAt, now));
  return (
    <Callout
      tone="warning"
      icon={icons.hourglass}
      title={`${countOf(atRisk.length, 'tester')} may leave early`}
      action={canAsk ? { label: 'Ask to stay', onPress: onAsk } : undefined}
    >
      {canAsk
        ? `No promise yet from ${namesOf(atRisk)}.`
        : `You have asked ${namesOf(atRisk)} to stay.`}
    </Callout>
  );
};
