import { createApp, StartupError, type Settings } from '@turnabout/api';
import pretty from 'pino-pretty';
import { MovableClock } from './clock/movable.clock';
import { readDevSettings } from './dev.settings';
import { localUrlOf } from './local-url';
import { Outbox } from './outbox/outbox';
import { DevModule } from './routes/dev.module';
import { SampleWorld } from './sample-world/sample-world';

type App = Awaited<ReturnType<typeof createApp>>;

/** Set in watch mode, where Metro serves the app from a port of its own. */
const { METRO_ORIGIN } = process.env;

const LOG_REFRESH_MS = 3000;
let progressLoggedAt = -Infinity;

function admitOrigin(app: App, origin: string): void {
  app.enableCors({ origin, methods: '*', exposedHeaders: '*' });
  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('Cross-Origin-Resource-Policy', 'cross-origin');
    done();
  });
}

function showProgress(state: string): void {
  const line = `Making the sample world… ${state}`;
  // The cursor goes back to the start, so that the next line is written over this one.
  if (process.stdout.isTTY) process.stdout.write(`\x1b[K${line}\r`);
  else if (performance.now() - progressLoggedAt > LOG_REFRESH_MS) {
    progressLoggedAt = performance.now();
    console.log(line);
  }
}

async function announce(app: App, { WEB_DIR }: Settings): Promise<void> {
  const guest = await app.get(SampleWorld).guestAccount();
  const url = localUrlOf(app.getHttpAdapter().getInstance());
  const appUrl = METRO_ORIGIN ?? (WEB_DIR && url);
  console.log(appUrl ? `\nTurnabout is at ${appUrl}` : `\nThe Turnabout API is at ${url}`);
  if (guest) {
    console.log(
      `Sign in with any address, or as ${guest.email}, a sample account with nine swaps.`,
    );
  }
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
    app.get(SampleWorld).onProgress = showProgress;
    await app.listen(settings.PORT, settings.HOST);
    await Promise.race([announce(app, settings), stopAsked]);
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
