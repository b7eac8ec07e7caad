type Answer = 'granted' | 'denied' | 'blocked';

const tapListeners = new Set<(response: unknown) => void>();
let handler;

const fresh = () => ({
  permission: 'granted' as Answer | 'unasked',
  /** What the user says when the system asks. */
  answer: 'granted' as Answer,
  prompts: 0,
  channels: new Map(),
  scheduled: new Map(),
  shown: new Map(),
  /** The title of everything that has been shown, in order. */
  history: [] as string[],
  lastResponse: null,
});

/** The phone's notification shade and alarms. They outlast a restart of the app. */
export const shade = {
  ...fresh(),
  reset: () => Object.assign(shade, fresh()),
  titles: () => [...shade.shown.values()].map(({ content }) => content.title),
  /** An alarm goes off. */
  ring: (identifier: string) => {
    shade.shown.set(identifier, shade.scheduled.get(identifier));
    shade.scheduled.delete(identifier);
  },
  tap: (title: string) => {
    const request = [...shade.shown.values()].find(({ content }) => content.title === title);
    shade.shown.delete(request.identifier);
    shade.lastResponse = { notification: { request } };
    tapListeners.forEach((listener) => listener(shade.lastResponse));
  },
};

const status = async () => ({
  granted: shade.permission === 'granted',
  canAskAgain: shade.permission !== 'blocked',
});

/** Stands in for expo-notifications, with the conditions that Android 13 puts on it. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (given) => (handler = given),
  setNotificationChannelAsync: async (id, channel) => shade.channels.set(id, channel),
  getPermissionsAsync: status,
  requestPermissionsAsync: () => {
    if (shade.channels.size > 0 && ['unasked', 'denied'].includes(shade.permission)) {
      shade.prompts += 1;
      shade.permission = shade.answer;
    }
    return status();
  },
  scheduleNotificationAsync: async (request) => {
    const { identifier, trigger, content } = request;
    if (!shade.channels.has(trigger.channelId)) return;
    if (trigger.type) return void shade.scheduled.set(identifier, request);
    const behaviour = await handler?.handleNotification({ request });
    if (shade.permission !== 'granted' || !behaviour?.shouldShowBanner) return;
    shade.shown.set(identifier, request);
    shade.history.push(content.title);
  },
  getAllScheduledNotificationsAsync: async () => [...shade.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => shade.scheduled.delete(id),
  getPresentedNotificationsAsync: async () =>
    [...shade.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id) => shade.shown.delete(id),
  getLastNotificationResponse: () => shade.lastResponse,
  clearLastNotificationResponse: () => (shade.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
