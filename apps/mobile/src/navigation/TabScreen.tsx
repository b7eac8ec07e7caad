import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { AvatarButton } from '@/components/molecules';
import { TabPage } from '@/components/templates';
import { ConnectionBanner } from '@/offline';
import { useMe } from '@/profile';

type Props = Omit<ComponentProps<typeof TabPage>, 'banner'> &
  ComponentProps<typeof ConnectionBanner>;

/** A tab's page, with the avatar that opens Settings and the offline banner. */
export const TabScreen = ({ actions, updatedAt, ...page }: Props) => {
  const { displayName } = useMe();
  return (
    <TabPage
      {...page}
      banner={<ConnectionBanner updatedAt={updatedAt} />}
      actions={
        <>
          {actions}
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
