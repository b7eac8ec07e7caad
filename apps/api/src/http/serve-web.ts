import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { StartupError } from '../config/startup.error';

/** The web build keeps its tokens in localStorage, so no script but its own may ever run. */
const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // react-native-web writes its styles at run time.
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self'",
  // A picked screenshot is read and shown as a blob or a data URL. 'self' covers the socket.
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Any other path is a screen of the app. */
const FILE_PATH = /^(_expo\/|assets\/|[^/]+\.\w+$)/;
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?(\.\w+)+$/;

export async function serveWeb(fastify: FastifyInstance, folder: string): Promise<void> {
  if (!existsSync(join(folder, 'index.html'))) {
    throw StartupError.listing([`WEB_DIR holds no web build: ${folder}`]);
  }
  await fastify.register(fastifyStatic, {
    root: folder,
    serve: false,
    // Fonts and icons are exported under their path in node_modules/.pnpm.
    dotfiles: 'allow',
    cacheControl: false,
    preCompressed: true,
    setHeaders(reply, path) {
      reply.header('content-security-policy', POLICY).header('vary', 'Accept-Encoding');
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  const unlimited = { config: { rateLimit: false } } as const;
  for (const path of ['/', '/web']) {
    fastify.get(path, unlimited, (_request, reply) => reply.redirect('/web/'));
  }
  fastify.get<{ Params: { '*': string } }>('/web/*', unlimited, (request, reply) => {
    const path = request.params['*'];
    return reply.sendFile(FILE_PATH.test(path) ? path : 'index.html');
  });
}
