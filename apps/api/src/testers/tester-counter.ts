import { Injectable } from '@nestjs/common';
import { earliestApplyAt } from '@turnabout/shared';
import { and, eq, lte, not, sql } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { apps, testerCounts } from '../db/schema';
import { Changes } from '../events/changes';
import { Jobs } from '../jobs/jobs';
import { type Notice, Notifier } from '../notifications/notifier';
import { lockTests } from './lock-tests';
import { callRoll } from './roll-call';
import { testFacts } from './test-facts';

const ARRIVALS_AT_ONCE = 200;

/** Keeps each app's stored count, and tells its owner of a drop and of the day to apply. */
@Injectable()
export class TesterCounter {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notifier: Notifier,
    private readonly changes: Changes,
    jobs: Jobs,
  ) {
    jobs.register('announce days to apply', async () => {
      while (await this.announceArrivals());
    });
  }

  /** Call it last in a transaction. An owner is not told of a drop that was their own choice. */
  async recount(tx: Tx, appIds: string[], cause?: 'owner'): Promise<void> {
    if (appIds.length === 0) return;
    await lockTests(tx, appIds);
    const now = this.clock.now();
    const tests = await tx
      .select({ ...testFacts, stored: testerCounts })
      .from(apps)
      .innerJoin(testerCounts, eq(testerCounts.appId, apps.id))
      .where(isAmong(apps.id, appIds));

    const notices: Notice[] = [];
    const counts = tests.map(({ stored, ...facts }) => {
      const { optIns, releasedAt } = callRoll(facts, now);
      const testerCount = optIns.length;
      const applyAt = earliestApplyAt(optIns);
      const hasArrived = applyAt !== null && applyAt <= now;

      const about = { userId: facts.ownerId, appId: facts.appId };
      if (testerCount < stored.testerCount && cause !== 'owner' && !releasedAt) {
        notices.push({ ...about, type: 'testers_dropped', count: testerCount });
      }
      if (hasArrived && !stored.hasArrived) notices.push({ ...about, type: 'ready_to_apply' });
      return { appId: facts.appId, testerCount, applyAt, hasArrived };
    });

    await saveCounts(tx, counts);
    await this.notifier.notify(tx, ...notices);
    const owners = tests.map(({ ownerId }) => ownerId);
    this.changes.tell(tx, owners, ['myApps', 'partnerships']);
  }

  private announceArrivals(): Promise<boolean> {
    return this.database.transaction(async (tx) => {
      const due = await tx
        .select({ appId: testerCounts.appId })
        .from(testerCounts)
        .where(and(lte(testerCounts.applyAt, this.clock.now()), not(testerCounts.hasArrived)))
        .limit(ARRIVALS_AT_ONCE);
      const appIds = due.map(({ appId }) => appId);
      await this.recount(tx, appIds);
      return due.length === ARRIVALS_AT_ONCE;
    });
  }
}

async function saveCounts(tx: Tx, counts: (typeof testerCounts.$inferSelect)[]): Promise<void> {
  await tx.execute(sql`
    update ${testerCounts}
    set (tester_count, apply_at, has_arrived) = ("testerCount", "applyAt", "hasArrived")
    from json_to_recordset(${JSON.stringify(counts)}::text::json)
      as fresh("appId" uuid, "testerCount" int, "applyAt" timestamptz, "hasArrived" boolean)
    where app_id = "appId"`);
}
