import { createApp, Log, StartupError } from '@turnabout/api';
import { configureRelease } from './release.settings';

async function serve(): Promise<void> {
  const stopAsked = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
  const { settings, adapters } = await configureRelease(process.env);
  const app = await createApp({ settings, adapters });
  try {
    await app.listen(settings.PORT, settings.HOST);
    app.get(Log).info('Listening', { url: await app.getUrl() });
    app.get(Log).info('Stopping', { signal: await stopAsked });
  } finally {
    await app.close();
  }
}

serve().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  },
);
