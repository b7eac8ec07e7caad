import { schema } from '@turnabout/api';
import { DAY_MS, HOUR_MS, todayEndsAt, utcDateOf } from '@turnabout/shared';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../support/server';

const server = await serverForFile();
const { users } = schema;

async function rowOf({ id }) {
  const [row] = await server.db
    .select({ ...getTableColumns(users), version: sql`xmin::text` })
    .from(users)
    .where(eq(users.id, id));
  return row;
}

describe('a new account', () => {
  it('has no name, no record and every notification on', async () => {
    const newcomer = await server.developer({ displayName: null });
    const { body } = await newcomer.get('/me');
    expect(body).toMatchObject({
      id: newcomer.id,
      authSubject: newcomer.email,
      displayName: null,
      notifyPrefs: { requests: true, evidence: true, chat: true },
      completedCount: 0,
      dueDays: 0,
      approvedDays: 0,
      status: 'active',
    });
    expect(body).not.toHaveProperty('suspendedAt');
  });

  it('can do nothing else until it has a name', async () => {
    const newcomer = await server.developer({ displayName: null });
    expect(await newcomer.get('/notifications')).toMatchObject({
      status: 403,
      body: { code: 'name_required' },
    });
    await newcomer.patch('/me', { displayName: 'Ada' });
    expect((await newcomer.get('/notifications')).status).toBe(200);
  });

  it('accepts the terms with its first name, and only then', async () => {
    const newcomer = await server.developer({ displayName: null });
    await newcomer.patch('/me', { bio: 'Hello' });
    expect((await rowOf(newcomer)).termsAcceptedAt).toBeNull();

    await newcomer.patch('/me', { displayName: 'Ada' });
    const { termsAcceptedAt } = await rowOf(newcomer);
    expect(termsAcceptedAt).toBeInstanceOf(Date);

    await server.advance(HOUR_MS);
    await newcomer.patch('/me', { displayName: 'Ada L.' });
    expect((await rowOf(newcomer)).termsAcceptedAt).toEqual(termsAcceptedAt);
  });
});

describe('PATCH /me', () => {
  it('cleans what it is given and leaves the rest alone', async () => {
    const ada = await server.developer({ bio: 'Line one\r\nLine two' });
    const { body } = await ada.patch('/me', { displayName: '  Rene\u0301e ', pushToken: 'abc' });
    expect(body).toMatchObject({
      displayName: 'Renée',
      bio: 'Line one\nLine two',
      pushToken: 'abc',
    });
    expect((await ada.patch('/me', {})).body).toEqual(body);
    expect((await ada.patch('/me', { bio: ' ' })).body.bio).toBeNull();
  });

  it('keeps both of two toggles that are changed at once', async () => {
    const ada = await server.developer();
    await Promise.all([
      ada.patch('/me', { notifyPrefs: { chat: false } }),
      ada.patch('/me', { notifyPrefs: { requests: false } }),
    ]);
    const { body } = await ada.get('/me');
    expect(body.notifyPrefs).toEqual({ requests: false, evidence: true, chat: false });
  });

  it('names every bad field and saves nothing', async () => {
    const ada = await server.developer();
    const reply = await ada.patch('/me', { displayName: 'A', bio: 'a\0b', pushToken: 'abc' });
    expect(reply.status).toBe(400);
    expect(Object.keys(reply.body.fields)).toEqual(['displayName', 'bio']);
    expect((await ada.get('/me')).body.pushToken).toBeNull();
  });

  it('ignores fields that are not the user’s to set', async () => {
    const ada = await server.developer();
    const { body } = await ada.patch('/me', { completedCount: 99, authSubject: 'x@example.com' });
    expect(body).toMatchObject({ completedCount: 0, authSubject: ada.email });
  });

  it('tells the user’s other devices', async () => {
    const ada = await server.developer();
    const socket = await ada.connect();
    await ada.patch('/me', { bio: 'New' });
    expect(await socket.next('changed')).toEqual({ type: 'changed', topics: ['me'] });
  });
});

it('records the day on which someone was last active, with one write a day', async () => {
  const now = server.clock.now();
  await server.advance(todayEndsAt(now).getTime() - now.getTime() + HOUR_MS);
  const ada = await server.developer();
  const before = await rowOf(ada);
  expect(before.lastActiveOn).toBe(utcDateOf(server.clock.now()));

  await ada.get('/me');
  expect((await rowOf(ada)).version).toBe(before.version);

  await server.advance(DAY_MS);
  await ada.get('/me');
  expect((await rowOf(ada)).lastActiveOn).toBe(utcDateOf(server.clock.now()));
});
