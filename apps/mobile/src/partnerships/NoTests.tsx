import { countOf } from '@turnabout/shared';
import { router } from 'expo-router';
import { Callout, EmptyState } from '@/components/molecules';
import { countTies } from '@/requests/ties';
import { useTies } from '@/requests/useTies';
import { icons } from '@/theme';

type Props = { hasHistory: boolean };

export const NoTests = ({ hasHistory }: Props) => {
  const ties = useTies();
  const incomingCount = countTies(ties, 'incoming');
  const outgoingCount = countTies(ties, 'requested');
  const find = { label: 'Find partners', onPress: () => router.navigate('/') };
  const answer = {
    label: `Answer ${countOf(incomingCount, 'request')}`,
    onPress: () => router.navigate('/requests?tab=incoming'),
  };
  const seeOutgoing = {
    label: `See ${countOf(outgoingCount, 'sent request')}`,
    onPress: () => router.navigate('/requests?tab=outgoing'),
  };

  let action = find;
  if (incomingCount > 0) action = answer;
  else if (outgoingCount > 0) action = seeOutgoing;
  if (hasHistory)
    return (
      <Callout tone="accent" icon={icons.calendarCheck} title="No tests running" action={action} />
    );
  return (
    <EmptyState
      icon={icons.calendarCheck}
      title="No tests yet"
      message="When you and a partner agree a swap, its 14 days start here."
      action={action}
      secondaryAction={action === find ? undefined : find}
    />
  );
};
