import { randomUUID } from 'node:crypto';
import { schema } from '@turnabout/api';
import { DAY_MS } from '@turnabout/shared';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../support/server';
import { activeSwap, listApp, pendingRequest } from '../../support/swaps';

const server = await serverForFile();

async function owner(fields?: object) {
  const ada = await server.developer();
  const app = await listApp(ada, fields);
  return { ada, app, path: `/apps/${app.id}`, asked: { recipient: ada, recipientApp: app } };
}

const itemsOf = async (developer, path) => (await developer.get(path)).body.items;
const rowOf = async ({ id }) =>
  (await server.db.select().from(schema.apps).where(eq(schema.apps.id, id)))[0];
const linkNotices = async (developer) =>
  (await itemsOf(developer, '/notifications')).filter(({ type }) => type === 'link_changed');

test('nobody but its owner can change or delete an app', async () => {
  const { ada, app, path } = await owner();
  const ben = await server.developer();
  for (const target of [path, `/apps/${randomUUID()}`, '/apps/nonsense']) {
    expect((await ben.patch(target, { name: 'Mine' })).status).toBe(404);
    expect((await ben.delete(target)).status).toBe(404);
  }
  expect(await itemsOf(ada, '/me/apps')).toEqual([app]);
});

test('My Apps counts running swaps and waiting requests', async () => {
  const { ada, app, asked } = await owner();
  const { requester } = await activeSwap(server, asked);
  await activeSwap(server, { ...asked, requester });
  await activeSwap(server, { requester: ada, requesterApp: app });
  await pendingRequest(server, asked);
  await ada.post(`/partnerships/${(await activeSwap(server, asked)).id}/leave`, {});

  expect(await itemsOf(ada, '/me/apps')).toMatchObject([
    { testerCount: 0, activeCount: 3, pendingCount: 1 },
  ]);
});

test('an unlisted app is hidden and gets no requests, but can still be offered', async () => {
  const [{ ada, app, path }, { ada: ben, app: bensApp }] = [await owner(), await owner()];
  await ada.patch(path, { status: 'unlisted' });

  expect((await itemsOf(ben, '/apps')).map(({ id }) => id)).not.toContain(app.id);
  expect((await ben.get(path)).status).toBe(404);
  const request = { requesterAppId: bensApp.id, recipientAppId: app.id };
  expect((await ben.post('/partnerships', request)).status).toBe(404);

  await pendingRequest(server, {
    requester: ada,
    requesterApp: app,
    recipient: ben,
    recipientApp: bensApp,
  });
  expect((await ben.get(path)).status).toBe(200);
});

describe('changing the way in', () => {
  test.each([
    { packageName: 'com.example.renamed' },
    { testLink: 'https://example.com/new' },
    { groupLink: 'https://groups.google.com/g/new' },
  ])('%o tells each active partner once', async (change) => {
    const { ada, app, path, asked } = await owner();
    const { requester } = await activeSwap(server, asked);
    await activeSwap(server, { ...asked, requester });
    const waiting = await pendingRequest(server, asked);

    await ada.patch(path, { name: 'Renamed', testLink: app.testLink });
    expect(await linkNotices(requester)).toEqual([]);
    await Promise.all([ada.patch(path, change), ada.patch(path, change)]);

    expect(await linkNotices(requester)).toMatchObject([{ appId: app.id, actor: { id: ada.id } }]);
    expect(await linkNotices(waiting.requester)).toEqual([]);
  });

  test('a new package name and incoming requests do not wait for each other in a circle', async () => {
    const { ada, path, asked } = await owner();
    const askers = await Promise.all([1, 2, 3, 4].map(() => owner()));
    const results = await Promise.all(
      askers.flatMap(({ ada: requester, app: requesterApp }, index) => [
        pendingRequest(server, { ...asked, requester, requesterApp }).then(() => 200),
        ada
          .patch(path, { packageName: `com.example.renamed${index}` })
          .then(({ status }) => status),
      ]),
    );
    expect(results).toEqual(Array(8).fill(200));
  });
});

describe('deleting an app', () => {
  test('cancels its requests both ways, empties it, and can be repeated', async () => {
    const text = 'marker';
    const { ada, app, path, asked } = await owner({
      name: text,
      description: text,
      instructions: text,
      needs: { languages: text },
      packageName: 'com.example.marker',
      testLink: 'https://example.com/marker',
      groupLink: 'https://groups.google.com/g/marker',
    });
    const requests = [
      await pendingRequest(server, asked),
      await pendingRequest(server, { requester: ada, requesterApp: app }),
    ];

    expect((await ada.delete(path)).status).toBe(200);
    expect((await ada.delete(path)).status).toBe(200);
    for (const { id } of requests) {
      expect((await ada.get(`/partnerships/${id}`)).body.status).toBe('cancelled');
    }
    expect(await itemsOf(ada, '/me/apps')).toEqual([]);
    expect(JSON.stringify(await rowOf(app))).not.toContain(text);
    expect((await ada.patch(path, { status: 'listed' })).status).toBe(404);
    expect((await requests[0].requester.get(path)).status).toBe(404);
  });

  test('is refused during a partnership, and allowed once its days have passed', async () => {
    const { ada, path, asked } = await owner();
    const request = await pendingRequest(server, asked);
    const swap = await activeSwap(server, asked);

    expect(await ada.delete(path)).toMatchObject({
      status: 409,
      body: { code: 'app_in_partnership' },
    });
    expect((await ada.get(`/partnerships/${request.id}`)).body.status).toBe('pending');

    await server.clock.advance(15 * DAY_MS);
    expect((await ada.delete(path)).status).toBe(200);
    const past = (await swap.requester.get(`/partnerships/${swap.id}`)).body;
    expect(past).toMatchObject({ status: 'completed', partnerApp: { name: 'Deleted app' } });
  });

  test('never leaves an open partnership behind, whatever it races', async () => {
    for (let round = 0; round < 6; round += 1) {
      const [{ ada, app, path, asked }, other] = [await owner(), await owner()];
      const { id } = await pendingRequest(server, asked);
      const calls = [
        () => ada.delete(path),
        () =>
          other.ada.post('/partnerships', { requesterAppId: other.app.id, recipientAppId: app.id }),
        () => ada.post(`/partnerships/${id}/accept`),
      ];
      const replies = await Promise.all(
        (round % 2 ? calls.reverse() : calls).map((call) => call()),
      );

      const statuses = (await itemsOf(ada, '/partnerships')).map(({ status }) => status);
      const isDeleted = (await rowOf(app)).deletedAt !== null;
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      expect(statuses.every((status) => status === 'cancelled')).toBe(isDeleted);
    }
  });
});
