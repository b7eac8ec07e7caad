import { Stack } from 'expo-router';
import { Providers } from '@/shell/Providers';
import { useAppStart } from '@/shell/useAppStart';

export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';

export default function RootLayout() {
  if (!useAppStart()) return null;
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
        <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
      </Stack>
    </Providers>
  );
}
