import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApp, readSettings } from '@turnabout/api';
import {
  DevModule,
  FakeMailer,
  FakeSmsSender,
  FakeStore,
  MovableClock,
  Outbox,
} from '@turnabout/dev';
import { HOUR_MS, todayEndsAt } from '@turnabout/shared';
import { createPostgresDatabase, onPostgres, openInMemoryDatabase } from './databases.mjs';

const TEST_SETTINGS = {
  APP_MODE: 'development',
  PORT: '0',
  AUTH_SECRET: randomBytes(32).toString('base64url'),
  CALLS_PER_MINUTE: '1000000',
  CODES_PER_CLIENT_PER_HOUR: '1000000',
  JOB_INTERVAL_MS: '0',
  LOG_LEVEL: 'warn',
  OPERATOR_NAME: 'Test operator',
  OPERATOR_CONTACT: 'operator@example.com',
};

/** To 09:00 UTC tomorrow, so that no test depends on the real time of day. One process has one offset. */
const CLOCK_OFFSET_MS = todayEndsAt(Date.now()).getTime() + 9 * HOUR_MS - Date.now();

async function createClock() {
  const clock = new MovableClock();
  await clock.advance(CLOCK_OFFSET_MS);
  return clock;
}

/**
 * The real server, with fake adapters, a movable clock and the /dev routes, on a free port.
 * Its database is new: in memory, or on the PostgreSQL server that TEST_DATABASE_URL names.
 */
export async function startInMemoryServer({ settings = {}, adapters = {}, modules = [] } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'turnabout-test-'));
  const needsDatabase = !settings.DATABASE_URL && !settings.DATA_DIR;
  const postgres = needsDatabase && onPostgres ? await createPostgresDatabase() : undefined;
  const clock = adapters.clock ?? (await createClock());
  const outbox = new Outbox();
  let app;

  async function stop() {
    await app?.close();
    await postgres?.drop();
    await rm(dataDir, { recursive: true, force: true });
  }

  try {
    const checked = readSettings({
      ...TEST_SETTINGS,
      DATA_DIR: dataDir,
      DATABASE_URL: postgres?.url,
      ...settings,
    });
    app = await createApp({
      settings: checked,
      adapters: {
        clock,
        mailer: new FakeMailer(outbox),
        sms: new FakeSmsSender(outbox),
        billing: new FakeStore(checked.AUTH_SECRET),
        database: needsDatabase && !postgres ? await openInMemoryDatabase() : undefined,
        ...adapters,
      },
      modules: [DevModule.with({ clock, outbox }), ...modules],
    });
    await app.listen(checked.PORT, checked.HOST);
    return { app, url: await app.getUrl(), settings: checked, clock, outbox, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
