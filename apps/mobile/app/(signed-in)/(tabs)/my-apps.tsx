import { MAX_APPS, type OwnApp } from '@turnabout/shared';
import { router } from 'expo-router';
import { useReceiptState } from '@/boost/queuedReceipt';
import { Button, Text } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ListBody } from '@/components/templates';
import { addAppRoute, useMyApps } from '@/listing';
import { useReminderInView } from '@/listing/consoleReminder';
import { MyApp } from '@/listing/MyApp';
import { TabScreen } from '@/navigation';
import { listState } from '@/offline';
import { icons } from '@/theme';

const addApp = {
  label: 'Add an app',
  icon: icons.plus,
  onPress: () => router.navigate(addAppRoute()),
};

const AppRow = ({ app }: { app: OwnApp }) => <MyApp app={app} receipt={useReceiptState(app.id)} />;

const Room = ({ count }: { count: number }) => (
  <>
    <Button {...addApp} variant="outline" disabled={count >= MAX_APPS} />
    <Text variant="caption" tone="tertiary" align="center">
      {count} of {MAX_APPS} apps{count >= MAX_APPS ? '. Delete one to add another.' : ''}
    </Text>
  </>
);

export default function MyAppsScreen() {
  const query = useMyApps();
  return (
    <TabScreen title="My Apps" updatedAt={query.dataUpdatedAt}>
      <ListBody
        ref={useReminderInView(query.data)}
        {...listState(query)}
        keyExtractor={({ id }) => id}
        // The key stops a recycled row from showing one app's open sheet for the next.
        renderItem={({ item }) => <AppRow key={item.id} app={item} />}
        footer={query.data?.length ? <Room count={query.data.length} /> : null}
        empty={
          <EmptyState
            icon={icons.layoutGrid}
            title="Add your first app"
            message="Paste its Play link or your recruiting post, and start asking partners straight away."
            action={addApp}
          />
        }
      />
    </TabScreen>
  );
}
