import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useAuth } from '@/auth';
import { followSession } from '@/auth/followSession';
import { fontFiles } from '@/theme';
import { signedInWork } from './signedInWork';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the first screen can be drawn whole. It needs no network. */
export const useAppStart = (): boolean => {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const knowsUser = useAuth(({ status }) => status !== 'starting');
  const isReady = knowsUser && (hasFonts || fontError !== null);

  useEffect(() => {
    const stop = followSession(signedInWork);
    return () => void stop();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
};
