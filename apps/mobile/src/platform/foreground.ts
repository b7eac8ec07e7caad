import { AppState } from 'react-native';

/** Timers and sockets stop in the background, so whatever depends on them catches up here. */
export const onForeground = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};

export const isInForeground = (): boolean => AppState.currentState === 'active';

/** Runs the task now if the app is in view, and again each time that it comes into view. */
export const whileInForeground = (task: () => void): (() => void) => {
  if (isInForeground()) task();
  return onForeground(task);
};
