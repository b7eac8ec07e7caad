import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS, utcDateOf } from '@turnabout/shared';
import dayjs from 'dayjs';
import { Linking } from 'react-native';
import { signOut } from '@/auth';
import { tray } from '@/notifications';
import { noteServerTime, serverNow, toServerTime } from '@/time/serverClock';
import { openApp, partners, sendEvidence } from '../notifications/steps';
import {
  createDeveloper,
  network,
  press,
  restartApp,
  sendRequest,
  setAppState,
  setDeviceClockOffset,
  shade,
  stored,
} from '../support';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const inAWeek = () => shade.scheduled.get(`daily:${utcDateOf(serverNow() + 7 * DAY_MS)}`);
/** Triggers are in device time, which differs from the test server's. */
const getDailyTime = () =>
  dayjs(toServerTime(inAWeek().trigger.date)).add(1, 'second').format('HH:mm');
const expectDailyAt = (time: string) => waitFor(() => expect(getDailyTime()).toBe(time));

it('sets reminders ahead, leaves them when the app closes, and clears them at sign-out', async () => {
  const { me } = await partners();
  await openApp('/my-apps', me);
  await expectDailyAt('20:00');
  expect(inAWeek().trigger).toMatchObject({ type: 'date', channelId: 'reminders' });

  await screen.unmountAsync();
  await new Promise(setImmediate);
  expect(shade.scheduled.size).toBeGreaterThanOrEqual(13);

  await openApp('/my-apps', me);
  shade.ring(inAWeek().identifier);
  await act(signOut);
  await waitFor(() => expect([shade.scheduled.size, shade.shown.size]).toEqual([0, 0]));
  expect(stored.has(`reminders:${me.id}`)).toBe(false);
});

it('takes down today’s reminder once the evidence is in, and keeps the later ones', async () => {
  const { me, id } = await partners();
  await openApp('/my-apps', me);
  await expectDailyAt('20:00');
  const today = utcDateOf(serverNow());
  await tray.show({
    id: `daily:${today}`,
    channel: 'reminders',
    title: 'Due',
    body: '',
    route: '/tests',
  });

  await sendEvidence(me, id);
  await waitFor(() => expect(shade.titles()).toEqual([]));
  expect([...shade.scheduled.keys()].filter((key) => key.endsWith(today))).toEqual([]);
  await expectDailyAt('20:00');
});

it('moves to the time that is picked, remembers it, and can be switched off', async () => {
  const { me } = await partners();
  await openApp('/settings', me);
  await press(/Reminder time/);
  await press('Remind me at: 8:00 pm');
  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  act(() => onValueChange({}, new Date(2027, 0, 7, 7, 45)));
  await press('Save');
  await expectDailyAt('07:45');

  await restartApp('/settings');
  await screen.findByText('7:45 am');
  await press(/Daily reminder/, 'switch');
  await waitFor(() => expect(shade.scheduled.size).toBe(0));
});

describe('an overdue alarm that Android has not delivered yet', () => {
  let overdueId, previousDayId;

  const waitForReschedule = () =>
    waitFor(() => expect(shade.scheduled.has(previousDayId)).toBe(false));

  beforeEach(async () => {
    const { me } = await partners();
    await openApp('/my-apps', me);
    await expectDailyAt('20:00');
    previousDayId = `daily:${utcDateOf(serverNow() + DAY_MS)}`;
    overdueId = `daily:${utcDateOf(serverNow() + 2 * DAY_MS)}`;
    // Any response would set the app's clock back to the server's.
    network.goOffline();
    setAppState('background');
    setDeviceClockOffset(shade.scheduled.get(overdueId).trigger.date + MINUTE_MS - Date.now());
  });

  it('is kept when the app returns to the foreground', async () => {
    setAppState('active');
    await waitForReschedule();

    expect(shade.scheduled.has(overdueId)).toBe(true);
  });

  it('is kept when the app restarts', async () => {
    await restartApp('/my-apps');
    await waitForReschedule();

    expect(shade.scheduled.has(overdueId)).toBe(true);
  });
});

it('cancels an alarm whose reminder has moved to a time in the past', async () => {
  const reminder = { id: 'one', channel: 'reminders', title: '', body: '', route: '/' };
  await tray.schedule([{ ...reminder, at: serverNow() + HOUR_MS }]);
  expect(shade.scheduled.has('one')).toBe(true);

  await tray.schedule([{ ...reminder, at: serverNow() - HOUR_MS }]);

  expect(shade.scheduled.has('one')).toBe(false);
});

it('rings by the server’s time on a phone whose clock is wrong', async () => {
  const now = Date.now();
  noteServerTime(now + 5 * HOUR_MS, now);
  await tray.schedule([
    { id: 'one', channel: 'reminders', title: '', body: '', route: '/', at: now + 6 * HOUR_MS },
  ]);
  expect((shade.scheduled.get('one').trigger.date - now) / HOUR_MS).toBeCloseTo(1, 1);
});

describe('permission', () => {
  it('is asked for at the first accept, with the channels made, and not again', async () => {
    Object.assign(shade, { permission: 'unasked', answer: 'denied' });
    const [me, bo] = await Promise.all([createDeveloper(), createDeveloper('Bo')]);
    const accept = async ({ id }) => {
      await press('Accept Tide Clock');
      await waitFor(async () =>
        expect((await me.api.getPartnership({ params: { id } })).status).toBe('active'),
      );
    };
    const first = await sendRequest(bo, me);
    await openApp('/requests', me);
    expect(shade.prompts).toBe(0);

    await accept(first);
    expect(shade.prompts).toBe(1);
    expect([...shade.channels.keys()]).toEqual(['requests', 'evidence', 'chat', 'reminders']);

    const second = await sendRequest(bo, me);
    await restartApp('/requests');
    await accept(second);
    expect(shade.prompts).toBe(1);
  });

  it('can be given later from Settings', async () => {
    shade.permission = 'denied';
    await openApp('/settings', await createDeveloper());
    await press('Allow');
    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
    expect(shade.permission).toBe('granted');
  });

  it('leads to the phone’s settings once Android will not ask again', async () => {
    shade.permission = 'blocked';
    await openApp('/settings', await createDeveloper());
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    shade.permission = 'granted';
    setAppState('active');
    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  });
});
