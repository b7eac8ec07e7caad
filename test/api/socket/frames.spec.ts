import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ApiError, Changes, Database, Frames, Sockets } from '@turnabout/api';
import { describe, expect, it } from 'vitest';
import { serverForFile, serverForTest } from '../../support/server';

const server = await serverForFile({ settings: { LOG_LEVEL: 'silent' } });
const frames = server.app.get(Frames);
const connect = async () => (await server.developer()).connect();
const sendFrame = (text: string) => ({
  type: 'send',
  partnershipId: randomUUID(),
  clientId: randomUUID(),
  text,
});

describe('frames from a client', () => {
  it('are all handled, in order, when a burst is sent between opening and closing', async () => {
    const handled = [];
    frames.on('send', async ({ text }) => {
      for (let turns = Number(text) % 4; turns > 0; turns -= 1) await nextTurn();
      handled.push(text);
    });
    const texts = Array.from({ length: 1000 }, (_, index) => String(index));
    const socket = await connect();
    for (const text of texts) socket.send(sendFrame(text));
    await socket.close();
    await expect.poll(() => handled.length).toBe(texts.length);
    expect(handled).toEqual(texts);
  });

  it.each(['', '{"type":', 'null', '[]', '{}', '{"type":"shout"}', '{"type":"read"}'])(
    'get an error for %j, and the socket stays open',
    async (text) => {
      const socket = await connect();
      socket.send(text);
      expect(await socket.next('error')).toMatchObject({ code: 'bad_input', retryable: false });
      await socket.roundTrip();
    },
  );

  it('are refused under their clientId when a field is bad', async () => {
    const socket = await connect();
    const frame = sendFrame('a'.repeat(100_000));
    socket.send(frame);
    expect(await socket.next('error')).toMatchObject({
      clientId: frame.clientId,
      message: expect.stringContaining('Too long'),
    });
  });

  it.each([
    [ApiError.notFound(), { code: 'not_found', retryable: false }],
    [new Error('private detail'), { code: 'server_error', retryable: true }],
  ])('get an error frame when the handler throws %s', async (error, expected) => {
    frames.on('send', () => Promise.reject(error));
    const socket = await connect();
    const frame = sendFrame('Hello');
    socket.send(frame);
    const answer = await socket.next('error');
    expect(answer).toMatchObject({ ...expected, clientId: frame.clientId });
    expect(answer.message).not.toContain('private detail');
  });

  it('close the socket when they are far too large', async () => {
    const socket = await connect();
    socket.send(sendFrame('a'.repeat(200_000)));
    expect(await socket.closed).toBe(1009);
  });

  it('are limited for each user, whether or not they reconnect', async () => {
    const strict = await serverForTest({ settings: { CALLS_PER_MINUTE: '10' } });
    const [ada, bo] = [await strict.developer(), await strict.developer()];
    const socket = await ada.connect();
    for (let sent = 0; sent < 10; sent += 1) socket.send({ type: 'ping' });
    expect(await socket.next('error')).toMatchObject({ code: 'too_often', retryable: true });
    expect(await (await ada.connect()).closed).toBe(1013);
    await (await bo.connect()).roundTrip();
  });
});

describe('frames to a client', () => {
  it('reach every socket of the users who are named, however many those are', async () => {
    const [ada, bo] = [await server.developer(), await server.developer()];
    const [phone, laptop, other] = await Promise.all([ada.connect(), ada.connect(), bo.connect()]);
    const crowd = Array.from({ length: 600 }, () => randomUUID());
    await server.app.get(Database).transaction(async (tx) => {
      server.app.get(Changes).tell(tx, [...crowd, ada.id], ['chat']);
    });

    const isAboutChat = ({ topics }) => topics.includes('chat');
    await phone.next('changed', isAboutChat);
    await laptop.next('changed', isAboutChat);
    await other.roundTrip();
    expect(other.frames.filter(isAboutChat)).toEqual([]);
  });

  it('do not pile up for one that has stopped reading', async () => {
    const ada = await server.developer();
    const socket = await ada.connect();
    socket.raw.pause();
    const sockets = server.app.get(Sockets);
    const frame = { type: 'error', code: 'big', message: 'a'.repeat(100_000), retryable: false };
    for (let sent = 0; sent < 1000 && sockets.has(ada.id); sent += 1) {
      sockets.send([ada.id], frame);
      await nextTurn();
    }
    expect(sockets.has(ada.id)).toBe(false);
    socket.raw.terminate();
  });
});
