import { useQuery } from '@tanstack/react-query';
import type { OwnApp } from '@turnabout/shared';
import { useIsFocused } from 'expo-router';
import { isWoundUp, ReadinessSummary } from '@/components/organisms/readiness';
import { openAppPage, useMyApps } from '@/listing';
import { useNow } from '@/time';
import { readinessQuery } from './queries';

const AppUnderTest = ({ app }: { app: OwnApp }) => {
  const now = useNow();
  // Unsubscribed behind another screen, or each upload and review would refetch it.
  const { data: readiness } = useQuery({ ...readinessQuery(app.id), subscribed: useIsFocused() });
  if (!readiness || isWoundUp(readiness)) return null;
  return (
    <ReadinessSummary
      app={app}
      readiness={readiness}
      now={now}
      onPress={() => openAppPage(app.id, 'testers')}
    />
  );
};

/** A `ReadinessSummary` for each of the user's apps that has partners or testers. */
export const AppsUnderTest = () =>
  useMyApps()
    .data?.filter(({ activeCount, testerCount }) => activeCount > 0 || testerCount > 0)
    .map((app) => <AppUnderTest key={app.id} app={app} />);
