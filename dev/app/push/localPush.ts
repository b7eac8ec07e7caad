// The module that APP_PUSH_ADAPTER names. It fakes nothing, so a release may use it too.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS, type AppNotification, type Page } from '@turnabout/shared';
import { randomUUID } from 'expo-crypto';
import { api } from '@/api';
import type { PushGateway } from '@/notifications/PushGateway';
import { socket } from '@/socket';
import { toServerTime } from '@/time';

const TOKEN_KEY = 'local-push-token';

/** Hears of notifications over the socket and by polling, so only while the app runs. */
export const pushGateway: PushGateway = {
  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  onNotification(handler) {
    const startedAt = Date.now();
    let serverStart: number | undefined;
    const stopping = new AbortController();
    // A run of messages keeps one id, and counts up.
    const firedCounts = new Map<string, number>();

    const fireOnce = (notification: AppNotification) => {
      const { id, count, seenAt } = notification;
      if (seenAt !== null || count <= (firedCounts.get(id) ?? 0)) return;
      firedCounts.set(id, count);
      handler(notification);
    };

    const fireMissed = ({ items }: Page<AppNotification>) => {
      // Fixed at the first answer: the server's time is known by then, and either clock may move.
      const since = (serverStart ??= toServerTime(startedAt));
      items
        .filter(({ createdAt }) => Date.parse(createdAt) >= since)
        .reverse()
        .forEach(fireOnce);
    };

    const poll = () => {
      const unseen = api.listNotifications({ query: { only: 'unseen' }, signal: stopping.signal });
      // The next poll finds whatever a failed one missed.
      unseen.then(fireMissed, () => undefined);
    };

    const timer = setInterval(poll, MINUTE_MS);
    const stops = [
      socket.onOpen(poll),
      socket.onFrame((frame) => {
        if (frame.type === 'notification') fireOnce(frame.notification);
      }),
      () => clearInterval(timer),
      () => stopping.abort(),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
