import { canCountAgain, countOf, wasAskedToStayToday, type Readiness } from '@turnabout/shared';
import { icons } from '@/theme';
import { Callout } from '../../molecules';
import { formatNames } from './formatNames';

type Props = { readiness: Readiness; now: Date; onAsk: () => unknown };

/** Offers to ask finished testers to stay, while the app needs more testers. */
export const FinishedTestersCallout = ({ readiness, now, onAsk }: Props) => {
  const finishedTesters = readiness.partners.filter(canCountAgain);
  if (finishedTesters.length === 0 || readiness.toFindCount === 0) return null;

  const names = formatNames(finishedTesters);
  const canAsk = finishedTesters.some((tester) => !wasAskedToStayToday(tester, now));
  const status = canAsk
    ? `${names} finished with no promise to stay.`
    : `You have asked ${names} to stay.`;
  return (
    <Callout
      tone="accent"
      icon={icons.handshake}
      title={`${countOf(finishedTesters.length, 'tester')} could count again`}
      action={canAsk ? { label: 'Ask them', onPress: onAsk } : undefined}
    >
      {`${status} Anyone who never opted out keeps their days.`}
    </Callout>
  );
};
