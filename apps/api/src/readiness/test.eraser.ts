import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { outsideTesters, promises, sides, testerMarks } from '../db/schema';
import { Changes } from '../events/changes';
import { lockTests } from '../testers/lock-tests';
import { TesterCounter } from '../testers/tester-counter';

@Injectable()
export class TestEraser {
  constructor(
    private readonly changes: Changes,
    private readonly counter: TesterCounter,
  ) {}

  /** For apps that are deleted, or whose test starts again. */
  async eraseTestsOf(tx: Tx, appIds: string[]): Promise<void> {
    await lockTests(tx, appIds);
    const concerned = [];
    for (const table of [promises, testerMarks]) {
      concerned.push(
        ...(await tx
          .delete(table)
          .where(isAmong(table.appId, appIds))
          .returning({ id: table.testerId })),
      );
    }
    await tx.delete(outsideTesters).where(isAmong(outsideTesters.appId, appIds));
    await this.counter.recount(tx, appIds, 'owner');
    const testerIds = concerned.map(({ id }) => id);
    this.changes.tell(tx, testerIds, ['partnerships']);
  }

  /** For a deleted account: its part in other people's tests. */
  async eraseTester(tx: Tx, testerId: string): Promise<void> {
    const tested = await tx
      .selectDistinct({ appId: sides.testedAppId })
      .from(sides)
      .where(eq(sides.userId, testerId));
    const appIds = tested.map(({ appId }) => appId);
    await lockTests(tx, appIds);
    await tx.delete(testerMarks).where(eq(testerMarks.testerId, testerId));
    await tx.delete(promises).where(eq(promises.testerId, testerId));
    await this.counter.recount(tx, appIds);
  }
}
