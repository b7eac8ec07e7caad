import { useLocalSearchParams } from 'expo-router';
import { hasStatus } from '@/api';
import { DetailSkeleton, ErrorState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { usePartnership } from '@/partnerships';
import { NoSwap } from '@/partnerships/NoSwap';
import { SwapPage } from '@/partnerships/SwapPage';

export default function PartnershipScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { swap, updatedAt, error, refetch } = usePartnership(id);
  if (swap?.startDate) return <SwapPage swap={swap} updatedAt={updatedAt} />;

  const untilLoaded = error ? (
    <ErrorState message={error.message} onRetry={refetch} />
  ) : (
    <DetailSkeleton />
  );
  return (
    <StackPage title="Partnership" onBack={goBack}>
      {swap || hasStatus(error, 404) ? <NoSwap isRequest={swap !== undefined} /> : untilLoaded}
    </StackPage>
  );
}
