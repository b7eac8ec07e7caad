import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { AvatarButton } from '@/components/molecules';
import { TabPage } from '@/components/templates';
import { ActivityButton } from '@/notifications/ActivityButton';
import { ConnectionBanner } from '@/offline';
import { useMe } from '@/profile';

type Props = Omit<ComponentProps<typeof TabPage>, 'banner'> &
  ComponentProps<typeof ConnectionBanner>;

/** A tab's page, with the ways to Activity and Settings, and the offline banner. */
export const TabScreen = ({ actions, updatedAt, ...page }: Props) => {
  const { displayName } = useMe();
  return (
    <TabPage
      {...page}
      banner={<ConnectionBanner updatedAt={updatedAt} />}
      actions={
        <>
          {actions}
          <ActivityButton />
          <AvatarButton
            name={displayName}
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    />
  );
};
