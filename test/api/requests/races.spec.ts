import { randomUUID } from 'node:crypto';
import {
  MAX_ACTIVE_PARTNERSHIPS,
  MAX_APPS,
  MAX_OUTGOING_REQUESTS,
  REQUEST_LIFETIME_MS,
  TEST_DAYS,
} from '@turnabout/shared';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, pendingRequest, untilNextDay } from '../../support/swaps';
import { idsIn, noticesOf, recordOf, viewOf } from '../partnerships/helpers';

const server = await serverForFile();

const times = (count: number, make) => Promise.all(Array.from({ length: count }, make));
const outcomesOf = (replies) => replies.map(({ status, body }) => body.code ?? status).sort();
const accept = ({ id, recipient }) => recipient.post(`/partnerships/${id}/accept`);
const ask = ({ requester, requesterApp, recipientApp }, clientId?) =>
  requester.post('/partnerships', {
    requesterAppId: requesterApp.id,
    recipientAppId: recipientApp.id,
    clientId,
  });

async function owner(appCount = 1) {
  const developer = await server.developer();
  return { ...developer, apps: await times(appCount, () => listApp(developer)) };
}

const pairsOf = (requester, recipient) =>
  requester.apps.flatMap((requesterApp) =>
    recipient.apps.map((recipientApp) => ({ requester, recipient, requesterApp, recipientApp })),
  );

async function ownerWithSwaps(count: number) {
  const busy = await owner(MAX_APPS);
  const pairs = pairsOf(busy, await owner(MAX_APPS)).slice(0, count);
  await Promise.all(pairs.map((pair) => activeSwap(server, pair)));
  return busy;
}

describe('one open partnership for a pair of apps', () => {
  it('holds when both people ask several times at once', async () => {
    const [ada, ben] = await times(2, () => owner());
    const [[there], [back]] = [pairsOf(ada, ben), pairsOf(ben, ada)];
    const replies = await times(8, (_, index) => ask(index % 2 ? there : back));

    const [id, ...others] = await idsIn(ada, 'pending');
    expect(others).toEqual([]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(7).fill(409)]);
    expect(replies.map(({ body }) => body.existingId ?? body.id)).toEqual(Array(8).fill(id));
  });

  it('gives every racing repeat of a clientId the same request', async () => {
    const [pair] = pairsOf(await owner(), await owner());
    const clientId = randomUUID();
    const replies = await times(6, () => ask(pair, clientId));
    expect(outcomesOf(replies)).toEqual(Array(6).fill(201));
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect(await noticesOf(pair.recipient)).toEqual(['request_received']);
  });

  it('starts a swap once however many accepts race', async () => {
    const swap = await pendingRequest(server);
    expect(outcomesOf(await times(6, () => accept(swap)))).toEqual(Array(6).fill(200));
    expect((await recordOf(swap.requester)).activeCount).toBe(1);
    expect(await noticesOf(swap.requester)).toEqual(['request_accepted']);
  });

  it('lets exactly one of an accept and a cancel win', async () => {
    await times(5, async () => {
      const swap = await pendingRequest(server);
      const replies = await Promise.all([
        accept(swap),
        swap.requester.post(`/partnerships/${swap.id}/cancel`),
      ]);
      expect(outcomesOf(replies)).toEqual([200, 'not_pending']);
      const winner = replies.find(({ status }) => status === 200);
      expect((await viewOf(swap.requester, swap.id)).status).toBe(winner.body.status);
    });
  });
});

describe('the cap on active partnerships', () => {
  it('gives the last two places to two of six racing accepts', async () => {
    const busy = await ownerWithSwaps(MAX_ACTIVE_PARTNERSHIPS - 2);
    const incoming = await times(6, () =>
      pendingRequest(server, { recipient: busy, recipientApp: busy.apps[0] }),
    );
    const replies = await Promise.all(incoming.map(accept));
    expect(outcomesOf(replies)).toEqual([200, 200, ...Array(4).fill('too_many_partnerships')]);
    expect(await idsIn(busy, 'active')).toHaveLength(MAX_ACTIVE_PARTNERSHIPS);
    expect(await idsIn(busy, 'pending')).toHaveLength(4);
  });

  it('binds the requester too, when six people accept at once', async () => {
    const busy = await ownerWithSwaps(MAX_ACTIVE_PARTNERSHIPS - 1);
    const outgoing = await times(6, () =>
      pendingRequest(server, { requester: busy, requesterApp: busy.apps[0] }),
    );
    const replies = await Promise.all(outgoing.map(accept));
    expect(outcomesOf(replies)).toEqual([200, ...Array(5).fill('partner_full')]);
    expect((await recordOf(busy)).activeCount).toBe(MAX_ACTIVE_PARTNERSHIPS);
  });

  it('does not count swaps that have completed while the job is late', async () => {
    const busy = await ownerWithSwaps(MAX_ACTIVE_PARTNERSHIPS);
    await server.clock.advance(untilNextDay(server, TEST_DAYS));
    await activeSwap(server, { requester: busy, requesterApp: busy.apps[0] });
    expect(await recordOf(busy)).toMatchObject({
      activeCount: 1,
      completedCount: MAX_ACTIVE_PARTNERSHIPS,
    });
  });
});

it('the cap on outgoing requests holds in a race, and lifts as they expire with the job late', async () => {
  const [eager, ben, cho] = await times(3, () => owner(MAX_APPS));
  const pairs = [...pairsOf(eager, ben), ...pairsOf(eager, cho)];
  const replies = await Promise.all(pairs.map((pair) => ask(pair)));
  expect(outcomesOf(replies)).toEqual([
    ...Array(MAX_OUTGOING_REQUESTS).fill(201),
    ...Array(pairs.length - MAX_OUTGOING_REQUESTS).fill('too_many_requests'),
  ]);

  await server.clock.advance(REQUEST_LIFETIME_MS);
  const refused = pairs[replies.findIndex(({ status }) => status === 409)];
  expect((await ask(refused)).status).toBe(201);
});

it('a missed day is counted once when the job and twenty leaves settle it at the same time', async () => {
  await server.advance(untilNextDay(server));
  const busy = await ownerWithSwaps(MAX_ACTIVE_PARTNERSHIPS);
  const ids = await idsIn(busy, 'active');
  await server.clock.advance(untilNextDay(server));

  const leave = (id) => busy.post(`/partnerships/${id}/leave`);
  const leaving = ids.map(leave);
  await Promise.all([...leaving, Promise.race(leaving).then(server.runJobs)]);
  expect(await recordOf(busy)).toMatchObject({ dueDays: ids.length, activeCount: 0 });
});
