import { canBeAskedToStay, countOf, type PartnerTester, type Readiness } from '@turnabout/shared';
import { icons } from '@/theme';
import { Callout } from '../../molecules';

type Props = { readiness: Readiness; onOpenRoster: () => void };

const canCountAgain = (tester: PartnerTester): boolean =>
  tester.standing === 'finished' &&
  tester.since !== null &&
  tester.releasedAt === null &&
  !tester.hasDeclinedToStay &&
  canBeAskedToStay(tester);

/** Points to testers whose late promise would keep their opt-in date, unlike a replacement. */
export const FinishedTestersCallout = ({ readiness, onOpenRoster }: Props) => {
  const finishedCount = readiness.partners.filter(canCountAgain).length;
  if (finishedCount === 0 || readiness.toFindCount === 0) return null;
  return (
    <Callout
      tone="accent"
      icon={icons.handshake}
      title={`${countOf(finishedCount, 'tester')} could count again`}
      action={{ label: 'See who', onPress: onOpenRoster }}
    >
      They finished with no promise to stay. Ask them: anyone who never opted out keeps their days.
    </Callout>
  );
};
