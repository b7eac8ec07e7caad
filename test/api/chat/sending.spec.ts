import { randomUUID } from 'node:crypto';
import { schema } from '@turnabout/api';
import { DAY_MS } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { joinChat, numbered, openChat, textsOf } from '../../support/chat';
import { onPostgres } from '../../support/databases.mjs';
import { serverForFile, serverForTest } from '../../support/server';
import { pendingRequest } from '../../support/swaps';

const server = await serverForFile();

describe('sending a message', () => {
  it('reaches every socket of both members, numbered and cleaned', async () => {
    const { id, ada, ben } = await openChat(server);
    const adasTablet = await ada.connect();

    const echo = await ada.say('  Cafe\u0301\r\n<b>opens</b> ', { tag: 'praise' });

    expect(echo).toEqual({
      type: 'message',
      id: expect.any(String),
      partnershipId: id,
      senderId: ada.id,
      clientId: expect.any(String),
      seq: 1,
      text: 'Café\n<b>opens</b>',
      tag: 'praise',
      quote: null,
      sentAt: expect.stringMatching(/Z$/),
    });
    expect(await ben.socket.next('message')).toEqual(echo);
    expect(await adasTablet.next('message')).toEqual(echo);
    expect(echo).toEqual({ type: 'message', ...(await ben.history()).items[0] });
  });

  it('answers a repeat with the first frame, to the sender only', async () => {
    const { ada, ben } = await openChat(server);
    const first = await ada.say('Once');

    expect(await ada.say('Changed', { clientId: first.clientId })).toEqual(first);

    await ada.say('Next');
    expect(await ben.socket.next('message')).toMatchObject({ seq: 1, text: 'Once' });
    expect(await ben.socket.next('message')).toMatchObject({ seq: 2, text: 'Next' });
    expect(await ben.conversation()).toMatchObject({ unreadCount: 2 });
  });

  it('keeps apart two senders who use one clientId', async () => {
    const { ada, ben } = await openChat(server);
    const { clientId } = await ada.say('From Ada');
    await ben.socket.next('message');

    expect(await ben.say('From Ben', { clientId })).toMatchObject({ seq: 2, text: 'From Ben' });
  });

  it('stores each message once, without gaps, when two devices race with one outbox', async () => {
    const { id, ada, ben } = await openChat(server);
    const tablet = await joinChat(ada, id);

    for (const text of numbered(20)) {
      tablet.write(text, { clientId: ada.write(text) });
      ben.write(`Reply to ${text}`);
    }
    await Promise.all([ada, tablet, ben].map(({ socket }) => socket.roundTrip()));

    const stored = (await ben.history()).items.toReversed();
    expect(stored.map(({ seq }) => seq)).toEqual(Array.from({ length: 40 }, (_, i) => i + 1));
    expect(textsOf({ items: stored.filter((m) => m.senderId === ada.id) })).toEqual(numbered(20));
    expect(await ben.conversation()).toMatchObject({ unreadCount: 20 });
    for (const { seq } of stored) expect(await ben.socket.next('message')).toMatchObject({ seq });
  });

  it('takes a reconnecting outbox of 200 under the default rate limit', async () => {
    const strict = await serverForTest({ settings: { CALLS_PER_MINUTE: undefined } });
    const { ada } = await openChat(strict);

    expect(await ada.sayAll(numbered(200))).toMatchObject({ seq: 200, text: 'Message 200' });
  });

  it('counts length in characters, so 2,000 emoji fit', async () => {
    const { ada } = await openChat(server);

    expect((await ada.say('😀'.repeat(2000))).text).toBe('😀'.repeat(2000));
  });

  it.each([
    ['nothing visible', ' \u200b\n', {}, 'Write a message.'],
    ['2,001 characters', 'x'.repeat(2001), {}, 'Too long by 1.'],
    ['a null character', 'a\0b', {}, 'a null character'],
    ['a number for text', 7, {}, 'Write a message.'],
    ['an unknown tag', 'Hello', { tag: 'rant' }, 'Choose Bug, Idea or Praise.'],
    ['a malformed id', 'Hello', { partnershipId: '7' }, 'not a valid id'],
  ])('refuses %s, and takes the next message', async (_, text, fields, reason) => {
    const { ada } = await openChat(server);

    expect(await ada.failToSay(text, fields)).toMatchObject({
      code: 'bad_input',
      message: expect.stringContaining(reason),
      retryable: false,
    });
    expect(await ada.say('Hello')).toMatchObject({ seq: 1 });
  });

  it('folds a run of messages into one notification, until the chat is read', async () => {
    const { ada, ben } = await openChat(server);

    await ada.sayAll(numbered(3));
    await ben.socket.next('notification', ({ notification }) => notification.count === 3);
    await ben.read();
    await ada.say('News again');

    const { items } = (await ben.get('/notifications')).body;
    expect(items.filter(({ type }) => type === 'message')).toMatchObject([
      { count: 1, seenAt: null, actor: { id: ada.id } },
      { count: 3, seenAt: expect.any(String) },
    ]);
  });

  it('delivers without a notification to someone who has switched them off', async () => {
    const { ada, ben } = await openChat(server);
    await ben.patch('/me', { notifyPrefs: { chat: false } });

    await ada.say('Quietly');

    expect(await ben.conversation()).toMatchObject({ unreadCount: 1 });
    const { items } = (await ben.get('/notifications')).body;
    expect(items.map(({ type }) => type)).not.toContain('message');
  });
});

describe('who may write', () => {
  it('answers a stranger as it does for a conversation that does not exist', async () => {
    const { id, ada } = await openChat(server);
    const { id: messageId } = await ada.say('Private');
    const stranger = await joinChat(await server.developer(), id);

    const refusal = { code: 'not_found', retryable: false };
    expect(await stranger.failToSay('Hello')).toMatchObject(refusal);
    expect(await stranger.failToSay('Hi', { partnershipId: randomUUID() })).toMatchObject(refusal);
    await stranger.read();
    expect(await stranger.socket.next('error')).toMatchObject(refusal);
    expect((await stranger.get(`/partnerships/${id}/messages`)).status).toBe(404);
    expect((await stranger.get(`/partnerships/${id}/conversation`)).status).toBe(404);
    expect((await stranger.put(`/messages/${messageId}/tag`, { tag: 'bug' })).status).toBe(404);
    expect((await stranger.get('/messages?q=private')).body.items).toEqual([]);
  });

  it('opens the conversation on accept, and not before', async () => {
    const { id, requester, recipient } = await pendingRequest(server);
    const ada = await joinChat(requester, id);
    expect(await ada.failToSay('Early')).toMatchObject({ retryable: false });
    expect((await ada.get('/inbox')).body.items).toEqual([]);

    await recipient.post(`/partnerships/${id}/accept`);

    await ada.socket.next('changed', ({ topics }) => topics.includes('chat'));
    expect(await ada.say('Now')).toMatchObject({ seq: 1 });
  });

  it('stays writable after completion', async () => {
    const { id, requester } = await openChat(server);
    await server.advance(15 * DAY_MS);
    const ada = await joinChat(requester, id);

    expect((await ada.get(`/partnerships/${id}`)).body.status).toBe('completed');
    expect(await ada.say('We got production access')).toMatchObject({ seq: 1 });
  });

  it('is read-only after an end, though a repeat still gets its echo', async () => {
    const { id, ada, ben } = await openChat(server);
    const before = await ada.say('Before');

    await ben.post(`/partnerships/${id}/leave`);

    expect(await ada.failToSay('After')).toMatchObject({ code: 'read_only', retryable: false });
    expect(await ada.say('Before', { clientId: before.clientId })).toEqual(before);
    expect(await ada.conversation()).toMatchObject({ readOnly: 'ended' });
    expect(textsOf(await ben.history())).toEqual(['Before']);
  });

  it('is read-only both ways under a block, which only the blocker is told of', async () => {
    const { ada, ben } = await openChat(server);
    const block = { blockerId: ada.id, blockedId: ben.id, createdAt: server.clock.now() };
    await server.db.insert(schema.blocks).values(block);

    expect((await ada.failToSay('Hello')).message).toContain('You blocked');
    expect((await ben.failToSay('Hello')).message).not.toContain('block');
    expect(await ada.conversation()).toMatchObject({ readOnly: 'blocked' });
    expect(await ben.conversation()).toMatchObject({ readOnly: 'closed' });
  });
});

describe('typing', () => {
  it('is passed from a member to the partner alone', async () => {
    const { id, ada, ben } = await openChat(server);
    const stranger = await (await server.developer()).connect();

    stranger.send({ type: 'typing', partnershipId: id });
    await stranger.roundTrip();
    ada.socket.send({ type: 'typing', partnershipId: id });
    await ada.say('Typed');
    await ben.socket.next('message');

    const typingFrames = ({ socket }) => socket.frames.filter(({ type }) => type === 'typing');
    expect(typingFrames(ben)).toEqual([{ type: 'typing', partnershipId: id }]);
    expect(typingFrames(ada)).toEqual([]);
  });
});

describe('messages that share a commit', () => {
  it('are each stored or refused on their own', async () => {
    const [open, other, ended] = [
      await openChat(server),
      await openChat(server),
      await openChat(server),
    ];
    await ended.ben.post(`/partnerships/${ended.id}/leave`);
    const [refusal] = await Promise.all([
      ended.ada.failToSay('Too late'),
      ...[open.ada, open.ben, other.ada].map((member) => member.sayAll(numbered(20))),
    ]);

    expect(refusal.code).toBe('read_only');
    expect((await open.ada.history()).items.map(({ seq }) => seq)).toEqual(
      numbered(40).map((_, at) => 40 - at),
    );
    for (const reader of [open.ada, open.ben, other.ben]) {
      expect(await reader.conversation()).toMatchObject({ unreadCount: 20 });
      expect((await reader.get('/notifications')).body.items[0]).toMatchObject({ count: 20 });
    }
  });

  it.runIf(onPostgres)('do not wait for a conversation that is locked', async () => {
    const [locked, free] = [await openChat(server), await openChat(server)];
    let held;
    await server.db.transaction(async (tx) => {
      await tx.execute(
        sql`select from conversations where partnership_id = ${locked.id} for update`,
      );
      held = locked.ada.say('Held up');
      await free.ada.sayAll(numbered(3));
    });
    expect(await held).toMatchObject({ seq: 1 });
  });
});
