import { AppState } from 'react-native';

/** Timers and sockets stop in the background, so whatever depends on them catches up here. */
export const onForeground = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};
