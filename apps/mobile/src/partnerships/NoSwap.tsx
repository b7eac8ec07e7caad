import { router } from 'expo-router';
import { EmptyState } from '@/components/molecules';
import { icons } from '@/theme';

type Props = { isRequest: boolean };

/** For a link to a request that never started, or to a partnership that is not mine. */
export const NoSwap = ({ isRequest }: Props) =>
  isRequest ? (
    <EmptyState
      icon={icons.arrowLeftRight}
      title="This swap hasn’t started"
      message="Requests shows where it stands."
      action={{ label: 'Open Requests', onPress: () => router.dismissTo('/requests') }}
    />
  ) : (
    <EmptyState
      icon={icons.search}
      title="No such partnership"
      message="The link may be wrong, or meant for another account."
      action={{ label: 'Open My Tests', onPress: () => router.dismissTo('/tests') }}
    />
  );
