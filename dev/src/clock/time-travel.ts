import { Inject, Injectable } from '@nestjs/common';
import { Database, Jobs, SETTINGS, type Settings } from '@turnabout/api';
import { HOUR_MS, todayEndsAt } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { Client } from 'pg';
import { MovableClock } from './movable.clock';

const LOCK_NAME = 'turnabout time travel';

/** Work for a day that the clock is about to leave. It resolves to the next day's, if any. */
export type Stopover = () => Promise<Stopover | undefined>;

/** Moves the clock forward, and settles what falls due. */
@Injectable()
export class TimeTravel {
  firstStopover?: Stopover;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly clock: MovableClock,
    private readonly jobs: Jobs,
    private readonly database: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Whether any instance is in `advance`. A clock step expires the tokens and uploads of other work. */
  async isInProgress(): Promise<boolean> {
    const isLocked = await this.isLockHeld();
    return isLocked || this.inTurn.activeCount > 0;
  }

  advance(ms: number): Promise<void> {
    return this.inTurn(() => this.runWithLock(() => this.advanceByDays(ms)));
  }

  private async advanceByDays(ms: number): Promise<void> {
    let remainingMs = ms;
    let stopover = this.firstStopover;
    while (stopover) {
      const midnight = todayEndsAt(this.clock.now()).getTime();
      if (this.until(midnight) > remainingMs) break;
      stopover = await stopover();
      const stepMs = Math.min(remainingMs, Math.max(0, this.until(midnight + 12 * HOUR_MS)));
      await this.clock.advance(stepMs);
      remainingMs -= stepMs;
    }
    await this.clock.advance(remainingMs);
    await this.jobs.runDue();
  }

  /** The lock has its own connection, so a crash releases it. The embedded database has one instance. */
  private async runWithLock(work: () => Promise<void>): Promise<void> {
    const connectionString = this.settings.DATABASE_URL;
    if (!connectionString) return work();

    const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
    // The pool reports a lost database. An unhandled error here would end the process.
    client.on('error', () => undefined);
    await client.connect();
    try {
      await client.query('select pg_advisory_lock(hashtext($1))', [LOCK_NAME]);
      await work();
      await client.query('select pg_advisory_unlock_all()');
    } finally {
      await client.end();
    }
  }

  private async isLockHeld(): Promise<boolean> {
    const { rows } = await this.database.db.execute<{ isHeld: boolean }>(
      sql`select not pg_try_advisory_xact_lock_shared(hashtext(${LOCK_NAME})) as "isHeld"`,
    );
    return rows[0]?.isHeld ?? false;
  }

  private until(time: number): number {
    return time - this.clock.now().getTime();
  }
}
