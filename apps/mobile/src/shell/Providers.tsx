import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/components/molecules';
import { LinkSheet } from '@/handoff';
import { queryClient } from '@/offline';
import { useTheme } from '@/theme';

type Props = { children: ReactNode };

/** What every screen needs around it. The router supplies the safe-area provider. */
export const Providers = ({ children }: Props) => {
  const { scheme, colors } = useTheme();

  // Both grounds show for an instant between screens, and would flash white in the dark.
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        </QueryClientProvider>
        <LinkSheet />
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};
