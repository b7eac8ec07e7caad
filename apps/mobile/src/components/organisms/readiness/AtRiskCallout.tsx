import { countOf, wasAskedToStayToday, type PartnerTester } from '@turnabout/shared';
import { icons } from '@/theme';
import { Callout } from '../../molecules';
import { formatNames } from './formatNames';

type Props = { partners: PartnerTester[]; now: Date; onAsk: () => unknown };

/** Names those whose swaps finish before the day to apply, with no promise to stay. */
export const AtRiskCallout = ({ partners, now, onAsk }: Props) => {
  const atRisk = partners.filter(({ isAtRisk }) => isAtRisk);
  if (atRisk.length === 0) return null;
  const declined = atRisk.filter(({ hasDeclinedToStay }) => hasDeclinedToStay);
  const undecided = atRisk.filter(({ hasDeclinedToStay }) => !hasDeclinedToStay);
  const canAsk = undecided.some(
    (tester) => tester.isReachable && !wasAskedToStayToday(tester, now),
  );
  const sentences = [
    declined.length > 0 && `${formatNames(declined)} said no to staying.`,
    canAsk && `No promise yet from ${formatNames(undecided)}.`,
    !canAsk && undecided.length > 0 && `You have asked ${formatNames(undecided)} to stay.`,
  ];
  return (
    <Callout
      tone="warning"
      icon={icons.hourglass}
      title={`${countOf(atRisk.length, 'tester')} may leave early`}
      action={canAsk ? { label: 'Ask to stay', onPress: onAsk } : undefined}
    >
      {sentences.filter(Boolean).join(' ')}
    </Callout>
  );
};
