import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '@turnabout/shared';
import { billing } from '@/adapters/billing';
import { signOut } from '@/auth';
import { serverNow } from '@/time';
import {
  callServer,
  codesSentTo,
  createDeveloper,
  listApp,
  network,
  press,
  renderApp,
  restartApp,
} from '../support';

const BUY = 'Boost for $2.99';

const openBoost = async (status = 'listed') => {
  const me = await createDeveloper();
  const { id } = await listApp(me);
  await me.api.updateApp({ params: { id }, body: { status } });
  renderApp(`/apps/${id}/boost`, { as: me });
  const daysLeft = async () =>
    (await me.api.listMyApps()).items.map(({ boostUntil }) =>
      boostUntil ? Math.round((Date.parse(boostUntil) - serverNow()) / DAY_MS) : 0,
    );
  return { me, id, daysLeft };
};

const pay = async () => {
  await press(BUY);
  await press('Pay');
  await screen.findByText(/^Boosted until/);
};

test('declined, cancelled and unreachable each say so, and change nothing', async () => {
  const { daysLeft } = await openBoost();
  await press(BUY);
  await press('Decline');
  await screen.findByText(/was declined/);
  await press(BUY);
  await press('Cancel');
  await screen.findByText(/You cancelled/);
  await press(BUY);
  network.goOffline();
  await press('Pay');
  await screen.findByText(/The store can’t be reached/);
  expect(await daysLeft()).toEqual([0]);
});

test('a lost reply is made good, for one Boost', async () => {
  const { daysLeft } = await openBoost();
  network.loseNextReply(/POST \/boosts/);
  await pay();
  expect(network.calls.filter((call) => call === 'POST /boosts')).toHaveLength(2);
  expect(await daysLeft()).toEqual([7]);
});

test('a paid receipt outlasts no signal, a restart and signing out', async () => {
  const { me, id } = await openBoost();
  const paid = await callServer('POST', '/dev/receipts', {
    token: me.tokens.accessToken,
    body: { appId: id, outcome: 'paid' },
  });
  jest.spyOn(billing, 'purchase').mockResolvedValueOnce(paid);
  await screen.findByText(BUY);
  network.goOffline();
  await press(BUY);
  await screen.findByText(/Your receipt is kept/);
  expect(screen.queryByText(BUY)).toBeNull();

  await restartApp('/my-apps');
  await screen.findByText('Confirming your Boost');
  await act(() => signOut());
  await screen.findByText('Sign in with email');

  await callServer('POST', '/auth/code', { body: { email: me.email } });
  const [code] = await codesSentTo(me.email);
  const tokens = await callServer('POST', '/auth/signin', { body: { email: me.email, code } });
  network.goOnline();
  await restartApp('/my-apps', { as: { ...me, tokens } });
  await screen.findByText(/^Boosted until/);
});

test('a receipt that the server refuses is shown, and is never taken for a Boost', async () => {
  const { daysLeft } = await openBoost();
  jest.spyOn(billing, 'purchase').mockResolvedValueOnce({ receipt: 'made up' });
  await press(BUY);
  await screen.findByText(/The store does not know this receipt/);
  await press('Dismiss');
  await screen.findByText(BUY);
  expect(await daysLeft()).toEqual([0]);
});

test('an unlisted app is offered listing first', async () => {
  const { daysLeft } = await openBoost('unlisted');
  await press('List it first');
  await pay();
  expect(await daysLeft()).toEqual([7]);
});

test('another app can be chosen', async () => {
  const { me, daysLeft } = await openBoost();
  await listApp(me, { name: 'Seed Calendar' });
  await press('Change');
  await press(/Seed Calendar/, 'radio');
  await pay();
  expect(await daysLeft()).toEqual([0, 7]);
});

test('unlisting or deleting a boosted app warns first', async () => {
  const { me } = await openBoost();
  await pay();
  await press('Done');
  for (const [action, warning] of [
    [/^Unlist/, /The Boost keeps running/],
    ['Delete', /The rest of the Boost is lost/],
  ]) {
    await press('More for Fernlog');
    await press(action);
    await screen.findByText(warning);
    await press('Cancel');
  }
  expect((await me.api.listMyApps()).items).toMatchObject([{ status: 'listed' }]);
});
