import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { testRecordQuery } from '@/feedback/queries';
import { RecordPage } from '@/feedback/RecordPage';
import { useMyApp } from '@/listing';
import { PagePlaceholder } from '@/listing/PagePlaceholder';

export default function TestRecordScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { app, query } = useMyApp(id);
  const record = useQuery(testRecordQuery(id));
  if (!app || !record.data)
    return <PagePlaceholder title="Test record" query={app ? record : query} />;
  return <RecordPage app={app} record={record.data} updatedAt={record.dataUpdatedAt} />;
}
