import { Redirect, Stack } from 'expo-router';
import { AccountPending } from '@/auth/AccountPending';
import { useEntry } from '@/auth/useEntry';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout() {
  const entry = useEntry();
  if (entry.stage === 'inside') return <Redirect href="/" />;
  if (entry.stage === 'checking') {
    return <AccountPending error={entry.error} onRetry={entry.retry} />;
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={entry.stage === 'signedOut'}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="code" />
      </Stack.Protected>
      <Stack.Protected guard={entry.stage === 'unnamed'}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
    </Stack>
  );
}
