import type { Feedback, FeedbackFilter } from '@turnabout/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ChipList, EmptyState } from '@/components/molecules';
import { FeedbackCard } from '@/components/organisms/feedback';
import { ListBody, StackPage } from '@/components/templates';
import { FixSheet } from '@/feedback/FixSheet';
import { useFeedbackLog } from '@/feedback/useFeedbackLog';
import { useMyApp } from '@/listing';
import { PagePlaceholder } from '@/listing/PagePlaceholder';
import { goBack } from '@/navigation';
import { ConnectionBanner } from '@/offline';
import { icons } from '@/theme';

const FILTERS = [
  { value: undefined, label: 'All' },
  { value: 'open', label: 'To fix' },
  { value: 'bug', label: 'Bugs' },
  { value: 'idea', label: 'Ideas' },
  { value: 'praise', label: 'Praise' },
  { value: 'note', label: 'Notes' },
  { value: 'fixed', label: 'Fixed' },
] as const;

const openSource = ({ id, partnershipId, seq }: Feedback) =>
  router.push(
    seq === null
      ? `/partnerships/${partnershipId}/day?evidenceId=${id}`
      : `/chat/${partnershipId}?seq=${seq}`,
  );

export default function FeedbackScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { app, query } = useMyApp(id);
  const [only, setOnly] = useState<FeedbackFilter>();
  const [fixing, setFixing] = useState<Feedback>();
  const { list, latestVersion, updatedAt } = useFeedbackLog(id, only);
  if (!app) return <PagePlaceholder title="Feedback" query={query} />;

  const isLogEmpty = only === undefined && list.items?.length === 0;
  return (
    <StackPage
      title="Feedback"
      subtitle={app.name}
      onBack={goBack}
      scroll={false}
      banner={<ConnectionBanner updatedAt={updatedAt} />}
    >
      <ListBody
        {...list}
        keyExtractor={({ feedback }) => feedback.id}
        renderItem={({ item }) => <FeedbackCard {...item} onOpen={openSource} onFix={setFixing} />}
        header={
          isLogEmpty ? null : (
            <ChipList label="Show" options={FILTERS} value={only} onChange={setOnly} />
          )
        }
        empty={
          only ? (
            <EmptyState
              icon={icons.listFilter}
              title="Nothing of this kind"
              action={{ label: 'Show all', onPress: () => setOnly(undefined) }}
            />
          ) : (
            <EmptyState
              icon={icons.lightbulb}
              title="No feedback yet"
              message="Messages tagged Bug, Idea or Praise gather here, with the notes on your testers’ evidence. Long-press a message to tag it yourself."
              action={{ label: 'Open Inbox', onPress: () => router.dismissTo('/inbox') }}
            />
          )
        }
      />
      {fixing ? (
        <FixSheet
          appId={id}
          feedback={fixing}
          latestVersion={latestVersion}
          onClose={() => setFixing(undefined)}
        />
      ) : null}
    </StackPage>
  );
}
