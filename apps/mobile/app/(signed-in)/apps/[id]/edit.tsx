import { useLocalSearchParams } from 'expo-router';
import { useMyApp } from '@/listing';
import { ListingEditor } from '@/listing/form/ListingEditor';
import { PagePlaceholder } from '@/listing/PagePlaceholder';

const TITLE = 'Edit app';

export default function EditAppScreen() {
  const { app, query } = useMyApp(useLocalSearchParams<{ id: string }>().id);
  if (!app) return <PagePlaceholder title={TITLE} query={query} />;
  return <ListingEditor key={app.id} title={TITLE} app={app} />;
}
