import { isIPv6 } from 'node:net';
import { createApp, StartupError, type Settings } from '@turnabout/api';
import pretty from 'pino-pretty';
import { MovableClock } from './clock/movable.clock';
import { readDevSettings } from './dev.settings';
import { Outbox } from './outbox/outbox';
import { DevModule } from './routes/dev.module';

type App = Awaited<ReturnType<typeof createApp>>;

/** Set in watch mode, where Metro serves the app from a port of its own. */
const { METRO_ORIGIN } = process.env;

function admitOrigin(app: App, origin: string): void {
  app.enableCors({ origin, methods: '*', exposedHeaders: '*' });
  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('Cross-Origin-Resource-Policy', 'cross-origin');
    done();
  });
}

async function announce(app: App, { HOST, WEB_DIR }: Settings): Promise<void> {
  const host = ['0.0.0.0', '::'].includes(HOST) ? '127.0.0.1' : HOST;
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${new URL(await app.getUrl()).port}`;
  const appUrl = METRO_ORIGIN ?? (WEB_DIR && url);
  console.log(appUrl ? `\nTurnabout is at ${appUrl}` : `\nThe Turnabout API is at ${url}`);
  console.log(`Sign-in codes appear here, and at ${url}/dev\nCtrl-C stops it.\n`);
}

async function serve(): Promise<void> {
  const stopAsked = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
    // The command that started us closes this channel to stop us, or by dying.
    process.on('disconnect', resolve);
  });

  const settings = readDevSettings(process.env);
  const clock = MovableClock.keptIn(settings.DATA_DIR);
  const app = await createApp({
    settings,
    adapters: {
      clock,
      logStream: pretty({ sync: true, singleLine: true, ignore: 'pid,hostname' }),
    },
    modules: [DevModule.with({ clock, outbox: Outbox.keptIn(settings.DATA_DIR) })],
  });
  try {
    if (METRO_ORIGIN) admitOrigin(app, METRO_ORIGIN);
    await app.listen(settings.PORT, settings.HOST);
    await announce(app, settings);
    await stopAsked;
  } finally {
    await app.close();
  }
}

serve().then(
  () => process.exit(0),
  (error: unknown) => {
    const explainsItself =
      error instanceof StartupError || (error instanceof Error && 'syscall' in error);
    console.error(explainsItself ? error.message : error);
    process.exit(1);
  },
);
