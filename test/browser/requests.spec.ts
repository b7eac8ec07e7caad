import { HOUR_MS } from '@turnabout/shared';
import { listByNewcomer } from '../api/discover/support';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../support/swaps';
import { button, expect, openTab, tab, test, type Phone } from './support';

const card = (phone: Phone, hasText: string) => phone.getByTestId('request').filter({ hasText });

const between = (from, to) => ({
  requester: from.owner,
  requesterApp: from,
  recipient: to.owner,
  recipientApp: to,
});

async function twoApps(server) {
  await toNextDay(server);
  return [
    await listByNewcomer(server, {
      name: 'Fernlog',
      displayName: 'Noor Rahman',
      needs: { minAndroid: 12 },
    }),
    await listByNewcomer(server, { name: 'Tide Clock', displayName: 'Imani Okoro' }),
  ];
}

test('Send and accept a request', async ({ server, open }) => {
  const [fernlog, tideClock] = await twoApps(server);
  const noor = await open({ as: fernlog.owner });
  const imani = await open({ as: tideClock.owner, path: '/requests', timeZone: 'Asia/Kolkata' });
  await expect(imani.getByText('No incoming requests')).toBeVisible();

  await noor.getByText('Tide Clock').click();
  await button(noor, 'Request partnership').click();
  await expect(noor.getByRole('radio', { name: 'Fernlog' })).toBeChecked();
  await noor.getByLabel('Note (optional)').fill('I test every morning.');
  await button(noor, 'Send request').click();

  await expect(tab(imani, 'Requests')).toContainText('1');
  await expect(card(imani, 'Fernlog')).toContainText(
    /Noor Rahman.*New.*Android 12\+.*I test every morning\..*Tide Clock.*Expires in [67]\sdays/,
  );
  await expect(imani.getByText(/Accept now and day 1 ends at 5:30\sam, in 2[23]\sh/)).toBeVisible();
  await button(imani, 'Accept Fernlog').click();

  await expect(noor.getByText('You are already partners.')).toBeVisible();
  await button(noor, 'Back').click();
  for (const phone of [noor, imani]) {
    await openTab(phone, 'My Tests');
    await expect(phone.getByText('Day 1 of 14')).toBeVisible();
  }
});

test('Block duplicates', async ({ server, open }) => {
  const [fernlog, tideClock] = await twoApps(server);
  await pendingRequest(server, between(fernlog, tideClock));
  const phone = await open({ as: fernlog.owner });

  await phone.getByTestId('listing').filter({ hasText: 'Requested' }).click();
  await expect(button(phone, 'Request partnership')).toBeDisabled();
  await expect(phone.getByText('You offered Fernlog. Waiting for their answer.')).toBeVisible();
  await expect(button(phone, 'Offer another app')).toBeHidden();

  await listApp(fernlog.owner, { name: 'Mossbook' });
  await button(phone, 'Offer another app').click();
  await expect(phone.getByRole('radio', { name: 'Fernlog' })).toBeDisabled();
  await expect(phone.getByRole('radio', { name: 'Mossbook' })).toBeChecked();
});

test('moves made offline wait, survive a restart and replay in order', async ({ server, open }) => {
  const [mine] = await twoApps(server);
  const other = (name: string) => listByNewcomer(server, { name });
  await pendingRequest(server, between(await other('Hexfall'), mine));
  await pendingRequest(server, between(await other('Metronome'), mine));
  await pendingRequest(server, between(mine, await other('Ledger')));
  const withdrawn = await pendingRequest(server, between(await other('Stride'), mine));
  const phone = await open({ as: mine.owner });
  phone.allowConsole(/status of 409/);

  await expect(button(phone, 'Accept Stride')).toBeVisible();
  await button(phone, 'Request Tide Clock').click();
  await expect(button(phone, 'Send request')).toBeEnabled();
  await phone.setOffline(true);
  await button(phone, 'Send request').click();
  await expect(phone.getByText('Offline.')).toBeVisible();
  await expect(phone.getByTestId('listing').filter({ hasText: 'Tide Clock' })).toContainText(
    'Waiting',
  );
  await openTab(phone, 'Requests');
  for (const name of ['Accept Stride', 'Decline Metronome', 'Accept Hexfall']) {
    await button(phone, name).click();
  }
  await openTab(phone, 'Outgoing');
  await button(phone, 'Cancel request to Ledger').click();
  await expect(card(phone, 'Ledger')).toContainText('Cancelled · waiting to send');

  await phone.reload();
  await expect(card(phone, 'Tide Clock')).toContainText('Waiting to send');
  await openTab(phone, 'Incoming');
  await expect(card(phone, 'Hexfall')).toContainText('Accepted · waiting to send');
  await expect(card(phone, 'Metronome')).toContainText('Declined · waiting to send');

  await withdrawn.requester.post(`/partnerships/${withdrawn.id}/cancel`);
  const played: string[] = [];
  phone.on('response', (reply) => {
    if (reply.request().method() === 'POST' && reply.url().includes('/partnerships')) {
      played.push(`${reply.url().split('/').at(-1)} ${reply.status()}`);
    }
  });
  await phone.setOffline(false);
  await expect
    .poll(() => played)
    .toEqual(['partnerships 201', 'accept 409', 'decline 200', 'accept 200', 'cancel 200']);

  await phone.reload();
  await expect(phone.getByText('Couldn’t accept the request from Stride')).toBeVisible();
  await expect(phone.getByText('This request was cancelled.')).toBeVisible();
  await expect(phone.getByTestId('past-request')).toContainText([
    /Hexfall.*Accepted/,
    /Metronome.*Declined/,
    /Stride.*Cancelled/,
  ]);
  await button(phone, 'OK').click();
  await expect(phone.getByText('This request was cancelled.')).toBeHidden();
});

test('an answered request keeps its place, so a second tap cannot hit the next one', async ({
  server,
  open,
}) => {
  const [fernlog, tideClock] = await twoApps(server);
  await pendingRequest(server, between(await listByNewcomer(server, { name: 'Hexfall' }), fernlog));
  await pendingRequest(server, between(tideClock, fernlog));
  const phone = await open({ as: fernlog.owner, path: '/requests' });

  await button(phone, 'Accept Tide Clock').click();
  await expect(phone.getByTestId('request')).toHaveText([/Tide Clock.*Accepted.*Open/, /Hexfall/]);
  await openTab(phone, 'Discover');
  await openTab(phone, 'Requests');
  await expect(phone.getByTestId('request')).toHaveText([/Hexfall/]);
  await expect(phone.getByTestId('past-request')).toHaveText([/Tide Clock/]);
});

test('accepting late in the day warns that day 1 is short', async ({ server, open }) => {
  const [fernlog, tideClock] = await twoApps(server);
  await pendingRequest(server, between(tideClock, fernlog));
  await server.advance(19.5 * HOUR_MS);
  const phone = await open({ as: fernlog.owner, path: '/requests' });

  await expect(phone.getByText('Day 1 would be short')).toBeVisible();
  await expect(phone.getByText('Remind me when the next day starts')).toBeVisible();
  await expect(card(phone, 'Tide Clock')).toContainText('Day 1 would end in 3 h');
});

test('the short-day warning is removed once the last request is accepted', async ({
  server,
  open,
}) => {
  const [fernlog, tideClock] = await twoApps(server);
  await pendingRequest(server, between(tideClock, fernlog));
  await server.advance(19.5 * HOUR_MS);
  const phone = await open({ as: fernlog.owner, path: '/requests' });

  await button(phone, 'Accept Tide Clock').click();

  await expect(button(phone, 'Open: Tide Clock')).toBeVisible();
  await expect(phone.getByText('Day 1 would be short')).toBeHidden();
});

test('an app with 14 partners is offered an end to its search', async ({ server, open }) => {
  const [mine, tideClock] = await twoApps(server);
  const asMe = { requester: mine.owner, requesterApp: mine };
  await Promise.all(Array.from({ length: 13 }, () => activeSwap(server, asMe)));
  await pendingRequest(server, between(tideClock, mine));
  const spare = await pendingRequest(server, asMe);
  const phone = await open({ as: mine.owner, path: '/requests' });

  await expect(card(phone, 'Tide Clock')).toBeVisible();
  await expect(button(phone, 'Stop looking')).toBeHidden();
  await button(phone, 'Accept Tide Clock').click();
  await button(phone, 'Stop looking').click();
  await button(phone, 'Cancel and unlist').click();

  const statusOf = async (path: string) => (await mine.owner.get(path)).body.status;
  await expect.poll(() => statusOf(`/partnerships/${spare.id}`)).toBe('cancelled');
  expect(await statusOf(`/apps/${mine.id}`)).toBe('unlisted');
  await expect(button(phone, 'Stop looking')).toBeHidden();
});
