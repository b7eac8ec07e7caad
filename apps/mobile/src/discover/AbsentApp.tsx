import { router } from 'expo-router';
import { DetailSkeleton, EmptyState, ErrorState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { icons } from '@/theme';

type Props = { isGone: boolean; error: Error | null; onRetry: () => unknown };

/** App detail without its app: still loading, failed, or no longer there to be seen. */
export const AbsentApp = ({ isGone, error, onRetry }: Props) => {
  const unanswered = error ? (
    <ErrorState message={error.message} onRetry={onRetry} />
  ) : (
    <DetailSkeleton />
  );
  return (
    <StackPage onBack={goBack}>
      {isGone ? (
        <EmptyState
          icon={icons.eyeOff}
          title="This app is no longer listed"
          message="Other developers are still looking for testers."
          action={{ label: 'Browse apps', onPress: () => router.dismissTo('/') }}
        />
      ) : (
        unanswered
      )}
    </StackPage>
  );
};
