import { countDays, DELETED_APP_NAME, TEST_DAYS, type Partnership } from '@turnabout/shared';
import { icons } from '@/theme';
import { Callout } from '../../molecules';
import { endingOf } from './wording';

type Props = { swap: Partnership; onFindReplacement: () => void };

/** How a swap finished. A running one shows nothing. */
export const SwapOutcome = ({ swap, onFindReplacement }: Props) => {
  if (swap.status === 'completed') {
    return (
      <Callout
        tone="good"
        icon={icons.partyPopper}
        title={`${countDays(swap.myDays, 'approved')} of your ${TEST_DAYS} days were approved`}
      >
        No more screenshots are due.
      </Callout>
    );
  }
  if (swap.status !== 'ended') return null;
  const canReplace = swap.myApp.name !== DELETED_APP_NAME;
  return (
    <Callout
      icon={icons.doorOpen}
      title={endingOf(swap)}
      action={canReplace ? { label: 'Find a replacement', onPress: onFindReplacement } : undefined}
    >
      {swap.endReason ? `“${swap.endReason}”` : null}
    </Callout>
  );
};
