import { countOf } from '@turnabout/shared';
import { router } from 'expo-router';
import { Callout, EmptyState } from '@/components/molecules';
import { useIncomingCount } from '@/requests/useIncomingCount';
import { icons } from '@/theme';

type Props = { hasHistory: boolean };

export const NoTests = ({ hasHistory }: Props) => {
  const incoming = useIncomingCount();
  const find = { label: 'Find partners', onPress: () => router.navigate('/') };
  const answer = {
    label: `Answer ${countOf(incoming, 'request')}`,
    onPress: () => router.navigate('/requests'),
  };
  const action = incoming > 0 ? answer : find;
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
      secondaryAction={incoming > 0 ? find : undefined}
    />
  );
};
