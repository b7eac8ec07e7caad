import type { AppNotification } from '@turnabout/shared';
import { router } from 'expo-router';
import { IconButton } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { ActivityRow } from '@/components/organisms/activity/ActivityRow';
import { ListBody, StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { openPlace, routeOf, useActivity } from '@/notifications';
import { ConnectionBanner } from '@/offline';
import { icons } from '@/theme';

const open = (notification: AppNotification) => openPlace(routeOf(notification));

export default function ActivityScreen() {
  const { list, updatedAt } = useActivity();
  return (
    <StackPage
      title="Activity"
      onBack={goBack}
      scroll={false}
      banner={<ConnectionBanner updatedAt={updatedAt} />}
      actions={
        <IconButton
          icon={icons.settings}
          label="Notification settings"
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <ListBody
        {...list}
        separator="none"
        keyExtractor={({ notification }) => notification.id}
        renderItem={({ item }) => <ActivityRow {...item} onOpen={open} />}
        empty={
          <EmptyState
            icon={icons.bell}
            title="Nothing has happened yet"
            message="Requests, evidence and messages from your partners will show up here."
            action={{ label: 'Find partners', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </StackPage>
  );
}
