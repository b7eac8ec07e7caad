import { hasStatus } from '@/api';
import { DetailSkeleton, EmptyState, ErrorState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { icons } from '@/theme';

type Props = { title: string; query: { error: Error | null; refetch: () => unknown } };

const Body = ({ query: { error, refetch } }: Pick<Props, 'query'>) => {
  if (!error) return <DetailSkeleton />;
  if (!hasStatus(error, 404)) return <ErrorState message={error.message} onRetry={refetch} />;
  return (
    <EmptyState
      icon={icons.search}
      title="Partnership not found"
      message="Only its two members can open it."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
};

/** The page of a partnership that is still loading, or did not load. */
export const Unanswered = ({ title, query }: Props) => (
  <StackPage title={title} onClose={goBack}>
    <Body query={query} />
  </StackPage>
);
