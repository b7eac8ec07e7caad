import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, type ClientConfig, Pool } from 'pg';
import { StartupError } from '../config/startup.error';
import { errorCode } from '../logging/error-code';
import type { Log } from '../logging/log';
import { isUnavailable } from './database.errors';
import { type DatabaseDriver, DRIZZLE_OPTIONS, MIGRATIONS } from './driver';
import { PostgresListener } from './postgres.listener';

const CONNECT_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = 60_000;

export function openPostgres(url: string, poolSize: number, log: Log): DatabaseDriver {
  const connection: ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'turnabout',
    // Compiling a statement takes far longer than running any of ours.
    options: '-c TimeZone=UTC -c jit=off',
  };
  const pool = new Pool({
    ...connection,
    max: poolSize,
    // Neither side waits for ever, or holds its locks, when the other has silently gone.
    query_timeout: SILENCE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: SILENCE_TIMEOUT_MS,
  });
  // An 'error' event that nobody hears ends the process. The pool hears only its idle clients,
  // and repeats what they say.
  const reportLoss = (error: Error) => log.error('A database connection was lost', error);
  pool.on('connect', (client) => client.on('error', reportLoss));
  pool.on('error', () => undefined);
  let listener: PostgresListener | undefined;

  return {
    isEmbedded: false,
    db: drizzle(pool, DRIZZLE_OPTIONS),

    async migrate(check) {
      const client = new Client(connection).on('error', reportLoss);
      await client.connect().catch((error: unknown) => {
        const reason = [String(error), errorCode(error)].filter(Boolean).join(', ');
        throw new StartupError(`The database at DATABASE_URL cannot be reached: ${reason}`);
      });
      try {
        await client.query(`select pg_advisory_lock(hashtext('turnabout migrations'))`);
        const db = drizzle(client, DRIZZLE_OPTIONS);
        await check(db);
        await migrate(db, MIGRATIONS);
      } finally {
        // Closing the connection frees its lock.
        await client.end();
      }
    },

    // Given the pool, Drizzle never hands back a connection on which BEGIN failed.
    async transaction(work) {
      const client = await pool.connect();
      try {
        const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(work);
        client.release();
        return result;
      } catch (error) {
        client.release(isUnavailable(error));
        throw error;
      }
    },

    async listen(channel, subscriber) {
      listener = new PostgresListener(connection, channel, subscriber);
      await listener.connect();
    },

    async close() {
      await listener?.close();
      await pool.end();
    },
  };
}
