import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands for the network in front of a loopback port, so that a test can break it. */
export async function relayTo(port: number) {
  const sockets = new Set();
  let state: 'open' | 'refusing' | 'silent' = 'open';
  const keep = (socket) => {
    sockets.add(socket.on('error', () => undefined).on('close', () => sockets.delete(socket)));
    return socket;
  };
  const server = createServer((near) => {
    keep(near);
    if (state === 'refusing') near.destroy();
    if (state !== 'open') return;
    const far = keep(connect(port, '127.0.0.1')).on('error', () => near.destroy());
    near
      .on('close', () => far.destroy())
      .pipe(far)
      .pipe(near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const become = (next: typeof state) => {
    state = next;
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(() => {
    become('refusing');
    server.close();
  });
  return { port: server.address().port, become };
}
