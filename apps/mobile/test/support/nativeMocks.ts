import 'react-native-gesture-handler/jestSetup';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { PhoneRequest, PhoneSocket } from './network';

Object.assign(globalThis, {
  FormData: PhoneFormData,
  WebSocket: PhoneSocket,
  XMLHttpRequest: PhoneRequest,
});

jest.mock('@react-native-async-storage/async-storage', () => {
  return require('./androidStorage').androidStorage;
});
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => require('./network').netInfo);
jest.mock('expo-notifications', () => require('./systemNotifications').expoNotifications);
jest.mock('expo-secure-store', () => require('./secureStore').secureStore);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-clipboard', () => {
  let text = '';
  return {
    getStringAsync: jest.fn(async () => text),
    setStringAsync: jest.fn(async (copied: string) => {
      text = copied;
      return true;
    }),
  };
});

// Jest lays nothing out, and a list with no size would draw no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});
