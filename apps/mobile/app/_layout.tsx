import { Stack } from 'expo-router';
import { InitialAccountGate } from '@/shell/InitialAccountGate';
import { Providers } from '@/shell/Providers';
import { useAppStart } from '@/shell/useAppStart';

export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';

export default function RootLayout() {
  if (!useAppStart()) return null;
  return (
    <Providers>
      <InitialAccountGate>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack>
      </InitialAccountGate>
    </Providers>
  );
}
