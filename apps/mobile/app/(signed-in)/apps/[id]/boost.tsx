import { router, useLocalSearchParams } from 'expo-router';
import { billing } from '@/adapters/billing';
import { useServiceInfo } from '@/auth';
import { BoostOffer } from '@/boost/BoostOffer';
import { EmptyState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { useMyApp } from '@/listing';
import { PagePlaceholder } from '@/listing/PagePlaceholder';
import { goBack } from '@/navigation';
import { icons } from '@/theme';

export default function BoostScreen() {
  const { app, query } = useMyApp(useLocalSearchParams<{ id: string }>().id);
  const service = useServiceInfo();
  if (!app) return <PagePlaceholder title="Boost" query={query} />;
  if (!service.data) return <PagePlaceholder title="Boost" query={service} />;
  if (billing && service.data.boostsOnSale) {
    return <BoostOffer key={app.id} app={app} billing={billing} />;
  }
  return (
    <StackPage title="Boost" onClose={goBack}>
      <EmptyState
        icon={icons.zap}
        title="Boosts are not on sale"
        message="Finding partners is free, and works just the same without one."
        action={{
          label: 'Find partners',
          onPress: () => router.replace(`/apps/${app.id}/testers`),
        }}
      />
    </StackPage>
  );
}
