import fastifyMultipart from '@fastify/multipart';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './api.error';

declare module 'fastify' {
  interface FastifyContextConfig {
    ignoresBody?: boolean;
  }
}

/** Lets a route that reads no body be sent one that is not JSON. */
export const IgnoresBody = () => RouteConfig({ ignoresBody: true });

export const notJson = () => ApiError.badInput('Send the request body as application/json.');

/**
 * An empty body is no body, whatever type a client's library put on it. A multipart form is left
 * unread, for its route to take with `request.parts()` once it has checked the caller.
 */
export async function parseBodies(fastify: FastifyInstance): Promise<void> {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();

  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') {
        done(null, undefined);
        return;
      }
      void parseJson(request, body, (error, value: unknown) => {
        done(error && ApiError.badInput('The request body is not valid JSON.'), value);
      });
    },
  );
  fastify.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) => {
    done(body.length === 0 || request.routeOptions.config.ignoresBody ? null : notJson());
  });
  await fastify.register(fastifyMultipart);
}
