import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { queryClient } from '@/offline';
import { createDeveloper, network, renderApp } from '../support';

/** TanStack Query notifies its observers from a timer. */
const NOTIFY_DELAY_MS = 50;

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

  network.pauseRequests();
  await act(async () => {
    void queryClient.invalidateQueries();
    await sleep(NOTIFY_DELAY_MS);
  });

  expect(screen.getByText(message)).toBeOnTheScreen();
});
