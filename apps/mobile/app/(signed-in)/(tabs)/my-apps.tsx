import { useQuery } from '@tanstack/react-query';
import { api } from '@/api';
import { Card, Name } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ListBody } from '@/components/templates';
import { TabScreen } from '@/navigation';
import { listState } from '@/offline';
import { icons } from '@/theme';

export default function MyAppsScreen() {
  const query = useQuery({
    queryKey: ['myApps', 'list'],
    queryFn: async ({ signal }) => (await api.listMyApps({ signal })).items,
  });
  const list = listState(query);
  return (
    <TabScreen title="My Apps" updatedAt={query.dataUpdatedAt}>
      <ListBody
        {...list}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <Card>
            <Name variant="strong">{item.name}</Name>
          </Card>
        )}
        empty={<EmptyState icon={icons.layoutGrid} title="Add your first app" />}
      />
    </TabScreen>
  );
}
