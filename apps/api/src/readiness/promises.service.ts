import { Injectable } from '@nestjs/common';
import { isRunning } from '@turnabout/shared';
import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { isOwnedBy, noBlockBetween } from '../apps/app.visibility';
import { Clock } from '../clock/clock';
import type { Tx } from '../db/database';
import { apps, promises, testerMarks } from '../db/schema';
import { ApiError } from '../http/api.error';
import { notActive } from '../partnerships/partnerships.service';
import { Swaps } from '../partnerships/swaps';
import { lockTests } from '../testers/lock-tests';
import { type CalledPartner, callRoll } from '../testers/roll-call';
import { testFacts } from '../testers/test-facts';
import { TesterCounter } from '../testers/tester-counter';

/** A tester's word to stay opted in. It covers all of their swaps on one app. */
@Injectable()
export class PromisesService {
  constructor(
    private readonly clock: Clock,
    private readonly swaps: Swaps,
    private readonly counter: TesterCounter,
  ) {}

  make(testerId: string, partnershipId: string, neverOptedOut: boolean): Promise<void> {
    return this.swaps.act(testerId, partnershipId, async (tx, { partnership, mine, now }) => {
      if (!mine || partnership.status === 'ended') throw notActive(partnership.status);
      const { testedAppId: appId, partnerId } = mine;
      await lockTests(tx, [appId]);
      const [test] = await tx
        .select(testFacts)
        .from(apps)
        .where(and(eq(apps.id, appId), isOwnedBy(partnerId), noBlockBetween(testerId, partnerId)));
      const me = test && callRoll(test, now).partners.find(({ id }) => id === testerId);
      if (!me) throw ApiError.conflict('test_over', 'This test no longer needs you to stay.');
      if (me.isPromised) return;

      const optedInSince = vouchedSince(me, neverOptedOut, now);
      await tx
        .insert(promises)
        .values({ appId, testerId, promisedAt: now, optedInSince })
        .onConflictDoUpdate({
          target: [promises.testerId, promises.appId],
          targetWhere: isNull(promises.endedAt),
          set: { optedInSince },
        });
      await answer(tx, appId, testerId, { releasedAt: null });
      await this.counter.recount(tx, [appId]);
    });
  }

  takeBack(testerId: string, partnershipId: string): Promise<void> {
    return this.swaps.act(testerId, partnershipId, async (tx, { mine }) => {
      if (!mine) return;
      await lockTests(tx, [mine.testedAppId]);
      await answer(tx, mine.testedAppId, testerId);
      await this.end(
        tx,
        and(eq(promises.appId, mine.testedAppId), eq(promises.testerId, testerId)),
      );
    });
  }

  /** For a block: whatever either has promised the other. */
  endBetween(tx: Tx, oneId: string, otherId: string): Promise<void> {
    const madeBy = (testerId: string, ownerId: string) =>
      and(
        eq(promises.testerId, testerId),
        inArray(promises.appId, tx.select({ id: apps.id }).from(apps).where(isOwnedBy(ownerId))),
      );
    return this.end(tx, or(madeBy(oneId, otherId), madeBy(otherId, oneId)));
  }

  private async end(tx: Tx, which: SQL | undefined): Promise<void> {
    const isOpen = and(which, isNull(promises.endedAt));
    const open = await tx.select({ appId: promises.appId }).from(promises).where(isOpen);
    const appIds = open.map(({ appId }) => appId);
    await lockTests(tx, appIds);
    await tx.update(promises).set({ endedAt: this.clock.now() }).where(isOpen);
    await this.counter.recount(tx, appIds);
  }
}

/** A running swap speaks for itself. After one, the count starts now unless there was no break. */
function vouchedSince(tester: CalledPartner, neverOptedOut: boolean, now: Date) {
  const { runs, isInSwap, hasCompleted } = tester;
  const lapsed = runs.findLast((run) => !isRunning(run, now));
  if (lapsed && hasCompleted && neverOptedOut) return new Date(lapsed.from);
  return isInSwap ? null : now;
}

async function answer(tx: Tx, appId: string, testerId: string, also?: { releasedAt: null }) {
  await tx
    .update(testerMarks)
    .set({ hasAnswered: true, ...also })
    .where(and(eq(testerMarks.appId, appId), eq(testerMarks.testerId, testerId)));
}
