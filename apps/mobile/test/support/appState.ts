import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Tells the listeners that are still subscribed that the app has gone away, or come back. */
export const setAppState = (state: AppStateStatus) =>
  act(() => {
    AppState.currentState = state;
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    calls
      .filter(([type], at) => type === 'change' && results[at].value.remove.mock.calls.length === 0)
      .forEach(([, listener]) => listener(state));
  });
