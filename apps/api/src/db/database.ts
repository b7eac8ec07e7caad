import { sql } from 'drizzle-orm';
import type { Log } from '../logging/log';
import { isDeadlock } from './database.errors';
import type { DatabaseDriver, Db, Subscriber } from './driver';

export const EVENT_CHANNEL = 'turnabout_events';
const DEADLOCK_RETRIES = 3;

export type Tx = Db & {
  /** Runs `task` once the transaction has committed. Its failure is logged and undoes nothing. */
  afterCommit(task: () => unknown): void;
  /** Has every instance told of `payload` when the transaction commits. Features use `Events`. */
  announce(payload: string): void;
};

export class Database {
  /** For single statements. Inside a transaction use its `tx`: this one would wait for it. */
  readonly db: Db;

  constructor(
    private readonly driver: DatabaseDriver,
    private readonly log: Log,
  ) {
    this.db = driver.db;
  }

  /** `work` runs again if it loses a deadlock, so its other effects belong in `afterCommit`. */
  async transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    for (let retries = 0; ; retries += 1) {
      try {
        return await this.attempt(work);
      } catch (error) {
        if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
      }
    }
  }

  announce(payload: string): Promise<void> {
    return notifyAll(this.db, [payload]);
  }

  listen(subscriber: Subscriber): Promise<void> {
    return this.driver.listen(EVENT_CHANNEL, subscriber);
  }

  close(): Promise<void> {
    return this.driver.close();
  }

  private async attempt<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const tasks: (() => unknown)[] = [];
    const payloads: string[] = [];

    const result = await this.driver.transaction(async (tx) => {
      const value = await work(
        Object.assign(tx, {
          afterCommit: (task: () => unknown) => void tasks.push(task),
          announce: (payload: string) => void payloads.push(payload),
        }),
      );
      if (payloads.length > 0) await notifyAll(tx, payloads);
      return value;
    });

    for (const task of tasks) {
      try {
        await task();
      } catch (error) {
        this.log.error('Work after a commit failed', error);
      }
    }
    return result;
  }
}

async function notifyAll(db: Db, payloads: string[]): Promise<void> {
  await db.execute(
    sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) as payload`,
  );
}
