import { searchWords } from '@turnabout/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { InboxRow } from '@/chat/InboxRow';
import { InboxSearch } from '@/chat/InboxSearch';
import { useInbox } from '@/chat/useInbox';
import { EmptyState, SearchBar } from '@/components/molecules';
import { ListBody } from '@/components/templates';
import { TabScreen } from '@/navigation';
import { icons } from '@/theme';
import { useNow } from '@/time';

export default function InboxScreen() {
  const { list, updatedAt } = useInbox();
  const [search, setSearch] = useState('');
  const now = useNow();
  return (
    <TabScreen
      title="Inbox"
      updatedAt={updatedAt}
      toolbar={
        list.items?.length === 0 ? null : (
          <SearchBar placeholder="Search conversations" value={search} onChangeText={setSearch} />
        )
      }
    >
      {searchWords(search).length > 0 ? (
        <InboxSearch search={search} inbox={list} now={now} onClear={() => setSearch('')} />
      ) : (
        <ListBody
          {...list}
          separator="line"
          keyExtractor={({ partnershipId }) => partnershipId}
          renderItem={({ item }) => <InboxRow conversation={item} now={now} />}
          empty={
            <EmptyState
              icon={icons.messageCircle}
              title="No conversations yet"
              message="A private chat opens with each partner as soon as you both agree to a swap."
              action={{ label: 'Find partners', onPress: () => router.navigate('/') }}
            />
          }
        />
      )}
    </TabScreen>
  );
}
