import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { EmptyState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { eraseCache } from '@/offline/cacheStore';
import { restartApp } from '@/platform/restartApp';
import { icons } from '@/theme';

// A saved list may be what broke the screen. The outbox and drafts stay.
const startAfresh = () => eraseCache().finally(() => void restartApp());

export const CrashScreen = ({ retry }: ErrorBoundaryProps) => {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <StackPage>
      <EmptyState
        icon={icons.wrench}
        tone="warning"
        title="Something went wrong"
        message="This screen ran into a problem. Your drafts and unsent messages are safe."
        action={{ label: 'Try again', icon: icons.refreshCw, onPress: retry }}
        secondaryAction={{ label: 'Restart Turnabout', onPress: startAfresh }}
      />
    </StackPage>
  );
};
