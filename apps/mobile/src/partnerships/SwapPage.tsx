import { TEST_DAYS, todayEndsAt, type Partnership } from '@turnabout/shared';
import { Avatar } from '@/components/atoms';
import { DayLegend, NameRow, PlayNotice, ReliabilityBadge } from '@/components/molecules';
import { datesOf, SwapOutcome } from '@/components/organisms/partnerships';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { ConnectionBanner, refreshTopics } from '@/offline';
import { explainRecord } from '@/record';
import { endsAt, useNow } from '@/time';
import { MySide } from './MySide';
import { PartnerSide } from './PartnerSide';
import { findReplacement } from './routes';
import { SwapActions } from './SwapActions';

type Props = { swap: Partnership; updatedAt: number };

const headingOf = ({ status, dayNumber }: Partnership, now: Date) => {
  if (status !== 'active') return { title: status === 'completed' ? 'Completed' : 'Ended' };
  const day = `Day ${dayNumber ?? 1}`;
  return { title: `${day} of ${TEST_DAYS}`, subtitle: `${day} ${endsAt(todayEndsAt(now), now)}` };
};

export const SwapPage = ({ swap, updatedAt }: Props) => {
  const now = useNow();
  const { partner } = swap;
  return (
    <StackPage
      {...headingOf(swap, now)}
      onBack={goBack}
      actions={<SwapActions swap={swap} />}
      banner={<ConnectionBanner updatedAt={updatedAt} />}
      onRefresh={() => refreshTopics('partnerships', 'evidence')}
    >
      <NameRow
        leading={<Avatar name={partner.displayName} />}
        name={partner.displayName}
        detail={datesOf(swap, now)}
        trailing={<ReliabilityBadge record={partner} onPress={() => explainRecord(partner)} />}
      />
      <SwapOutcome swap={swap} onFindReplacement={() => findReplacement(swap)} />
      <MySide swap={swap} />
      <PartnerSide swap={swap} />
      <DayLegend />
      <PlayNotice />
    </StackPage>
  );
};
