import pLimit from 'p-limit';
import { Client } from 'pg';

/**
 * A lock across the instances on one PostgreSQL database. It has its own connection, so a crash
 * releases it. Without `databaseUrl` the database is embedded, and there is only one instance.
 */
export class AdvisoryLock {
  private client?: Client;
  private isHeld = false;
  private isClosed = false;
  /** Advisory locks are reentrant on one connection, so callers in this process queue here. */
  private readonly enqueue = pLimit(1);

  constructor(
    private readonly name: string,
    private readonly databaseUrl: string | undefined,
  ) {}

  /** Takes the lock if it is free, and keeps it until `close`. Resolves to whether it is held. */
  async tryAcquire(): Promise<boolean> {
    if (!this.databaseUrl || this.isHeld) return true;
    const client = await this.getClient();
    const { rows } = await client.query<{ isHeld: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as "isHeld"',
      [this.name],
    );
    this.isHeld = rows[0]?.isHeld ?? false;
    return this.isHeld;
  }

  /** Waits for the lock, and holds it until `work` settles. */
  runWithLock(work: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      if (!this.databaseUrl) return work();
      const client = await this.getClient();
      await client.query('select pg_advisory_lock(hashtext($1))', [this.name]);
      try {
        await work();
      } finally {
        await client.query('select pg_advisory_unlock(hashtext($1))', [this.name]);
      }
    });
  }

  /** Ends the connection. That releases the lock, and rejects a call that is waiting for it. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.client?.end();
  }

  private async getClient(): Promise<Client> {
    if (this.client) return this.client;
    const client = new Client({
      connectionString: this.databaseUrl,
      application_name: this.name,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    // The server's pool logs a lost database. The next call here reconnects.
    client.on('error', () => {
      if (this.client !== client) return;
      this.client = undefined;
      this.isHeld = false;
    });
    await client.connect();
    if (this.isClosed) {
      await client.end();
      throw new Error(`Advisory lock "${this.name}" is closed.`);
    }
    this.client = client;
    return client;
  }
}
