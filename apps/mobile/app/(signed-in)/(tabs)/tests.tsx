import { useQuery } from '@tanstack/react-query';
import { openPartnershipsQuery } from '@/partnerships/queries';
import { Card, Name } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ListBody } from '@/components/templates';
import { TabScreen } from '@/navigation';
import { listState } from '@/offline';
import { icons } from '@/theme';

export default function MyTestsScreen() {
  const query = useQuery(openPartnershipsQuery('active'));
  const list = listState(query);
  return (
    <TabScreen title="My Tests" updatedAt={query.dataUpdatedAt}>
      <ListBody
        {...list}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <Card>
            <Name variant="strong">{item.partnerApp.name}</Name>
          </Card>
        )}
        empty={<EmptyState icon={icons.calendarCheck} title="No tests yet" />}
      />
    </TabScreen>
  );
}
