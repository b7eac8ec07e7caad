import { randomUUID } from 'node:crypto';
import { Frames, Sockets } from '@turnabout/api';
import { MINUTE_MS } from '@turnabout/shared';
import { expect, it } from 'vitest';
import { serverForFile } from '../../support/server';

const server = await serverForFile();
const sockets = server.app.get(Sockets);

it.each(['', 'nonsense', '%E0%A4%A'])('closes with 4401 on the token "%s"', async (token) => {
  const socket = await server.connect(token);
  expect(await socket.closed).toBe(4401);
});

it('admits a phone, which sends the server’s own address as its origin', async () => {
  const { accessToken } = await server.signIn('phone@example.com');
  const socket = await server.connect(accessToken, { origin: server.url });
  socket.send({ type: 'ping' });
  expect(await socket.next('pong')).toEqual({ type: 'pong' });
});

it.each([
  ['sends', ({ socket }) => socket.send({ type: 'ping' })],
  ['would receive', ({ id }) => sockets.send([id], { type: 'pong' })],
  ['is idle', () => server.runJobs()],
])('closes with 4401 when its token has expired and it %s', async (_, act) => {
  const ada = await server.developer();
  const socket = await ada.connect();
  await server.clock.advance(15 * MINUTE_MS);
  await act({ socket, id: ada.id });
  expect(await socket.closed).toBe(4401);
  expect(socket.frames).toEqual([]);
});

it('refuses frames until the user has a name, with no need to reconnect', async () => {
  server.app.get(Frames).on('typing', (frame, { reply }) => reply(frame));
  const typing = { type: 'typing', partnershipId: randomUUID() };
  const newcomer = await server.developer({ displayName: null });
  const socket = await newcomer.connect();

  socket.send(typing);
  expect(await socket.next('error')).toMatchObject({ code: 'name_required', retryable: false });
  await newcomer.patch('/me', { displayName: 'Ada' });
  socket.send(typing);
  expect(await socket.next('typing')).toEqual(typing);
});

it('closes a user’s oldest socket when they open a twenty-first', async () => {
  const ada = await server.developer();
  const oldest = await ada.connect();
  const others = await Promise.all(Array.from({ length: 20 }, ada.connect));
  expect(await oldest.closed).toBe(1008);
  await Promise.all(others.map((socket) => socket.roundTrip()));

  await Promise.all(others.map((socket) => socket.close()));
  await expect.poll(() => sockets.has(ada.id)).toBe(false);
});
