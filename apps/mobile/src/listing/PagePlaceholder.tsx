import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { DetailSkeleton, EmptyState, ErrorState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { isRefetchingOnMount } from '@/offline';
import { icons } from '@/theme';
import { MY_APPS_ROUTE } from './routes';

type Props = { title: string; query: UseQueryResult };

const renderBody = (query: UseQueryResult) => {
  if (query.isPending || isRefetchingOnMount(query)) return <DetailSkeleton />;
  if (query.error) return <ErrorState message={query.error.message} onRetry={query.refetch} />;
  return (
    <EmptyState
      icon={icons.layoutGrid}
      title="This is not one of your apps"
      message="It may have been deleted."
      action={{ label: 'Go to My Apps', onPress: () => router.dismissTo(MY_APPS_ROUTE) }}
    />
  );
};

/** Stands in for a page about one of my apps, while a query has not brought what it needs. */
export const PagePlaceholder = ({ title, query }: Props) => (
  <StackPage title={title} onClose={goBack}>
    {renderBody(query)}
  </StackPage>
);
