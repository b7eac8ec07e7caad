import { Database, Notifier, schema } from '@turnabout/api';
import { DAY_MS } from '@turnabout/shared';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../support/server';

const server = await serverForFile();
const database = server.app.get(Database);
const notifier = server.app.get(Notifier);

const notify = (notice) => database.transaction((tx) => notifier.notify(tx, notice));
const listOf = async (developer) => (await developer.get('/notifications')).body.items;

/** Two people and a partnership for notifications to point at, with none made on the way. */
async function pair() {
  const [ada, bo] = [await server.developer(), await server.developer()];
  const createdAt = server.clock.now();
  const app = { name: 'App', packageName: 'a.b', testLink: 'https://example.com', createdAt };
  const [adasApp, bosApp] = await server.db
    .insert(schema.apps)
    .values([ada, bo].map(({ id }) => ({ ...app, category: 'tools', ownerId: id })))
    .returning();
  const [{ id: partnershipId }] = await server.db
    .insert(schema.partnerships)
    .values({
      requesterId: bo.id,
      requesterAppId: bosApp.id,
      recipientId: ada.id,
      recipientAppId: adasApp.id,
      createdAt,
      updatedAt: createdAt,
    })
    .returning();
  async function tellAda(type: string) {
    await server.clock.advance(1);
    await notify({ userId: ada.id, type, actorId: bo.id, partnershipId });
  }
  return { ada, bo, partnershipId, tellAda };
}

describe('a notification', () => {
  it('is listed, newest first, and sent as a frame, to its user alone', async () => {
    const { ada, bo, partnershipId, tellAda } = await pair();
    const socket = await ada.connect();
    await tellAda('request_received');
    await tellAda('nudge');

    const [newer, older] = await listOf(ada);
    expect(newer).toMatchObject({ type: 'nudge', partnershipId, count: 1, seenAt: null });
    expect(newer.actor).toEqual({ id: bo.id, displayName: bo.displayName });
    expect((await socket.next('notification')).notification).toEqual(older);
    expect((await socket.next('notification')).notification).toEqual(newer);
    expect(await listOf(bo)).toEqual([]);
  });

  it('is not made for a deleted user', async () => {
    const { ada, tellAda } = await pair();
    const { users, notifications } = schema;
    await server.db.update(users).set({ status: 'deleted' }).where(eq(users.id, ada.id));
    await tellAda('nudge');
    expect(await server.db.$count(notifications, eq(notifications.userId, ada.id))).toBe(0);
  });

  it('can be marked as seen by its user alone, and once', async () => {
    const { ada, bo, tellAda } = await pair();
    await tellAda('nudge');
    const ids = (await listOf(ada)).map(({ id }) => id);
    await bo.post('/notifications/seen', { ids });
    expect(await listOf(ada)).toMatchObject([{ seenAt: null }]);

    const socket = await ada.connect();
    expect((await ada.post('/notifications/seen', { ids })).status).toBe(204);
    await socket.next('changed', ({ topics }) => topics.includes('notifications'));
    const seen = await listOf(ada);
    expect(seen).toMatchObject([{ seenAt: expect.any(String) }]);

    await server.clock.advance(1000);
    await ada.post('/notifications/seen', { ids });
    expect(await listOf(ada)).toEqual(seen);
  });
});

it('folds a run of messages into one notification, until the chat is read', async () => {
  const { ada, partnershipId, tellAda } = await pair();
  await tellAda('nudge');
  await Promise.all([1, 2, 3].map(() => tellAda('message')));
  await database.transaction((tx) => notifier.markMessagesSeen(tx, ada.id, partnershipId));
  await tellAda('message');

  expect(await listOf(ada)).toMatchObject([
    { type: 'message', count: 1, seenAt: null },
    { type: 'message', count: 3, seenAt: expect.any(String) },
    { type: 'nudge', seenAt: null },
  ]);
});

describe('the list', () => {
  it('can be narrowed to what is unseen', async () => {
    const { ada, tellAda } = await pair();
    await tellAda('nudge');
    await ada.post('/notifications/seen', { ids: (await listOf(ada)).map(({ id }) => id) });
    await tellAda('link_changed');
    const { body } = await ada.get('/notifications?only=unseen');
    expect(body.items).toMatchObject([{ type: 'link_changed' }]);
  });

  it('drops what is over 60 days old, bar messages that are still unseen', async () => {
    const { ada, tellAda } = await pair();
    await tellAda('message');
    await tellAda('link_changed');
    await server.clock.advance(2 * DAY_MS);
    await tellAda('partner_left');
    await server.advance(59 * DAY_MS);
    const types = (await listOf(ada)).map(({ type }) => type);
    expect(types.slice(-2)).toEqual(['partner_left', 'message']);
  });

  it('pages without repeats or gaps through notifications of the same instant', async () => {
    const ada = await server.developer();
    const row = { userId: ada.id, type: 'day_ending', createdAt: server.clock.now() };
    await server.db.insert(schema.notifications).values(Array(100).fill(row));

    const { body: first } = await ada.get('/notifications?cursor=');
    const { body: second } = await ada.get(`/notifications?cursor=${first.nextCursor}`);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(100);
    expect(second.items[0].actor).toBeNull();
    expect(second.nextCursor).toBeNull();
  });

  it('answers a malformed cursor with a 400 that names it', async () => {
    const ada = await server.developer();
    const encoded = [
      {},
      ['today', ada.id],
      ['0000-01-01T00:00:00Z', ada.id],
      [new Date(), '\0'],
    ].map((place) => Buffer.from(JSON.stringify(place)).toString('base64url'));
    for (const cursor of ['nonsense', '%00', 'a&cursor=b', 'a'.repeat(600), ...encoded]) {
      const { status, body } = await ada.get(`/notifications?cursor=${cursor}`);
      expect([status, Object.keys(body.fields)]).toEqual([400, ['cursor']]);
    }
  });
});

it('forgets the push token at sign-out', async () => {
  const ada = await server.developer();
  const phone = server.withToken((await server.signIn(ada.email)).accessToken);
  expect((await phone.patch('/me', { pushToken: 'abc' })).body.pushToken).toBe('abc');
  await phone.post('/auth/signout');
  expect((await ada.get('/me')).body.pushToken).toBeNull();
});
