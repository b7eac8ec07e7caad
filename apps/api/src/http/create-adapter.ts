import { randomUUID } from 'node:crypto';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { MINUTE_MS, SERVER_TIME_HEADER } from '@turnabout/shared';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Clock } from '../clock/clock';
import type { Settings } from '../config/settings';
import type { Log } from '../logging/log';
import { ApiError } from './api.error';
import { parseBodies } from './body-parsers';
import { drainOnClose } from './drain';
import { sendError } from './error.filter';
import { limitCalls } from './rate-limit';
import { logRequests } from './request-log';
import { addSecurityHeaders } from './security-headers';
import { serializeBody } from './serialized-json';
import { serveWeb } from './serve-web';

const MAX_JSON_BYTES = 256 * 1024;

/** Fastify, with everything that happens to a call before and after its route. */
export async function createAdapter(
  settings: Settings,
  clock: Clock,
  log: Log,
): Promise<FastifyAdapter> {
  const stamp = (reply: FastifyReply) =>
    reply.header(SERVER_TIME_HEADER, clock.now().toISOString());
  const adapter = new FastifyAdapter({
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BYTES,
    // Long enough for three screenshots on a poor connection.
    requestTimeout: 5 * MINUTE_MS,
    genReqId: () => randomUUID(),
    // A path that cannot be decoded, or is too long, names nothing.
    frameworkErrors: (_error: unknown, _request: unknown, reply: FastifyReply) =>
      sendError(stamp(reply), ApiError.notFound()),
    // Fastify's own refusal is not in our error shape, and the database is the last to close.
    return503OnClosing: false,
    skipMiddie: true,
  });
  const fastify = adapter.getInstance<FastifyInstance>();

  fastify.decorateRequest('caller');
  fastify.setReplySerializer(serializeBody);
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    stamp(reply);
    done();
  });
  drainOnClose(fastify);
  logRequests(fastify, log);
  addSecurityHeaders(fastify);
  await limitCalls(fastify, settings.CALLS_PER_MINUTE);
  await parseBodies(fastify);
  if (settings.WEB_DIR) await serveWeb(fastify, settings.WEB_DIR);
  return adapter;
}
