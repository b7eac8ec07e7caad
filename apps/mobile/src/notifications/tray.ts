import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import { isInForeground } from '@/platform/foreground';
import { takeTurns } from '@/platform/takeTurns';
import { serverNow } from '@/time';
import {
  CHANNELS,
  isCurrentAlarm,
  type Channel,
  type Notice,
  type Permission,
  type Tray,
} from './notice';
import { openPlace } from './openPlace';
import { toastNotice } from './toastNotice';

const CHANNEL_NAMES: Record<Channel, string> = {
  requests: 'Requests',
  evidence: 'Evidence',
  chat: 'Chat',
  reminders: 'Daily reminder',
};

const dataSchema = z.object({ channel: z.enum(CHANNELS), route: z.string() });
const dataOf = ({ request }: Notifications.Notification) =>
  dataSchema.safeParse(request.content.data).data;

const inTurn = takeTurns();

// Without a handler, Android shows nothing while the app is open.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // A silent one gets no banner.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android asks for permission only once a channel exists. Making one again changes nothing. */
const makeChannels = () =>
  Promise.all(
    CHANNELS.map((channel) =>
      Notifications.setNotificationChannelAsync(channel, {
        name: CHANNEL_NAMES[channel],
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );

const toPermission = (status: Notifications.NotificationPermissionsStatus): Permission => {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'askable' : 'blocked';
};

/** `at` is server time, and an alarm uses the device clock, which may be wrong. */
const createTrigger = (channelId: Channel, at?: number): Notifications.NotificationTriggerInput => {
  if (at === undefined) return { channelId };
  const date = Date.now() + at - serverNow();
  return { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date };
};

const post = ({ id, title, body, channel, route, at }: Notice & { at?: number }) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { channel, route, at } },
    trigger: createTrigger(channel, at),
  });

const open = (response: Notifications.NotificationResponse | null) => {
  const route = response && dataOf(response.notification)?.route;
  if (!route) return;
  Notifications.clearLastNotificationResponse();
  openPlace(route);
};

export const tray: Tray = {
  worksWhenClosed: true,

  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  askPermission: async () => {
    await makeChannels();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  show: (notice) =>
    inTurn(async () => {
      if ((await tray.permission()) === 'granted') {
        await makeChannels();
        await post(notice);
      } else if (isInForeground()) {
        toastNotice(notice);
      }
    }),

  schedule: (notices) =>
    inTurn(async () => {
      await makeChannels();
      for (const notice of notices) {
        if (notice.at > serverNow()) await post(notice);
      }
      const alarms = await Notifications.getAllScheduledNotificationsAsync();
      for (const { identifier, content } of alarms) {
        if (isCurrentAlarm({ id: identifier, at: content.data?.at }, notices)) continue;
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }),

  withdraw: (isStale) =>
    inTurn(async () => {
      for (const shown of await Notifications.getPresentedNotificationsAsync()) {
        const id = shown.request.identifier;
        const channel = dataOf(shown)?.channel;
        if (channel && isStale({ id, channel })) await Notifications.dismissNotificationAsync(id);
      }
    }),

  followTaps: () => {
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
