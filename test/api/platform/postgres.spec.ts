import { Database } from '@turnabout/api';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { administer, createPostgresDatabase, onPostgres } from '../../support/databases.mjs';
import { serverForTest } from '../../support/server';

/** Starts them together, on an empty database, so that their migrations race. */
async function instances(count: number) {
  const { name, url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const settings = { DATABASE_URL: url, DATABASE_POOL_SIZE: '3', LOG_LEVEL: 'silent' };
  return {
    servers: await Promise.all(Array.from({ length: count }, () => serverForTest({ settings }))),
    allowConnections: (allowed: boolean) =>
      administer(`alter database ${name} allow_connections ${allowed}`),
    disconnect: (application: string) =>
      administer(
        `select pg_terminate_backend(pid, 60000) from pg_stat_activity
         where datname = $1 and application_name like $2`,
        [name, application],
      ),
  };
}

const healthOf = async ({ anyone }) => (await anyone.get('/health')).status;

describe.runIf(onPostgres)('several instances', () => {
  it('pass changes and sign-outs to each other’s sockets', async () => {
    const [one, , three] = (await instances(3)).servers;
    const ada = await one.developer({ displayName: null });
    const socket = await three.connect((await ada.tokens()).accessToken);

    await ada.patch('/me', { displayName: 'Ada' });
    expect((await socket.next('changed')).topics).toEqual(['me']);
    await ada.post('/auth/signout');
    expect(await socket.closed).toBe(4401);
  });

  it('share the limits on codes', async () => {
    const { servers } = await instances(2);
    const replies = await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        servers[index % 2].anyone.post('/auth/code', { email: 'ada@example.com' }),
      ),
    );
    expect(replies.filter(({ status }) => status === 202)).toHaveLength(5);
  });
});

describe.runIf(onPostgres)('an instance', () => {
  it('keeps no socket open while it cannot hear events, and then recovers', async () => {
    const { servers, allowConnections, disconnect } = await instances(1);
    const [server] = servers;
    const ada = await server.developer();
    const socket = await ada.connect();

    await allowConnections(false);
    await disconnect('turnabout listener');
    expect(await socket.closed).toBe(1012);
    expect(await (await ada.connect()).closed).toBe(1012);
    expect(await healthOf(server)).toBe(503);

    await allowConnections(true);
    await expect.poll(() => healthOf(server)).toBe(200);
    const again = await ada.connect();
    await ada.patch('/me', { bio: 'Back' });
    expect((await again.next('changed')).topics).toEqual(['me']);
  });

  it('answers 503, never 401, while the database is down, and then recovers', async () => {
    const { servers, allowConnections, disconnect } = await instances(1);
    const [server] = servers;
    const ada = await server.developer();

    await allowConnections(false);
    await disconnect('%');
    expect(await ada.get('/me')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect((await server.anyone.post('/auth/refresh', await ada.tokens())).status).toBe(503);
    expect(await (await ada.connect()).closed).toBe(1013);
    expect(await healthOf(server)).toBe(503);

    await allowConnections(true);
    await expect.poll(() => healthOf(server)).toBe(200);
    expect((await ada.get('/me')).status).toBe(200);
  });

  it('outlives more connections lost inside transactions than its pool holds', async () => {
    const { servers, disconnect } = await instances(1);
    const [server] = servers;
    for (let losses = 0; losses < 4; losses += 1) {
      const interrupted = server.app.get(Database).transaction(async (tx) => {
        await disconnect('turnabout');
        await tx.execute(sql`select 1`);
      });
      await expect(interrupted).rejects.toThrow();
    }
    expect(await healthOf(server)).toBe(200);
  });
});
