import { router } from 'expo-router';
import { EmptyState } from '@/components/molecules';
import { addAppRoute, useMyApps } from '@/listing';
import { icons } from '@/theme';
import { shareInvitation } from './shareInvitation';

type Props = { isFiltered: boolean; onClear: () => void };

export const NoListings = ({ isFiltered, onClear }: Props) => {
  const { data: myApps, isPending } = useMyApps();
  const hasNoApp = myApps?.length === 0;
  if (isFiltered) {
    return (
      <EmptyState
        icon={icons.search}
        title="No developers match; try clearing filters"
        action={{ label: 'Clear filters', onPress: onClear }}
      />
    );
  }
  // The primary action depends on `myApps`, and must not change while it is being pressed.
  if (isPending) return null;

  const invite = { label: 'Invite developers', icon: icons.share, onPress: shareInvitation };
  const addApp = {
    label: 'Add your app',
    icon: icons.plus,
    onPress: () => router.push(addAppRoute()),
  };
  return (
    <EmptyState
      icon={icons.compass}
      title="You are here first"
      message="Nobody else has listed an app yet. Share an invitation where developers ask for testers."
      action={hasNoApp ? addApp : invite}
      secondaryAction={hasNoApp ? invite : undefined}
    />
  );
};
