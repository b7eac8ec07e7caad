import { openSettings } from 'expo-linking';
import { useEffect } from 'react';
import { create } from 'zustand';
import { whileInForeground } from '@/platform/foreground';
import type { Permission } from './notice';
import { tray } from './tray';

const useKnown = create<{ permission?: Permission }>(() => ({}));

export const askPermission = async (): Promise<void> => {
  useKnown.setState({ permission: await tray.askPermission() });
};

/** The step that would let the phone show notices. There is none while it does. */
export const useWayToAllow = () => {
  const { permission } = useKnown();
  // It can be changed in the phone's settings, behind the app's back.
  useEffect(
    () =>
      whileInForeground(() => {
        void tray.permission().then((read) => useKnown.setState({ permission: read }));
      }),
    [],
  );

  if (permission === 'askable') return { label: 'Allow', onPress: askPermission };
  return permission === 'blocked' ? { label: 'Open settings', onPress: openSettings } : undefined;
};
