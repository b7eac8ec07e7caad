import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Touchable } from '@/components/atoms';
import { TabPage } from '@/components/templates';
import { ConnectionBanner } from '@/offline';
import { useMe } from '@/profile';
import { radius } from '@/theme';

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
          <Touchable
            aria-label="Settings"
            onPress={() => router.navigate('/settings')}
            style={styles.avatar}
          >
            <Avatar name={displayName} size={36} />
          </Touchable>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
