import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { z } from 'zod';
import { api } from '@/api';
import { signOut, useUnsentCount } from '@/auth';
import { Button, Text } from '@/components/atoms';
import { TabScreen } from '@/navigation';
import { outbox, queryClient, readDraft, saveDraft } from '@/offline';
import { meQuery, useMe } from '@/profile';
import { signedInWork } from '@/shell/signedInWork';
import { socket } from '@/socket';
import { signInAs } from '../auth/steps';
import {
  callServer,
  createDeveloper,
  findHeading,
  keystore,
  network,
  press,
  renderApp,
  restartApp,
  setAppState,
  storedKeys,
} from '../support';

const newBio = {
  name: 'bio',
  payload: z.string(),
  lane: () => 'profile',
  send: (bio: string) => api.updateMe({ body: { bio } }),
};
signedInWork.outboxKinds = [...signedInWork.outboxKinds, newBio];

const draft = { name: 'note', version: 1, schema: z.string() };

const Account = () => (
  <TabScreen
    title={useMe().displayName}
    updatedAt={queryClient.getQueryState(meQuery.queryKey)?.dataUpdatedAt}
  >
    <Text>{useUnsentCount()} unsent</Text>
    <Button label="Sign out" onPress={signOut} />
  </TabScreen>
);
const routes = { '(signed-in)/account': Account };

const socketOpens = () =>
  new Promise((resolve) => {
    const stop = socket.onOpen(() => resolve(stop()));
  });

let noor;

beforeEach(async () => {
  noor = await createDeveloper('Noor Rahman');
  const opened = socketOpens();
  renderApp('/account', { as: noor, routes });
  await Promise.all([findHeading('Noor Rahman'), opened]);
});

it('shows a change from another device as it happens', async () => {
  await noor.api.updateMe({ body: { displayName: 'Noor R.' } });

  await waitFor(() => expect(screen.getByRole('heading', { name: 'Noor R.' })).toBeOnTheScreen());
});

it('starts with no network from what it saw, under the banner, and catches up later', async () => {
  network.goOffline();
  await noor.api.updateMe({ body: { displayName: 'Noor R.' } });

  await restartApp('/account', { routes });
  await findHeading('Noor Rahman');
  await screen.findByText(/^Offline\. Showing what you saw .*at \d+:\d\d [ap]m\.$/);

  network.goOnline();
  await findHeading('Noor R.');
  expect(screen.queryByText(/Offline/)).toBeNull();
});

it('sends what was queued offline, in order, through a restart and a lost reply', async () => {
  network.goOffline();
  await outbox.add(newBio, 'first');
  await outbox.add(newBio, 'last');
  await restartApp('/account', { routes });
  await screen.findByText('2 unsent');

  network.loseNextReply(/PATCH \/me/);
  network.goOnline();

  await screen.findByText('0 unsent');
  expect((await noor.api.getMe()).bio).toBe('last');
});

it('opens a new socket on return to the foreground', async () => {
  const onOpen = jest.fn();
  const stop = socket.onOpen(onOpen);

  setAppState('background');
  setAppState('active');

  await waitFor(() => expect(onOpen).toHaveBeenCalled());
  stop();
});

it('ends the sign-in on the server at sign-out', async () => {
  await press('Sign out');

  await findHeading(/You test mine/);
  await expect(callServer('POST', '/auth/refresh', { body: noor.tokens })).rejects.toThrow('401');
  expect(screen.queryByText(/You were signed out/)).toBeNull();
});

it('leaves nothing of a user behind at sign-out, even offline', async () => {
  const clearImages = jest.spyOn(Image, 'clearDiskCache');
  network.goOffline();
  await outbox.add(newBio, 'unsent');
  await saveDraft(draft, 'new', 'half-typed');
  await screen.findByText('2 unsent');

  await press('Sign out');

  await waitFor(() => expect(clearImages).toHaveBeenCalled());
  const deviceKeys = ['clock-offset', 'local-push-token'];
  await waitFor(() => expect([...storedKeys().sort(), ...keystore.keys()]).toEqual(deviceKeys));
  network.goOnline();
  await signInAs((await createDeveloper('Imani Okoro')).email);
  await waitFor(() => expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen());
});

it('keeps the queue and drafts for the next sign-in when the server ends this one', async () => {
  network.goOffline();
  await outbox.add(newBio, 'kept');
  await saveDraft(draft, 'new', 'half-typed');
  await noor.api.signOut({ body: { everywhere: true } });

  network.goOnline();
  await screen.findByText(/You were signed out/);
  await signInAs(noor.email);

  await findHeading('Discover');
  await waitFor(() => expect(storedKeys('outbox:')).toEqual([]));
  expect((await api.getMe()).bio).toBe('kept');
  expect(readDraft(draft, 'new')).toBe('half-typed');
});
