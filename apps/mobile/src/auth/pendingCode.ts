import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  SIGN_IN_CODE_LIFETIME_MS,
  signInAddressSchema,
  type SignInAddress,
} from '@turnabout/shared';
import { z } from 'zod';
import { create } from 'zustand';
import { api, session } from '@/api/client';
import { parseJson } from '@/platform/keyValueStore';
import { serverNow } from '@/time';
import { destination } from './destination';

const STORAGE_KEY = 'pending-code';

export const RESEND_AFTER_MS = 30_000;

const pendingCodeSchema = z.object({
  address: signInAddressSchema,
  sentAt: z.number(),
  destination: z.string().nullable(),
});
export type PendingCode = z.output<typeof pendingCodeSchema>;

/** Where the last code went. It is saved, since Android may close the app behind the mail app. */
export const usePendingCode = create<PendingCode | null>(() => null);

export const addressText = ({ email, phone }: SignInAddress): string => email ?? phone ?? '';

const erase = () => AsyncStorage.removeItem(STORAGE_KEY).catch(() => undefined);

export const restorePendingCode = async (): Promise<void> => {
  const text = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  const pending = parseJson(pendingCodeSchema, text);
  const isLive = pending && serverNow() - pending.sentAt < SIGN_IN_CODE_LIFETIME_MS;
  usePendingCode.setState(isLive ? pending : null, true);
  if (isLive) destination.setState(pending.destination);
  else if (text !== null) await erase();
};

export const forgetPendingCode = async (): Promise<void> => {
  usePendingCode.setState(null, true);
  await erase();
};

export const sendCode = async (address: SignInAddress): Promise<void> => {
  const last = usePendingCode.getState();
  const isRepeat = last && addressText(last.address) === addressText(address);
  // An address gets few codes an hour, so going back and forth must not use them up.
  if (isRepeat && serverNow() - last.sentAt < RESEND_AFTER_MS) return;

  await api.requestCode({ body: address });
  const pending = { address, sentAt: serverNow(), destination: destination.getState() };
  usePendingCode.setState(pending, true);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pending)).catch(() => undefined);
};

export const signInWithCode = async (address: SignInAddress, code: string): Promise<void> =>
  session.begin(await api.signIn({ body: { ...address, code } }));
