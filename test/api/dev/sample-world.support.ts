import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MovableClock } from '@turnabout/dev';
import { afterAll, expect } from 'vitest';
import { createPostgresDatabase, onPostgres } from '../../support/databases.mjs';
import { startServer } from '../../support/server';
import { untilNextDay } from '../../support/swaps';

/** Slow enough to stay within a visitor's rate limit. */
export const soon = (read, timeout = 90_000) => expect.poll(read, { interval: 200, timeout });

/** One database and data folder, on which a file starts and stops as many servers as it likes. */
export async function siteForFile() {
  const dataDir = await mkdtemp(join(tmpdir(), 'turnabout-samples-'));
  const postgres = onPostgres ? await createPostgresDatabase() : undefined;
  const clock = MovableClock.keptIn(dataDir);
  await clock.advance(untilNextDay({ clock }));
  const running = [];
  const log = [];

  async function start() {
    const server = await startServer({
      settings: {
        SAMPLE_WORLD: 'on',
        DATA_DIR: dataDir,
        DATABASE_URL: postgres?.url,
        JOB_INTERVAL_MS: '1000',
        LOG_LEVEL: 'info',
        CALLS_PER_MINUTE: '3000',
        // Fewer than there are samples, who must not spend a visitor's.
        CODES_PER_CLIENT_PER_HOUR: '10',
      },
      adapters: {
        clock: MovableClock.keptIn(dataDir),
        logStream: { write: (line) => log.push(JSON.parse(line)) },
      },
    });
    running.push(server);
    return server;
  }

  const stop = (server) => running.splice(running.indexOf(server), 1)[0].stop();

  afterAll(async () => {
    await Promise.all([...running].map(stop));
    await postgres?.drop();
    await rm(dataDir, { recursive: true, force: true });
  });
  return { clock, log, running, start, stop };
}

export async function everyItem(developer, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await developer.get(`${path}?cursor=${encodeURIComponent(cursor)}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

export const statesOf = (days) => days.map(({ state }) => state);
