import { countOf, type OwnApp } from '@turnabout/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text } from '@/components/atoms';
import { Callout, EmptyState, Section } from '@/components/molecules';
import { SuggestionRow } from '@/components/organisms/suggestions';
import { ListBody, StackPage } from '@/components/templates';
import { Invitation } from '@/discover/Invitation';
import { shareInvitation } from '@/discover/shareInvitation';
import { goBack } from '@/navigation';
import { ConnectionBanner, refreshTopics } from '@/offline';
import { EnoughPartners } from '@/requests/EnoughPartners';
import { peopleWho } from '@/requests/ties';
import { useTies } from '@/requests/useTies';
import { icons } from '@/theme';
import { askAll, type Asked } from './askAll';
import { ResultsSheet } from './ResultsSheet';
import { SendBar } from './SendBar';
import { useSuggestions } from './useSuggestions';

type Props = {
  app: OwnApp;
  toFindCount: number;
  /** Scrolls away above the suggestions. */
  header: ReactNode;
  /** Icon buttons beside the title. */
  actions: ReactNode;
};

const openApp = (id: string) => router.push(`/apps/${id}`);

/** An owner's page for one app: a header, then people to tick and ask together. */
export const SuggestionsPage = ({ app, toFindCount, header, actions }: Props) => {
  const ties = useTies();
  const suggestions = useSuggestions(app, ties, toFindCount);
  const { list, ticked } = suggestions;
  const [asked, setAsked] = useState<Asked[]>();
  const offerCount = peopleWho(ties, app.id, 'incoming').size;
  const hasSendBar = ticked.length > 0 || suggestions.neededCount > 0;

  const send = async () => {
    setAsked(await askAll(app, ticked));
    suggestions.clear();
  };

  return (
    <StackPage
      title={app.name}
      onBack={goBack}
      actions={actions}
      banner={<ConnectionBanner updatedAt={suggestions.updatedAt} />}
      scroll={false}
      footer={
        hasSendBar ? (
          <SendBar
            tickedCount={ticked.length}
            neededCount={suggestions.neededCount}
            room={suggestions.room}
            onTickNeeded={suggestions.tickNeeded}
            onClear={suggestions.clear}
            onSend={send}
          />
        ) : null
      }
    >
      <ListBody
        {...list}
        onRefresh={() => refreshTopics('listings', 'myApps', 'partnerships')}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SuggestionRow
            suggestion={item}
            checked={ticked.includes(item)}
            onToggle={suggestions.toggle}
            onOpen={openApp}
          />
        )}
        header={
          <>
            {header}
            <EnoughPartners app={app} ties={ties} />
            {offerCount > 0 ? (
              <Callout
                tone="accent"
                icon={icons.arrowLeftRight}
                title={`${countOf(offerCount, 'developer')} asked you`}
                action={{
                  label: 'Answer',
                  onPress: () => router.dismissTo('/requests?tab=incoming'),
                }}
              >
                Accept, and the swap starts today.
              </Callout>
            ) : null}
            <Section title="Suggested partners">
              {list.items?.length && !hasSendBar ? (
                <Text variant="small" tone="secondary">
                  Tick the people you would like to ask.
                </Text>
              ) : null}
            </Section>
          </>
        }
        empty={
          <EmptyState
            icon={icons.userPlus}
            title="Nobody else to ask yet"
            message="Developers appear here as they list their apps. Share an invitation where they ask for testers."
            action={{ label: 'Invite developers', icon: icons.share, onPress: shareInvitation }}
          />
        }
        footer={suggestions.runsShort ? <Invitation /> : null}
      />
      {asked ? <ResultsSheet asked={asked} onClose={() => setAsked(undefined)} /> : null}
    </StackPage>
  );
};
