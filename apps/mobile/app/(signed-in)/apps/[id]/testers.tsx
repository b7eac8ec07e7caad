import { useLocalSearchParams } from 'expo-router';
import { useMyApp } from '@/listing';
import { PagePlaceholder } from '@/listing/PagePlaceholder';
import { OwnerPage } from '@/readiness/OwnerPage';

export default function TestersScreen() {
  const { app, query } = useMyApp(useLocalSearchParams<{ id: string }>().id);
  return app ? (
    <OwnerPage key={app.id} app={app} />
  ) : (
    <PagePlaceholder title="Testers" query={query} />
  );
}
