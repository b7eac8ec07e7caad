import { schema } from '@turnabout/api';
import { FakeStore } from '@turnabout/dev';
import { DAY_MS } from '@turnabout/shared';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { serverForFile, serverForTest } from '../../support/server';
import { listApp } from '../../support/swaps';

const store = new FakeStore('a secret for these tests');
const server = await serverForFile({
  settings: { LOG_LEVEL: 'silent' },
  adapters: { billing: store },
});

async function owner(on = server) {
  const developer = await on.developer();
  const { id: appId } = await listApp(developer);
  return {
    ...developer,
    appId,
    receipt: async (outcome = 'paid') =>
      (await developer.post('/dev/receipts', { appId, outcome })).body.receipt,
    claim: (receipt: unknown) => developer.post('/boosts', { appId, receipt }),
    boostUntil: async () => (await developer.get('/me/apps')).body.items[0].boostUntil,
    purchases: () =>
      on.db.select().from(schema.boostPurchases).where(eq(schema.boostPurchases.appId, appId)),
  };
}

const daysBetween = (from, to) => (new Date(to).getTime() - new Date(from).getTime()) / DAY_MS;

test('Boost', async () => {
  const [ada, ben, viewer] = [await owner(), await owner(), await server.developer()];
  const first = async () => (await viewer.get('/apps')).body.items[0];

  await ada.claim(await ada.receipt('declined'));
  expect(await ada.boostUntil()).toBeNull();
  expect((await first()).id).toBe(ben.appId);

  await ada.claim(await ada.receipt());
  expect(daysBetween(server.clock.now(), await ada.boostUntil())).toBeCloseTo(7, 1);
  expect(await first()).toMatchObject({ id: ada.appId, boosted: true });
});

describe('buying a Boost', () => {
  test('a paid receipt gives 7 days and is recorded', async () => {
    const ada = await owner();
    const { status, body } = await ada.claim(await ada.receipt());

    const [purchase] = await ada.purchases();
    expect(status).toBe(200);
    expect(purchase).toMatchObject({
      userId: ada.id,
      status: 'paid',
      days: 7,
      amountMinor: 299,
      currency: 'USD',
    });
    expect(daysBetween(purchase.createdAt, body.boostUntil)).toBe(7);
    expect(await ada.boostUntil()).toBe(body.boostUntil);
  });

  test('buying again adds to the end, and an old receipt still returns its own expiry', async () => {
    const ada = await owner();
    const receipt = await ada.receipt();
    const first = (await ada.claim(receipt)).body;
    await server.advance(2 * DAY_MS);
    const second = (await ada.claim(await ada.receipt())).body;

    expect(daysBetween(first.boostUntil, second.boostUntil)).toBe(7);
    expect((await ada.claim(receipt)).body).toEqual(first);
    expect(await ada.boostUntil()).toBe(second.boostUntil);
  });

  test('after a Boost has run out, the next one starts now', async () => {
    const ada = await owner();
    await ada.claim(await ada.receipt());
    await server.advance(30 * DAY_MS);
    const { body } = await ada.claim(await ada.receipt());
    expect(daysBetween(server.clock.now(), body.boostUntil)).toBeCloseTo(7, 1);
  });

  test('receipts sent many times at once are each credited once', async () => {
    const ada = await owner();
    const receipts = await Promise.all([ada.receipt(), ada.receipt(), ada.receipt()]);
    const replies = await Promise.all([...receipts, ...receipts, ...receipts].map(ada.claim));

    expect(replies.map(({ status }) => status)).toEqual(Array(9).fill(200));
    expect(new Set(replies.map(({ body }) => body.boostUntil)).size).toBe(3);
    expect(await ada.purchases()).toHaveLength(3);
    expect(daysBetween(server.clock.now(), await ada.boostUntil())).toBeCloseTo(21, 1);
  });

  test('a credited receipt still answers after its app is deleted', async () => {
    const ada = await owner();
    const receipt = await ada.receipt();
    const { body } = await ada.claim(receipt);
    await ada.delete(`/apps/${ada.appId}`);
    expect((await ada.claim(receipt)).body).toEqual(body);
  });

  test('an app that was unlisted while its owner paid still gets its days', async () => {
    const ada = await owner();
    const receipt = await ada.receipt();
    await ada.patch(`/apps/${ada.appId}`, { status: 'unlisted' });
    expect((await ada.claim(receipt)).status).toBe(200);
  });
});

describe('what credits nothing', () => {
  test('a declined payment', async () => {
    const ada = await owner();
    const reply = await ada.claim(await ada.receipt('declined'));
    expect(reply).toMatchObject({ status: 409, body: { code: 'payment_declined' } });
    expect(await ada.boostUntil()).toBeNull();
    expect(await ada.purchases()).toEqual([]);
  });

  test('anything that is not the store’s own receipt', async () => {
    const ada = await owner();
    const altered = (await ada.receipt('declined')).replace('declined', 'paid');
    const longer = `${await ada.receipt()}.more`;
    for (const receipt of [altered, longer, 'paid', '', '\0', 'x'.repeat(20_000), 7, null, {}]) {
      const { status, body } = await ada.claim(receipt);
      expect([status, Object.keys(body.fields)]).toEqual([400, ['receipt']]);
    }
    expect(await ada.boostUntil()).toBeNull();
  });

  test('a receipt for another buyer or another app, which stays good for its own', async () => {
    const [ada, ben] = await Promise.all([owner(), owner()]);
    const receipt = await ada.receipt();
    const other = await listApp(ada);

    for (const reply of [
      await ben.claim(receipt),
      await ben.post('/boosts', { appId: ada.appId, receipt }),
      await ada.post('/boosts', { appId: other.id, receipt }),
    ]) {
      expect(reply).toMatchObject({ status: 409, body: { code: 'wrong_receipt' } });
    }
    expect((await ada.claim(receipt)).status).toBe(200);
  });

  test('paying for someone else’s app', async () => {
    const [ada, ben] = await Promise.all([owner(), owner()]);
    const receipt = store.issue(ben.id, ada.appId, 'paid');
    expect((await ben.post('/boosts', { appId: ada.appId, receipt })).status).toBe(404);
    expect(await ada.boostUntil()).toBeNull();
  });

  test('any receipt, on a server with no billing adapter', async () => {
    const closed = await serverForTest({ adapters: { billing: null } });
    const ada = await owner(closed);
    const reply = await ada.claim(store.issue(ada.id, ada.appId, 'paid'));

    expect(reply).toMatchObject({ status: 409, body: { code: 'not_on_sale' } });
    expect((await closed.anyone.get('/meta')).body.boostsOnSale).toBe(false);
    expect((await server.anyone.get('/meta')).body.boostsOnSale).toBe(true);
  });
});

describe('when the store is in trouble', () => {
  test.each(['check', 'consume'])('a failed %s can be tried again, for one Boost', async (call) => {
    const ada = await owner();
    const receipt = await ada.receipt();
    vi.spyOn(store, call).mockRejectedValueOnce(new Error('Timed out'));

    expect((await ada.claim(receipt)).status).toBe(503);
    expect((await ada.claim(receipt)).status).toBe(200);
    expect(await ada.purchases()).toHaveLength(1);
  });

  test('a pending payment gives nothing until it is confirmed', async () => {
    const ada = await owner();
    const receipt = await ada.receipt();
    const payment = await store.check(receipt);
    vi.spyOn(store, 'check').mockResolvedValueOnce({ ...payment, status: 'pending' });

    expect((await ada.claim(receipt)).status).toBe(503);
    expect(await ada.boostUntil()).toBeNull();
    expect((await ada.claim(receipt)).status).toBe(200);
  });
});

test('test receipts need a token, a known outcome and a direct call', async () => {
  const ada = await owner();
  const order = { appId: ada.appId, outcome: 'paid' };
  const statusOf = async (...call) => (await ada.post('/dev/receipts', ...call)).status;

  expect((await server.anyone.post('/dev/receipts', order)).status).toBe(401);
  expect(await statusOf({ ...order, outcome: 'free' })).toBe(400);
  expect(await statusOf(order, { 'x-forwarded-for': '203.0.113.7' })).toBe(404);
  expect(await statusOf(order, { origin: 'https://elsewhere.example' })).toBe(404);
});
