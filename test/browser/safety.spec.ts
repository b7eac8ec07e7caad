import { schema } from '@turnabout/api';
import { reject, sendEvidence } from '../support/evidence';
import { activeSwap, toNextDay } from '../support/swaps';
import { expect, test } from './support';

test('a listing, a partner, evidence and a rejection can each be reported', async ({
  server,
  open,
}) => {
  await toNextDay(server);
  const { id, requester: me, recipient: partner, recipientApp } = await activeSwap(server);
  const [mine, theirs] = [await sendEvidence(me, id), await sendEvidence(partner, id)];
  await reject(partner, mine);
  const phone = await open({ as: me });

  const places = [
    {
      path: `/apps/${recipientApp.id}`,
      taps: [/^More/, 'Report listing'],
      ground: 'Spam or a scam',
    },
    {
      path: `/partnerships/${id}`,
      taps: [/^More/, 'Report partner'],
      ground: 'Harmful app or link',
    },
    { path: `/chat/${id}`, taps: [/^More/, 'Report partner'], ground: 'Harassment or abuse' },
    { path: '/review', taps: [/^Report/], ground: 'Offensive content' },
    {
      path: `/partnerships/${id}/day?evidenceId=${mine.id}`,
      taps: [/^Report/],
      ground: 'Unfair rejection',
    },
  ];
  for (const { path, taps, ground } of places) {
    await phone.visit(path);
    for (const name of taps) await phone.getByRole('button', { name }).click();
    await phone.getByRole('radio', { name: ground }).click();
    await phone.getByRole('button', { name: 'Send report' }).click();
    await expect(phone.getByText('Report sent. Thank you.')).toBeVisible();
  }

  const { reports } = schema;
  expect(await server.db.select().from(reports).orderBy(reports.createdAt)).toMatchObject([
    { reason: 'Spam or a scam', appId: recipientApp.id, partnershipId: null },
    { reason: 'Harmful app or link', partnershipId: id },
    { reason: 'Harassment or abuse', partnershipId: id },
    { reason: 'Offensive content', evidenceId: theirs.id },
    { reason: 'Unfair rejection', evidenceId: mine.id },
  ]);
});

test('a block from the chat ends the swap, and is lifted in Settings', async ({ server, open }) => {
  const { id, requester: me, recipient: partner, recipientApp } = await activeSwap(server);
  const phone = await open({ as: me, path: `/chat/${id}` });
  const tap = (name: string) => phone.getByRole('button', { name, exact: true }).click();

  await tap('More');
  await tap('Block developer');
  await expect(phone.getByText('This ends 1 active swap')).toBeVisible();
  await tap('Block');
  await expect(phone.getByText('Blocked. You can unblock them in Settings.')).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'Message' })).toBeHidden();
  expect((await partner.get(`/partnerships/${id}`)).body.status).toBe('ended');

  await phone.visit('/settings');
  await tap('Blocked developers');
  await tap(`Unblock ${partner.displayName}`);
  await tap('Unblock');
  await expect(phone.getByText('You haven’t blocked anyone')).toBeVisible();
  expect((await me.get(`/apps/${recipientApp.id}`)).status).toBe(200);
});
