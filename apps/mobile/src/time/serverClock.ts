import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'clock-offset';

/** A smaller difference is the time that a reply spent on its way, not a wrong clock. */
const TOLERANCE_MS = 2_000;

const offsetMs = createStore(() => 0);

export const toServerTime = (deviceTime: number): number => deviceTime + offsetMs.getState();

/** The server's time, in milliseconds. It decides every day and deadline; the phone's does not. */
export const serverNow = (): number => toServerTime(Date.now());

/**
 * The server read its clock somewhere between `askedAt` and now, by the phone's clock. The offset
 * moves only when it contradicts that, so a reply that was held up cannot set the time back.
 */
export const noteServerTime = (serverTime: number, askedAt: number): void => {
  const least = serverTime - Date.now();
  const most = serverTime - askedAt;
  const offset = offsetMs.getState();
  const nearest = Math.min(Math.max(offset, least), most);
  if (Math.abs(nearest - offset) <= TOLERANCE_MS) return;

  offsetMs.setState(nearest);
  // If this is lost, the first reply after a restart sets it again.
  AsyncStorage.setItem(STORAGE_KEY, String(nearest)).catch(() => undefined);
};

export const restoreServerClock = async (): Promise<void> => {
  const saved = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  offsetMs.setState(Number(saved) || 0);
};

export const onClockCorrected = (listener: () => void): (() => void) =>
  offsetMs.subscribe(listener);
