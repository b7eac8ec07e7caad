import { DAY_MS, HOUR_MS, MINUTE_MS, TEST_DAYS } from '@turnabout/shared';
import { noticesOf } from '../api/partnerships/helpers';
import { approve, sendEvidence } from '../support/evidence';
import { activeSwap, toNextDay } from '../support/swaps';
import { button, expect, test } from './support';

async function swapOnFreshDay(server) {
  await toNextDay(server);
  const recipient = await server.developer({ displayName: 'Imani Okoro' });
  const { id, requester, requesterApp } = await activeSwap(server, { recipient });
  return { id, me: requester, partner: recipient, myApp: requesterApp };
}

test('Missed day lowers reliability', async ({ server, open }) => {
  const { id, me, partner } = await swapOnFreshDay(server);
  await approve(me, await sendEvidence(partner, id));
  await toNextDay(server);
  const phone = await open({ as: me, path: `/partnerships/${id}` });
  await expect(button(phone, 'Reliability: 100% · 1 of 1 days')).toBeVisible();

  phone.allowConsole(/401/);
  await toNextDay(server);
  await expect(
    phone.getByRole('group', { name: 'Your partner’s days' }).getByLabel('Day 2, missed'),
  ).toBeVisible();
  await button(phone, 'Reliability: 50% · 1 of 2 days').click();
  await expect(phone.getByText('1 of 2 due days approved')).toBeVisible();
});

test('Completion', async ({ server, open }) => {
  const { me } = await swapOnFreshDay(server);
  await toNextDay(server, TEST_DAYS);
  const phone = await open({ as: me, path: '/tests' });

  await expect(button(phone, 'Completed and ended (1)')).toBeVisible();
  await expect(phone.getByTestId('swap')).toContainText('Completed');
  await phone.getByTestId('swap').click();
  await expect(phone.getByText(/Stay opted in/)).toBeVisible();
  await button(phone, /^Reliability/).click();
  await expect(phone.getByRole('dialog')).toContainText(/Completed tests\s*1/);
  expect((await me.get('/me')).body.completedCount).toBe(1);
});

test('a quiet partner is flagged, nudged once a day, and then offered a replacement', async ({
  server,
  open,
}) => {
  const { me, partner, myApp } = await swapOnFreshDay(server);
  await toNextDay(server);
  const phone = await open({ as: me, path: '/tests' });
  await phone.getByText('Gone quiet: missed the previous day').click();
  await button(phone, 'Nudge').click();
  await expect(phone.getByText(/You nudged them today/)).toBeVisible();
  await expect(button(phone, /Nudge|Find a replacement/)).toHaveCount(0);
  expect(await noticesOf(partner)).toContain('nudge');

  phone.allowConsole(/401/);
  await toNextDay(server);
  await expect(button(phone, 'Nudge')).toBeVisible();
  await button(phone, 'Find a replacement').click();
  await phone.waitForURL(`**/apps/${myApp.id}/testers`);
});

test.for([
  ['Etc/GMT+8', '4:00 pm'],
  ['Asia/Kolkata', '5:30 am'],
  ['Pacific/Tongatapu', '1:00 pm'],
])(
  'in %s the day turns at %s, which is explained once',
  async ([timeZone, turnsAt], { server, open }) => {
    const { id, me } = await swapOnFreshDay(server);
    await sendEvidence(me, id);
    await server.advance(22 * HOUR_MS + 50 * MINUTE_MS);
    const phone = await open({ as: me, path: '/tests', timeZone });
    const [today, card] = [phone.getByTestId('today'), phone.getByTestId('swap')];
    await expect(today).toContainText(`The next day starts at ${turnsAt}`);
    await expect(card).toContainText('Day 1 of 14');
    await expect(phone.getByText(`Days turn at ${turnsAt}`)).toBeVisible();
    await button(phone, 'Got it').click();

    await server.advance(10 * MINUTE_MS);
    await expect(today).toContainText(`The day ends at ${turnsAt}, in 23 h`);
    await expect(card).toContainText(/Day 2 of 14\s*Due today/);

    await phone.reload();
    await expect(button(phone, 'Test 1 app')).toBeVisible();
    await expect(phone.getByText(/Days turn at/)).toHaveCount(0);
  },
);

test('days turn, up to completion, on an open phone with no connection', async ({
  server,
  open,
}) => {
  const { id, me } = await swapOnFreshDay(server);
  await sendEvidence(me, id);
  const phone = await open({ as: me, path: '/tests' });
  await phone.clock.install();
  await phone.reload();
  await expect(phone.getByTestId('today')).toContainText('All done');
  await expect(phone.getByText(/Days turn at/)).toHaveCount(0);

  await phone.fastForwardOffline(23 * HOUR_MS + MINUTE_MS);
  await expect(button(phone, 'Test 1 app')).toBeVisible();
  await phone.getByTestId('swap').click();
  await expect(phone.getByRole('heading', { name: 'Day 2 of 14' })).toBeVisible();
  await expect(phone.getByText('Gone quiet')).toHaveCount(0);

  await button(phone, 'Back').click();
  await phone.clock.fastForward((TEST_DAYS - 1) * DAY_MS);
  await expect(phone.getByTestId('swap')).toContainText('Completed');
});
