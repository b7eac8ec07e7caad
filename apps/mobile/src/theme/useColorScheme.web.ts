import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

const subscribeToAppearance = (listener: () => void) => {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
};

/** The hook of react-native-web misses a change between a component's first render and its effect. */
export const useColorScheme = () =>
  useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme);
