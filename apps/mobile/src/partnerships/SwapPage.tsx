import { TEST_DAYS, type Partnership } from '@turnabout/shared';
import { Avatar } from '@/components/atoms';
import { DayLegend, NameRow, PlayNotice, ReliabilityBadge } from '@/components/molecules';
import { datesOf, SwapOutcome } from '@/components/organisms/partnerships';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { ConnectionBanner, refreshTopics } from '@/offline';
import { explainRecord } from '@/record';
import { serverNow } from '@/time';
import { MySide } from './MySide';
import { PartnerSide } from './PartnerSide';
import { findReplacement } from './routes';
import { SwapActions } from './SwapActions';

type Props = { swap: Partnership; updatedAt: number };

const titleOf = ({ status, dayNumber }: Partnership): string => {
  if (status === 'active') return `Day ${dayNumber ?? 1} of ${TEST_DAYS}`;
  return status === 'completed' ? 'Completed' : 'Ended';
};

export const SwapPage = ({ swap, updatedAt }: Props) => {
  const { partner } = swap;

  return (
    <StackPage
      title={titleOf(swap)}
      onBack={goBack}
      actions={<SwapActions swap={swap} />}
      banner={<ConnectionBanner updatedAt={updatedAt} />}
      onRefresh={() => refreshTopics('partnerships', 'evidence')}
    >
      <NameRow
        leading={<Avatar name={partner.displayName} />}
        name={partner.displayName}
        detail={datesOf(swap, serverNow())}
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
