import { MAX_APPS } from '@turnabout/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/atoms';
import { DetailSkeleton, EmptyState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { ListingEditor } from '@/listing/form/ListingEditor';
import { useAppCountAtStart } from '@/listing/form/useAppCountAtStart';
import { MY_APPS_ROUTE, routeWithinApp } from '@/listing/routes';
import { goBack } from '@/navigation';
import { icons } from '@/theme';

const TITLE = 'Add your app';

export default function AddAppScreen() {
  const returnTo = routeWithinApp(useLocalSearchParams().returnTo);
  const appCount = useAppCountAtStart();

  if (appCount !== undefined && appCount < MAX_APPS) {
    const skip = <Button label="Skip" variant="text" size="pill" onPress={goBack} />;
    return (
      <ListingEditor
        title={TITLE}
        next={returnTo}
        aside={appCount === 0 && !returnTo ? skip : null}
      />
    );
  }
  return (
    <StackPage title={TITLE} onClose={goBack}>
      {appCount === undefined ? (
        <DetailSkeleton />
      ) : (
        <EmptyState
          icon={icons.layoutGrid}
          title={`You have ${appCount} of ${MAX_APPS} apps`}
          message="Delete one to add another."
          action={{ label: 'Go to My Apps', onPress: () => router.dismissTo(MY_APPS_ROUTE) }}
        />
      )}
    </StackPage>
  );
}
