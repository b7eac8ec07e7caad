import { cleanupAsync, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { stored } from './androidStorage';
import { resetDeviceClock } from './deviceClock';
import { network } from './network';
import { strayStrings } from './render';
import { keystore } from './secureStore';
import { shade } from './systemNotifications';

// Only a test that is going to fail waits this long, unless the machine is overloaded.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  AppState.currentState = 'active';
  // Answers from a real server arrive when they please, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  resetDeviceClock();
  await cleanupAsync();
  jest.useRealTimers();
  // The closing app's last writes are promises that wait for nothing, so one turn ends them all.
  await new Promise(setImmediate);
  jest.clearAllMocks();
  stored.clear();
  keystore.clear();
  network.reset();
  shade.reset();

  const drawnOutsideText = [...strayStrings];
  strayStrings.clear();
  expect({ drawnOutsideText }).toEqual({ drawnOutsideText: [] });
});
