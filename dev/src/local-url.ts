import type { FastifyInstance } from 'fastify';

/** Where this machine reaches a server that is listening. */
export function localUrlOf(fastify: FastifyInstance): string {
  const url = new URL(fastify.listeningOrigin);
  if (['0.0.0.0', '[::]'].includes(url.hostname)) url.hostname = '127.0.0.1';
  return url.origin;
}
