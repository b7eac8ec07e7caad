import { act, screen, waitFor } from '@testing-library/react-native';
import { hideToast, showToast } from '@/components/molecules';
import {
  createDeveloper,
  currentRoute,
  network,
  press,
  renderApp,
  sendRequest,
  setAppState,
  shade,
} from '../support';
import { openApp, partners, sendEvidence, unseenOf, untilConnected } from './steps';

const expectShown = (...titles: string[]) => waitFor(() => expect(shade.history).toEqual(titles));
const expectRoute = (route: string) => waitFor(() => expect(currentRoute()).toBe(route));

it('saves the gateway’s token on the account', async () => {
  const me = await createDeveloper();
  await openApp('/my-apps', me);
  await waitFor(async () => expect((await me.api.getMe()).pushToken).toMatch(/^local:/));
});

it('shows a partner’s evidence on its channel, and a tap opens the review', async () => {
  const { me, bo, id } = await partners();
  await openApp('/my-apps', me);
  await sendEvidence(bo, id);
  await expectShown('Bo sent day 1 evidence');
  expect([...shade.shown.values()]).toMatchObject([{ trigger: { channelId: 'evidence' } }]);

  act(() => shade.tap('Bo sent day 1 evidence'));
  await expectRoute(`/review?partnershipId=${id}`);
  await waitFor(async () => expect(await unseenOf(me)).toEqual([]));
});

it('opens the right screen when the tap is what starts the app', async () => {
  const { me, id, nudge } = await partners();
  await openApp('/my-apps', me);
  await nudge();
  await expectShown('Bo nudged you');
  await screen.unmountAsync();

  shade.tap('Bo nudged you');
  renderApp('/');
  await expectRoute(`/partnerships/${id}`);
});

it('counts what came before it started, without announcing it', async () => {
  const { me, bo, id, nudge } = await partners();
  await nudge();
  await openApp('/my-apps', me);
  await screen.findByRole('button', { name: 'Activity, 1 new' });
  await sendEvidence(bo, id);
  await screen.findByRole('button', { name: 'Activity, 2 new' });
  await expectShown('Bo sent day 1 evidence');
});

it('makes one notice of all that it missed offline, and repeats none', async () => {
  const { me, bo, id, nudge } = await partners();
  await openApp('/my-apps', me);
  await nudge();
  await expectShown('Bo nudged you');

  network.goOffline();
  await sendEvidence(bo, id);
  await sendRequest(bo, me);
  network.goOnline();
  await expectShown('Bo nudged you', 'Bo wants to swap tests');
  expect([...shade.shown.values()].at(-1).content.body).toBe('And 1 more in Activity.');
  act(() => shade.tap('Bo wants to swap tests'));
  await expectRoute('/activity');
  await waitFor(() => expect(shade.titles()).toEqual([]));
});

it('is silent for the open screen, unless the app is in the background', async () => {
  const { me, bo, id, nudge } = await partners();
  await openApp(`/partnerships/${id}`, me);
  await nudge();
  await waitFor(async () => expect(await unseenOf(me)).toEqual([]));

  setAppState('background');
  await sendEvidence(bo, id);
  await expectShown('Bo sent day 1 evidence');
  expect(await unseenOf(me)).toEqual(['evidence_submitted']);

  setAppState('active');
  await untilConnected();
  await waitFor(async () => expect([await unseenOf(me), shade.titles()]).toEqual([[], []]));
});

it('falls back to a toast where notifications are refused, and lets an Undo finish first', async () => {
  shade.permission = 'blocked';
  const { me, id, nudge } = await partners();
  await openApp('/my-apps', me);
  act(() =>
    showToast({
      message: 'Approved',
      action: { label: 'Undo', onPress: jest.fn() },
      durationMs: 100_000,
    }),
  );
  await nudge();
  await screen.findByRole('button', { name: 'Activity, 1 new' });
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

  act(hideToast);
  await press(/Bo nudged you/, 'link');
  await expectRoute(`/partnerships/${id}`);
});
