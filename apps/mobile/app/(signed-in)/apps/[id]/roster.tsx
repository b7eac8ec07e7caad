import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/atoms';
import { ButtonRow, EmptyState, PlayNotice } from '@/components/molecules';
import { TesterRow, testersOf } from '@/components/organisms/readiness';
import { ListBody, StackPage } from '@/components/templates';
import { useMyApp } from '@/listing';
import { PagePlaceholder } from '@/listing/PagePlaceholder';
import { goBack } from '@/navigation';
import { ConnectionBanner } from '@/offline';
import { OwnerSheets, type OwnerSheet } from '@/readiness/OwnerSheets';
import { readinessQuery } from '@/readiness/queries';
import { TesterSheet } from '@/readiness/TesterSheet';
import { icons } from '@/theme';
import { useNow } from '@/time';

export default function RosterScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { app, query } = useMyApp(id);
  const { data: readiness, error, refetch, dataUpdatedAt } = useQuery(readinessQuery(id));
  const [testerId, setTesterId] = useState<string>();
  const [sheet, setSheet] = useState<OwnerSheet>();
  const now = useNow();
  if (!app) return <PagePlaceholder title="Testers" query={query} />;

  const testers = readiness ? testersOf(readiness) : undefined;
  return (
    <StackPage
      title="Testers"
      subtitle={app.name}
      onBack={goBack}
      scroll={false}
      banner={<ConnectionBanner updatedAt={dataUpdatedAt} />}
      footer={
        testers?.length ? (
          <ButtonRow favourLast>
            <Button label="Play emails" variant="outline" onPress={() => setSheet('emails')} />
            <Button label="Add outside tester" onPress={() => setSheet('outsider')} />
          </ButtonRow>
        ) : null
      }
    >
      <ListBody
        items={testers}
        error={error}
        onRefresh={refetch}
        separator="line"
        keyExtractor={(tester) => tester.id}
        renderItem={({ item }) => <TesterRow tester={item} now={now} onOpen={setTesterId} />}
        empty={
          <EmptyState
            icon={icons.users}
            title="No testers yet"
            message="Partners appear here once you have agreed a swap."
            action={{
              label: 'Find partners',
              onPress: () => router.dismissTo(`/apps/${id}/testers`),
            }}
            secondaryAction={{ label: 'Add outside tester', onPress: () => setSheet('outsider') }}
          />
        }
        footer={<PlayNotice />}
      />
      {readiness ? (
        <>
          <TesterSheet
            appId={id}
            readiness={readiness}
            testerId={testerId}
            onClose={() => setTesterId(undefined)}
          />
          <OwnerSheets app={app} readiness={readiness} open={sheet} onChange={setSheet} />
        </>
      ) : null}
    </StackPage>
  );
}
