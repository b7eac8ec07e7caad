import { screen, waitFor } from '@testing-library/react-native';
import {
  createDeveloper,
  currentRoute,
  findHeading,
  listApp,
  network,
  press,
  renderApp,
  restartApp,
  sendRequest,
  startSwap,
  storedKeys,
} from '../support';

const swapWith = async (me, name: string) => {
  const partner = await createDeveloper(name);
  return { ...(await startSwap(me, partner)), them: partner.api };
};

const sharePlayEmail = async ({ id, them }, playEmail: string) => {
  await them.updateMe({ body: { playEmail } });
  await them.sharePlayEmail({ params: { id } });
};

it('leads someone with no tests to the request that is waiting for them', async () => {
  const me = await createDeveloper();
  await sendRequest(await createDeveloper('Imani Okoro'), me);
  renderApp('/tests', { as: me });

  await screen.findByText('No tests yet');
  await press('Answer 1 request');
  await waitFor(() => expect(currentRoute()).toBe('/requests?tab=incoming'));
});

it('links someone with no tests to their outgoing requests', async () => {
  const me = await createDeveloper();
  await sendRequest(me, await createDeveloper('Imani Okoro'));
  renderApp('/tests', { as: me });

  await press('See 1 sent request');

  await waitFor(() => expect(currentRoute()).toBe('/requests?tab=outgoing'));
});

it('counts today’s work on the card and the tab, and tests the most urgent app first', async () => {
  const me = await createDeveloper();
  const calm = await swapWith(me, 'Imani Okoro');
  const waiting = await swapWith(me, 'Tomás Vidal');
  await sharePlayEmail(waiting, 'tomas@gmail.com');
  renderApp('/tests', { as: me });

  await findHeading('3 things today');
  expect(screen.getByRole('tab', { name: /My Tests.*3/ })).toBeOnTheScreen();
  await press('Test 2 apps');
  await waitFor(() =>
    expect(decodeURIComponent(currentRoute())).toBe(`/submit?ids=${waiting.id},${calm.id}`),
  );
});

it('folds a swap away when the partner leaves, and says who left and why', async () => {
  const me = await createDeveloper();
  await swapWith(me, 'Imani Okoro');
  const { id, them } = await swapWith(me, 'Tomás Vidal');
  renderApp('/tests', { as: me });
  await findHeading('2 things today');

  await them.leavePartnership({ params: { id }, body: { reason: 'My phone broke.' } });
  await findHeading('1 thing today');
  expect(screen.queryByText(/Tomás Vidal left on/)).toBeNull();
  await press('Completed and ended (1)');
  await screen.findByText('Tomás Vidal left on day 1');
  expect(screen.getByText('“My phone broke.”')).toBeOnTheScreen();
});

it('opens a partnership for the first time with no connection', async () => {
  const me = await createDeveloper();
  await swapWith(me, 'Imani Okoro');
  renderApp('/tests', { as: me });
  await findHeading('1 thing today');
  await waitFor(() => expect(storedKeys().join()).toContain('active'));

  network.goOffline();
  await restartApp('/tests');
  await press(/Tide Clock/, 'link');
  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'Day 1 of 14' })).toBeOnTheScreen(),
  );
});

it('does not mark a tester as added who arrived after the sheet was opened', async () => {
  const me = await createDeveloper();
  const early = await swapWith(me, 'Imani Okoro');
  const tomas = await createDeveloper('Tomás Vidal');
  const { id } = await tomas.api.sendRequest({
    body: { requesterAppId: (await listApp(tomas)).id, recipientAppId: early.myApp.id },
  });
  await me.api.acceptRequest({ params: { id } });
  await sharePlayEmail(early, 'imani@gmail.com');
  renderApp('/tests', { as: me });

  await press('Add 1 tester');
  await sharePlayEmail({ id, them: tomas.api }, 'tomas@gmail.com');
  await screen.findByRole('checkbox', { name: /Tomás Vidal/, checked: false });
  await press('Mark 1 as added');

  await screen.findByText('Admitted, but hasn’t opted in yet');
  expect((await me.api.getPartnership({ params: { id } })).partnerProgress.admittedAt).toBeNull();
});
