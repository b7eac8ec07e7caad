import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 50;
const GRACE_MS = 5000;

/**
 * Gives the calls under way a few seconds to finish. Left alone, Node would wait on each of their
 * connections for as long as the client kept it alive.
 */
export function drainOnClose(fastify: FastifyInstance): void {
  const { server } = fastify;
  fastify.addHook('preClose', (done) => {
    const timers = [
      setInterval(() => server.closeIdleConnections(), SWEEP_MS).unref(),
      setTimeout(() => server.closeAllConnections(), GRACE_MS).unref(),
    ];
    server.once('close', () => timers.forEach(clearTimeout));
    done();
  });
}
