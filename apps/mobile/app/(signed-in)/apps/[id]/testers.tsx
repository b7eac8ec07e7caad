import { router, useLocalSearchParams } from 'expo-router';
import { IconButton } from '@/components/atoms';
import { TesterTally } from '@/components/organisms/suggestions';
import { AbsentApp } from '@/discover/AbsentApp';
import { useMyApps } from '@/listing';
import { SuggestionsPage } from '@/suggestions/SuggestionsPage';
import { icons } from '@/theme';

export default function TestersScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch, isFetching } = useMyApps();
  const app = data?.find((each) => each.id === id);
  if (!app) return <AbsentApp isGone={!error && !isFetching} error={error} onRetry={refetch} />;

  return (
    <SuggestionsPage
      app={app}
      header={<TesterTally app={app} />}
      actions={
        <IconButton
          icon={icons.pencil}
          label="Edit"
          onPress={() => router.push(`/apps/${id}/edit`)}
        />
      }
    />
  );
}
