import { useInfiniteQuery } from '@tanstack/react-query';
import { inboxQuery } from '@/chat/queries';
import { Card, Name } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ListBody } from '@/components/templates';
import { TabScreen } from '@/navigation';
import { usePagedListState } from '@/offline';
import { icons } from '@/theme';

export default function InboxScreen() {
  const query = useInfiniteQuery(inboxQuery);
  const list = usePagedListState(query);
  return (
    <TabScreen title="Inbox" updatedAt={query.dataUpdatedAt}>
      <ListBody
        {...list}
        keyExtractor={(item) => item.partnershipId}
        renderItem={({ item }) => (
          <Card>
            <Name variant="strong">{item.partner.displayName}</Name>
          </Card>
        )}
        empty={<EmptyState icon={icons.messageCircle} title="No conversations yet" />}
      />
    </TabScreen>
  );
}
