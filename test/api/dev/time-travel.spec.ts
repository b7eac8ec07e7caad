import { setTimeout as sleep } from 'node:timers/promises';
import { TimeTravel } from '@turnabout/dev';
import { DAY_MS, HOUR_MS } from '@turnabout/shared';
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
  const events = [];
  let move;

  await workerInstance.runBetweenMoves(async () => {
    move = clockInstance.advance(HOUR_MS).then(() => events.push('move'));
    await sleep(WORK_DURATION_MS);
    events.push('work');
  });
  await move;

  expect(events).toEqual(['work', 'move']);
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
