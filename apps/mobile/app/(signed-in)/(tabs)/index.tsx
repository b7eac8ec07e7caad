import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/api';
import { Card, Name } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ListBody } from '@/components/templates';
import { TabScreen } from '@/navigation';
import { byCursor, usePagedListState } from '@/offline';
import { icons } from '@/theme';

export default function DiscoverScreen() {
  const query = useInfiniteQuery({
    queryKey: ['listings', 'discover'],
    queryFn: ({ pageParam: cursor, signal }) => api.discoverApps({ query: { cursor }, signal }),
    ...byCursor,
  });
  const list = usePagedListState(query);
  return (
    <TabScreen title="Discover" updatedAt={query.dataUpdatedAt}>
      <ListBody
        {...list}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <Card>
            <Name variant="strong">{item.name}</Name>
          </Card>
        )}
        empty={<EmptyState icon={icons.compass} title="No apps are listed yet" />}
      />
    </TabScreen>
  );
}
