import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { ChangeTopic } from '@turnabout/shared';
import { and, lte, type SQL } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { partnerships } from '../db/schema';
import { Changes } from '../events/changes';
import { Jobs } from '../jobs/jobs';
import { type Notice, Notifier } from '../notifications/notifier';
import { TesterCounter } from '../testers/tester-counter';
import { reckon, type Reckoning } from './reckoning';
import {
  approveOverdue,
  claimWarnings,
  hasChanged,
  movesCount,
  savePartnerships,
  saveRecords,
} from './settling.statements';
import {
  lockPartnerships,
  membersOf,
  partnerOf,
  type PartnershipRow,
  type Side,
  withSides,
} from './swap';

/** Small enough that a call which needs one of a batch's rows hardly waits. */
const BATCH_SIZE = 200;

/** Everything that shows where two people stand. */
export const STATUS_TOPICS: ChangeTopic[] = ['partnerships', 'me', 'myApps', 'listings', 'chat'];

@Injectable()
export class Settler implements OnModuleDestroy {
  private isStopping = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notifier: Notifier,
    private readonly changes: Changes,
    private readonly testers: TesterCounter,
    jobs: Jobs,
  ) {
    jobs.register('settle partnerships', () => this.settleAllDue());
  }

  /**
   * Records what the clock has decided for these locked rows: expiry, missed days, approval after
   * 48 hours and completion. It counts again from the evidence, so it is safe to repeat.
   */
  async settle(tx: Tx, locked: PartnershipRow[], now: Date): Promise<void> {
    const all = (await withSides(tx, locked)).map((swap) => reckon(swap, now));
    const rowsOf = (test: (reckoning: Reckoning) => boolean) =>
      all.filter(test).map(({ partnership }) => partnership);
    const closed = rowsOf(hasClosed);
    const moved = rowsOf((one) => hasClosed(one) || isRescheduled(one));
    const overdue = rowsOf(({ hasOverdueReviews }) => hasOverdueReviews);
    const recounted = all.flatMap(({ records }) => records.filter(hasChanged));

    await savePartnerships(tx, moved);
    await approveOverdue(
      tx,
      overdue.map(({ id }) => id),
      now,
    );
    const warned = await claimWarnings(
      tx,
      all.flatMap(({ stillDue }) => stillDue),
      now,
    );
    await this.notifier.notify(tx, ...closed.flatMap(closingNotices), ...warned.map(warning));
    await saveRecords(tx, recounted);
    const testedAppIds = recounted.filter(movesCount).map(({ side }) => side.testedAppId);
    await this.testers.recount(tx, testedAppIds);

    this.changes.tell(tx, closed.flatMap(membersOf), STATUS_TOPICS);
    this.changes.tell(tx, overdue.flatMap(membersOf), ['evidence']);
    const withNewRecord = recounted.flatMap(({ side }) => [side.userId, side.partnerId]);
    this.changes.tell(tx, [...moved.flatMap(membersOf), ...withNewRecord], ['partnerships', 'me']);
  }

  /** Does the job's work early for these partnerships, where a rule is about to count them. */
  async settleDue(tx: Tx, which: SQL | undefined, now: Date): Promise<void> {
    const locked = await lockPartnerships(tx, and(which, lte(partnerships.settleAt, now)));
    await this.settle(tx, locked, now);
  }

  onModuleDestroy(): void {
    this.isStopping = true;
  }

  private async settleAllDue(): Promise<void> {
    // Two runs, so that one counts while the other waits for the database. Like instances, they
    // share the work by skipping locked rows; the last run waits for any that are left.
    await Promise.all([this.drain(true), this.drain(true)]);
    await this.drain(false);
  }

  private async drain(skipLocked: boolean): Promise<void> {
    while (!this.isStopping && (await this.settleBatch(skipLocked))) await letOthersRun();
  }

  private settleBatch(skipLocked: boolean): Promise<boolean> {
    return this.database.transaction(async (tx) => {
      const locked = await tx
        .select()
        .from(partnerships)
        .where(lte(partnerships.settleAt, this.clock.now()))
        .orderBy(partnerships.settleAt)
        .limit(BATCH_SIZE)
        .for('no key update', skipLocked ? { skipLocked } : {});
      await this.settle(tx, locked, this.clock.now());
      return locked.length > 0;
    });
  }
}

const hasClosed = ({ partnership, stored }: Reckoning) => partnership.status !== stored.status;

const isRescheduled = ({ partnership, stored }: Reckoning) =>
  partnership.settleAt?.getTime() !== stored.settleAt?.getTime();

function closingNotices(row: PartnershipRow): Notice[] {
  const isComplete = row.status === 'completed';
  return (isComplete ? membersOf(row) : [row.requesterId]).map((userId) => ({
    userId,
    type: isComplete ? 'partnership_completed' : 'request_expired',
    actorId: partnerOf(row, userId),
    partnershipId: row.id,
  }));
}

function warning({ userId, partnershipId }: Side): Notice {
  return { userId, type: 'day_ending', partnershipId };
}
