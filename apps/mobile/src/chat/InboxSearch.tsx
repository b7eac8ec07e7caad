import type { Conversation, MessageMatch } from '@turnabout/shared';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/atoms';
import { Callout, EmptyState } from '@/components/molecules';
import { MatchRow } from '@/components/organisms/chat';
import { ListBody } from '@/components/templates';
import { icons, space } from '@/theme';
import { InboxRow } from './InboxRow';
import type { InboxList } from './useInbox';
import { useInboxSearch } from './useInboxSearch';

type Result = { key: string; heading?: string } & (
  { conversation: Conversation } | { match: MessageMatch }
);

type Props = { search: string; inbox: InboxList; now: Date; onClear: () => void };

const under = (heading: string, results: Result[]) =>
  results.map((result, index) => (index === 0 ? { ...result, heading } : result));

export const InboxSearch = ({ search, inbox, now, onClear }: Props) => {
  const { words, conversations, matches, isSearching, failure, ...list } = useInboxSearch(
    search,
    inbox,
  );
  const results = [
    ...under(
      'Conversations',
      conversations.map((conversation) => ({ key: conversation.partnershipId, conversation })),
    ),
    ...under(
      'Messages',
      matches.map((match) => ({ key: match.id, match })),
    ),
  ];
  const open = ({ partnershipId, seq }: MessageMatch) =>
    router.push(`/chat/${partnershipId}?seq=${seq}`);

  return (
    <ListBody
      {...list}
      items={results.length === 0 && isSearching ? undefined : results}
      separator="line"
      keyExtractor={({ key }) => key}
      getItemType={(result) => ('match' in result ? 'match' : 'conversation')}
      header={
        failure ? (
          <Callout icon={icons.info} action={{ label: 'Retry', onPress: list.onRefresh }}>
            Only the messages saved on this device were searched.
          </Callout>
        ) : null
      }
      renderItem={({ item }) => (
        <>
          {item.heading ? (
            <Text
              role="heading"
              aria-level={2}
              variant="label"
              tone="secondary"
              style={styles.heading}
            >
              {item.heading}
            </Text>
          ) : null}
          {'match' in item ? (
            <MatchRow match={item.match} words={words} now={now} onPress={() => open(item.match)} />
          ) : (
            <InboxRow conversation={item.conversation} now={now} />
          )}
        </>
      )}
      empty={
        <EmptyState
          icon={icons.search}
          title="Nothing found"
          message="No partner, app or message has those words."
          action={{ label: 'Show all conversations', onPress: onClear }}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: space.md },
});
