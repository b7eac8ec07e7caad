import { useQuery } from '@tanstack/react-query';
import { openPartnershipsQuery } from '@/partnerships/queries';
import { Card, Name } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ListBody } from '@/components/templates';
import { TabScreen } from '@/navigation';
import { listState } from '@/offline';
import { icons } from '@/theme';

export default function RequestsScreen() {
  const query = useQuery(openPartnershipsQuery('pending'));
  const list = listState(query);
  return (
    <TabScreen title="Requests" updatedAt={query.dataUpdatedAt}>
      <ListBody
        {...list}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <Card>
            <Name variant="strong">{item.partnerApp.name}</Name>
          </Card>
        )}
        empty={<EmptyState icon={icons.arrowLeftRight} title="No requests yet" />}
      />
    </TabScreen>
  );
}
