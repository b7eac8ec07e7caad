import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { startCluster } from '../../../scripts/lib/postgres.mjs';
import { claimsOf } from '../../support/developers';
import { httpClient } from '../../support/http-client';
import { connectSocket } from '../../support/socket-client';
import { temporaryFolder } from '../../support/temporary-folder';
import { createBucket } from './bucket';
import { launchInstance } from './instance';
import { startMailServer } from './mail-server';

async function startDatabase() {
  const home = temporaryFolder();
  // A killed PostgreSQL loses nothing without fsync; only a dead machine would.
  let cluster = await startCluster(home, { fsync: 'off' });
  onTestFinished(() => cluster.stop());
  const { url } = cluster;

  async function connect() {
    const client = new pg.Client(url).on('error', () => undefined);
    await client.connect();
    return client;
  }
  async function rows(statement: string, ...values) {
    const client = await connect();
    return (await client.query(statement, values).finally(() => client.end())).rows;
  }

  return {
    url,
    rows,
    async crash() {
      cluster.child.kill('SIGQUIT');
      await cluster.exitCode;
    },
    async start() {
      cluster = await startCluster(home, { fsync: 'off', port: new URL(url).port });
    },
    /** Runs `during` once some transaction, half done, is waiting to write to `table`. */
    async interrupt(table: string, begin: () => unknown, during: () => Promise<unknown>) {
      const holder = await connect();
      await holder.query(`begin; lock table ${table} in share mode`);
      void begin();
      const halfDone = `select from pg_locks join pg_stat_activity using (pid)
        where relation = $1::regclass and not granted and backend_xid is not null`;
      await expect.poll(() => rows(halfDone, table)).not.toEqual([]);
      await during().finally(() => holder.end());
    },
  };
}

/** A whole deployment: PostgreSQL, a mail server, an image store and instances of the release. */
export async function startSite({
  instances: count = 2,
  images = 's3',
  settings: extra = {},
} = {}) {
  const [database, mail, bucket] = await Promise.all([
    startDatabase(),
    startMailServer(),
    images === 's3' && createBucket(),
  ]);
  const settings = {
    PORT: '0',
    PUBLIC_URL: 'https://turnabout.example',
    DATABASE_URL: database.url,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    OPERATOR_NAME: 'Test operator',
    OPERATOR_CONTACT: 'operator@example.com',
    BILLING_ADAPTER: join(import.meta.dirname, 'store.adapter.mjs'),
    CALLS_PER_MINUTE: '100000',
    JOB_INTERVAL_MS: '500',
    ...mail.settings,
    ...(bucket ? bucket.settings : { DATA_DIR: temporaryFolder() }),
    ...extra,
  };

  const instances = [];
  async function addInstance(own = {}) {
    const instance = launchInstance({ ...settings, ...own });
    const url = await instance.untilListening();
    instances.push({ ...instance, url, anyone: httpClient(url) });
    return instances.at(-1);
  }
  await Promise.all(Array.from({ length: count }, () => addInstance()));

  /** As a load balancer would: the nth of those that are still running. */
  function urlOf(nth: number) {
    const running = instances.filter(
      ({ child }) => child.exitCode === null && child.signalCode === null,
    );
    return (running[nth % running.length] ?? instances[0]).url;
  }

  let developersMade = 0;
  /** Someone who signs in by real mail. Each is on the instance after the last one's. */
  async function developer() {
    const nth = developersMade++;
    const email = `developer${nth}@example.com`;
    const anyone = httpClient(urlOf(nth));
    await anyone.post('/auth/code', { email });
    const { accessToken } = (
      await anyone.post('/auth/signin', { email, code: await mail.codeFor(email) })
    ).body;
    const client = httpClient({ toString: () => urlOf(nth) }, () => accessToken);
    await client.patch('/me', { displayName: `Developer ${nth}` });
    return {
      ...client,
      email,
      id: claimsOf(accessToken).sub,
      connect: () => connectSocket(urlOf(nth), accessToken),
    };
  }

  return { database, mail, bucket, settings, instances, addInstance, developer };
}
