import { SOCKET_PATH } from '@turnabout/shared';
import { pageOrigin } from './pageOrigin';

const readServerUrl = (setting: string | undefined): string => {
  const address = setting?.trim().replace(/\/+$/, '');
  if (!address) {
    if (pageOrigin) return pageOrigin;
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your Turnabout server.');
  }
  if (!__DEV__ && !address.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must start with https:// in a release.');
  }
  return address;
};

export const serverUrl = readServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);

/** The server gives image addresses relative to itself, and a phone has no page to resolve them. */
export const imageUrl = (address: string): string =>
  address.startsWith('/') ? serverUrl + address : address;

export const socketUrl = (accessToken: string): string =>
  `${serverUrl.replace(/^http/, 'ws')}${SOCKET_PATH}?token=${encodeURIComponent(accessToken)}`;
