import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { joinChat } from '../../support/chat';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, pendingRequest, toNextDay } from '../../support/swaps';

const server = await serverForFile();

const block = (who, whom) => who.put(`/me/blocks/${whom.id}`);
const unblock = (who, whom) => who.delete(`/me/blocks/${whom.id}`);
const read = async (who, path) => (await who.get(path)).body;
const ask = (from, to) =>
  from.post('/partnerships', { requesterAppId: from.app.id, recipientAppId: to.app.id });

async function owner() {
  const developer = await server.developer();
  return { ...developer, app: await listApp(developer) };
}

/** Everywhere that one person could come across another's app. */
async function placesShowing(viewer, { app }) {
  const paths = [
    '/apps',
    '/apps?sort=reliable',
    `/apps?q=${app.packageName}`,
    `/apps/${app.id}`,
    `/apps/${viewer.app.id}/suggestions`,
  ];
  const replies = await Promise.all(paths.map((path) => read(viewer, path)));
  return paths.filter((_, index) => JSON.stringify(replies[index]).includes(app.id));
}

it('hides two people from each other, and from nobody else, until it is lifted', async () => {
  const [ada, bo, cy] = [await owner(), await owner(), await owner()];
  expect((await block(ada, bo)).status).toBe(204);

  expect(await placesShowing(ada, bo)).toEqual([]);
  expect(await placesShowing(bo, ada)).toEqual([]);
  expect(await placesShowing(cy, bo)).toHaveLength(5);
  expect([(await ask(ada, bo)).status, (await ask(bo, ada)).status]).toEqual([404, 404]);

  await unblock(ada, bo);
  expect(await placesShowing(bo, ada)).toHaveLength(5);
  expect((await ask(bo, ada)).status).toBe(201);
});

it('cancels requests in both directions and ends swaps, between those two only', async () => {
  const swap = await activeSwap(server);
  const { requester: ada, recipient: bo } = swap;
  const others = [
    await pendingRequest(server, { requester: ada, recipient: bo }),
    await pendingRequest(server, { requester: bo, recipient: ada }),
    await activeSwap(server, { requester: bo }),
  ];
  await block(ada, bo);

  const seen = await Promise.all(
    [swap, ...others].map(({ id }) => read(bo, `/partnerships/${id}`)),
  );
  expect(seen.map(({ status }) => status)).toEqual(['ended', 'cancelled', 'cancelled', 'active']);
});

it('looks to the blocked person just as if their partner had left and deleted the app', async () => {
  const asSeenAfter = async (action) => {
    const swap = await activeSwap(server, {
      requester: await server.developer({ displayName: 'Ada' }),
    });
    await action(swap);
    const { id, recipient, requesterApp, recipientApp } = swap;
    const { status, closeCause, endReason, partner } = await read(recipient, `/partnerships/${id}`);
    return {
      swap: { status, closeCause, endReason, partner: { ...partner, id: undefined } },
      told: (await read(recipient, '/notifications')).items.map(({ type }) => type),
      blocks: await read(recipient, '/me/blocks'),
      app: await read(recipient, `/apps/${requesterApp.id}`),
      request: (await ask({ ...recipient, app: recipientApp }, { app: requesterApp })).body,
    };
  };

  const afterBlock = await asSeenAfter(({ requester, recipient }) => block(requester, recipient));
  const afterLeaving = await asSeenAfter(async ({ id, requester, requesterApp }) => {
    await requester.post(`/partnerships/${id}/leave`);
    await requester.delete(`/apps/${requesterApp.id}`);
  });
  expect(afterBlock).toEqual(afterLeaving);
});

it('makes the chat of a completed swap read-only for both, without naming the block', async () => {
  const { id, requester, recipient } = await activeSwap(server);
  await toNextDay(server, 14);
  const [ada, bo] = [await joinChat(requester, id), await joinChat(recipient, id)];
  await block(ada, bo);

  await bo.socket.next('changed', ({ topics }) => topics.includes('chat'));
  expect(await ada.failToSay('Hello')).toMatchObject({ code: 'read_only' });
  const refusal = await bo.failToSay('Hello');
  expect(refusal.code).toBe('read_only');
  expect(JSON.stringify([refusal, await bo.conversation()])).not.toMatch(/block/i);

  await unblock(ada, bo);
  expect(await bo.say('Hello')).toMatchObject({ seq: 1 });
});

it('lists whom I blocked, the latest first, and a repeat changes nothing', async () => {
  const [ada, bo, cy] = [await owner(), await owner(), await owner()];
  await block(ada, bo);
  await server.clock.advance(1000);
  await block(ada, cy);
  await server.clock.advance(1000);
  expect((await block(ada, bo)).status).toBe(204);

  expect((await read(ada, '/me/blocks')).items).toEqual(
    [cy, bo].map(({ id, displayName }) => ({ id, displayName, blockedAt: expect.any(String) })),
  );
});

it('cannot be lifted by the blocked person', async () => {
  const [ada, bo] = [await owner(), await owner()];
  await block(ada, bo);
  await block(bo, ada);
  expect((await unblock(bo, ada)).status).toBe(204);
  expect(await placesShowing(bo, ada)).toEqual([]);
});

it('refuses to block oneself or nobody', async () => {
  const ada = await server.developer();
  expect((await block(ada, ada)).status).toBe(409);
  expect((await block(ada, { id: randomUUID() })).status).toBe(404);
});

it('leaves nothing open when it races a request and an accept', async () => {
  for (let round = 0; round < 5; round += 1) {
    const [ada, bo] = [await owner(), await owner()];
    const { id } = await pendingRequest(server, { requester: ada, recipient: bo });
    const replies = await Promise.all([
      ask(bo, ada),
      block(ada, bo),
      bo.post(`/partnerships/${id}/accept`),
    ]);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect((await read(bo, '/partnerships?status=pending,active')).items).toEqual([]);
    expect((await read(bo, '/me')).activeCount).toBe(0);
  }
});
