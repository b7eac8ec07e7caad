import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

/**
 * Chromium skips a MediaQueryList's change event if its `matches` was read since the change. Every
 * render reads the list of `Appearance`, so the subscription uses a separate one.
 */
const mediaQueryList = window.matchMedia('(prefers-color-scheme: dark)');

const subscribeToColorScheme = (listener: () => void) => {
  mediaQueryList.addEventListener('change', listener);
  return () => mediaQueryList.removeEventListener('change', listener);
};

/** The hook of react-native-web misses a change between a component's first render and its effect. */
export const useColorScheme = () =>
  useSyncExternalStore(subscribeToColorScheme, Appearance.getColorScheme);
