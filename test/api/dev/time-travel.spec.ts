import { setTimeout as sleep } from 'node:timers/promises';
import { TimeTravel } from '@turnabout/dev';
import { DAY_MS, HOUR_MS } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createPostgresDatabase, onPostgres } from '../../support/databases.mjs';
import { startServer } from '../../support/server';

/** Long enough for the other call to finish first, if the lock did not block it. */
const WORK_DURATION_MS = 300;

let database, servers, clockInstance, workerInstance;

// On PostgreSQL these are two instances. The embedded database allows one, which has both roles.
beforeAll(async () => {
  database = onPostgres ? await createPostgresDatabase() : undefined;
  const options = { settings: { DATABASE_URL: database?.url } };
  servers = [await startServer(options)];
  if (onPostgres) servers.push(await startServer(options));
  clockInstance = servers[0].app.get(TimeTravel);
  workerInstance = servers.at(-1).app.get(TimeTravel);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database?.drop();
});

it('delays a clock move until running work has finished', async () => {
  const { clock } = servers[0];
  const startTime = clock.now();
  let move, elapsedMs;

  await workerInstance.runBetweenMoves(async () => {
    move = clockInstance.advance(HOUR_MS);
    await sleep(WORK_DURATION_MS);
    elapsedMs = clock.now() - startTime;
  });
  await move;

  expect(elapsedMs).toBeLessThan(HOUR_MS);
});

it('delays new work until a running clock move has finished', async () => {
  const events = [];
  let work;
  clockInstance.firstStopover = async () => {
    work = workerInstance.runBetweenMoves(async () => events.push('work'));
    await sleep(WORK_DURATION_MS);
    events.push('move');
  };
  onTestFinished(() => delete clockInstance.firstStopover);

  await clockInstance.advance(DAY_MS);
  await work;

  expect(events).toEqual(['move', 'work']);
});

it('allows a clock move after work has failed', async () => {
  const work = workerInstance.runBetweenMoves(() => Promise.reject(new Error('Task failed')));
  await expect(work).rejects.toThrow('Task failed');

  await expect(clockInstance.advance(HOUR_MS)).resolves.toBeUndefined();
});

it.runIf(onPostgres)('reconnects after the lock’s connection is terminated', async () => {
  await clockInstance.advance(HOUR_MS);

  const { rowCount } = await servers[0].db.execute(sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and application_name = 'turnabout time travel'`);

  expect(rowCount).toBeGreaterThan(0);
  // The client may read the termination only with its next query.
  await expect.poll(() => clockInstance.advance(HOUR_MS)).toBeUndefined();
});
