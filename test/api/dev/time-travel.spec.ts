import { TimeTravel } from '@turnabout/dev';
import { DAY_MS } from '@turnabout/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createPostgresDatabase, onPostgres } from '../../support/databases.mjs';
import { startServer } from '../../support/server';

describe.runIf(onPostgres)('a clock move on one of two instances', () => {
  let database, servers, localTravel, remoteTravel;

  beforeAll(async () => {
    database = await createPostgresDatabase();
    const options = { settings: { DATABASE_URL: database.url } };
    servers = [await startServer(options), await startServer(options)];
    [localTravel, remoteTravel] = servers.map(({ app }) => app.get(TimeTravel));
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
  });

  it('is in progress for the other instance', async () => {
    let isInProgress;
    localTravel.firstStopover = async () => {
      isInProgress = await remoteTravel.isInProgress();
    };

    await localTravel.advance(DAY_MS);

    expect(isInProgress).toBe(true);
  });

  it('is over for the other instance once it resolves', async () => {
    await localTravel.advance(DAY_MS);

    expect(await remoteTravel.isInProgress()).toBe(false);
  });
});
