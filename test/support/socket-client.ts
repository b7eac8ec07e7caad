import { once } from 'node:events';
import { SOCKET_PATH } from '@turnabout/shared';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

const PATIENCE = { timeout: 60_000, interval: 5 };

export async function connectSocket(url: string, token: string, options = {}) {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}${SOCKET_PATH}?token=${token}`,
    options,
  );
  /** What has arrived and has not been taken, oldest first. */
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (frame: unknown) =>
    socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  /** Takes the oldest frame of this type that `matches`, waiting for one if need be. */
  const next = (type: string, matches = (_frame) => true) =>
    vi.waitFor(() => {
      const index = frames.findIndex((frame) => frame.type === type && matches(frame));
      if (index < 0) throw new Error(`No ${type} frame came, only ${JSON.stringify(frames)}`);
      return frames.splice(index, 1)[0];
    }, PATIENCE);

  return {
    raw: socket,
    frames,
    /** Resolves to the close code. */
    closed,
    send,
    next,
    /** Resolves once the server has handled everything sent so far. */
    async roundTrip() {
      send({ type: 'ping' });
      await next('pong');
    },
    close() {
      socket.close();
      return closed;
    },
  };
}
