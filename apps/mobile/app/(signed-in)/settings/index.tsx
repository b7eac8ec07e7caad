import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from '@/components/atoms';
import { MenuRow, RowGroup } from '@/components/molecules';
import { AccountCard, MyRecord } from '@/components/organisms/settings';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { ConnectionBanner, refreshTopics } from '@/offline';
import { useMe } from '@/profile';
import { explainRecord } from '@/record';
import { NotificationSettings, SignOutSheet } from '@/settings';
import { icons } from '@/theme';

export default function SettingsScreen() {
  const me = useMe();
  const [isSigningOut, setSigningOut] = useState(false);
  return (
    <StackPage
      title="Settings"
      onBack={goBack}
      banner={<ConnectionBanner />}
      onRefresh={() => refreshTopics('me')}
    >
      <AccountCard account={me} onEdit={() => router.navigate('/settings/profile')} />
      <MyRecord record={me} onExplain={() => explainRecord(me)} />
      <NotificationSettings />
      <RowGroup title="Account">
        <MenuRow
          icon={icons.ban}
          label="Blocked developers"
          onPress={() => router.navigate('/settings/blocked')}
        />
        <MenuRow
          icon={icons.circleQuestionMark}
          label="How closed testing works"
          onPress={() => router.navigate('/settings/closed-testing')}
        />
        <MenuRow
          icon={icons.fileText}
          label="Terms and privacy"
          onPress={() => router.navigate('/legal/terms')}
        />
        <MenuRow icon={icons.logOut} label="Sign out" onPress={() => setSigningOut(true)} />
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon={icons.trash}
          label="Delete my account"
          danger
          onPress={() => router.navigate('/delete-account')}
        />
      </RowGroup>
      <Text variant="caption" tone="tertiary" align="center">
        Turnabout {Constants.expoConfig?.version}
      </Text>
      {isSigningOut ? <SignOutSheet onClose={() => setSigningOut(false)} /> : null}
    </StackPage>
  );
}
