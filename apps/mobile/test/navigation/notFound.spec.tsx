import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { queryClient } from '@/offline';
import { showPartnership } from '@/partnerships/queries';
import { createDeveloper, network, renderApp, startSwap } from '../support';

/** TanStack Query notifies its observers from a timer. */
const NOTIFY_DELAY_MS = 50;

const startPendingRefetch = async () => {
  network.pauseRequests();
  await act(async () => {
    void queryClient.invalidateQueries();
    await sleep(NOTIFY_DELAY_MS);
  });
};

it.each([
  ['/apps/:id', 'This app is no longer listed'],
  ['/apps/:id/edit', 'This is not one of your apps'],
  ['/chat/:id', 'There is no chat here'],
  ['/partnerships/:id', 'No such partnership'],
  ['/partnerships/:id/day', 'Partnership not found'],
  ['/partnerships/:id/screenshot', 'Partnership not found'],
])('keeps the not-found message of %s during a refetch', async (route, message) => {
  renderApp(route.replace(':id', randomUUID()), { as: await createDeveloper() });
  await screen.findByText(message);

  await startPendingRefetch();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('keeps the not-found message of a day’s evidence when its partnership is cached', async () => {
  const otherUsersPartnership = await startSwap(await createDeveloper(), await createDeveloper());
  const { id } = otherUsersPartnership;
  renderApp(`/partnerships/${id}/day`, { as: await createDeveloper() });
  await screen.findByText('Partnership not found');
  await act(async () => {
    showPartnership(otherUsersPartnership);
    await sleep(NOTIFY_DELAY_MS);
  });
  await screen.findByText('Partnership not found');

  await startPendingRefetch();

  expect(screen.getByText('Partnership not found')).toBeOnTheScreen();
});
