import { Injectable } from '@nestjs/common';
import type { Stay } from '@turnabout/shared';
import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import { appLabelColumns } from '../apps/app.columns';
import { noBlockBetween } from '../apps/app.visibility';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import {
  apps,
  partnerships,
  promises,
  sides,
  testerCounts,
  testerMarks,
  users,
} from '../db/schema';
import { isActiveAt } from '../partnerships/conditions';
import { isInCurrentTest } from '../testers/test-facts';

const testerId = sql.placeholder('testerId');

const myApps = sql`array(
  select ${promises.appId} from ${promises} where ${promises.testerId} = ${testerId}
  union select ${testerMarks.appId} from ${testerMarks} where ${testerMarks.testerId} = ${testerId}
)`;

const state = sql<Stay['state'] | null>`case
  when ${testerMarks.askedToStayAt} is not null and not ${testerMarks.hasAnswered} then 'asked'
  when ${promises.id} is not null then 'promised'
  when ${testerMarks.releasedAt} >= ${partnerships.acceptedAt} then 'released'
end`;

/** The tests that one person was asked to stay in, promised to, or was released from. */
@Injectable()
export class StayList {
  private readonly statement;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
  ) {
    this.statement = db
      .selectDistinctOn([sides.testedAppId], {
        state,
        app: { ...appLabelColumns(apps), testLink: apps.testLink },
        owner: { id: users.id, displayName: users.displayName },
        partnershipId: partnerships.id,
        isInSwap: isActiveAt(sql.placeholder('now')),
        testerCount: testerCounts.testerCount,
        earliestApplyAt: testerCounts.applyAt,
      })
      .from(sides)
      .innerJoin(partnerships, eq(partnerships.id, sides.partnershipId))
      .innerJoin(apps, and(eq(apps.id, sides.testedAppId), isNull(apps.deletedAt)))
      .innerJoin(users, eq(users.id, apps.ownerId))
      .innerJoin(testerCounts, eq(testerCounts.appId, apps.id))
      .leftJoin(
        testerMarks,
        and(eq(testerMarks.appId, apps.id), eq(testerMarks.testerId, testerId)),
      )
      .leftJoin(
        promises,
        and(eq(promises.appId, apps.id), eq(promises.testerId, testerId), isNull(promises.endedAt)),
      )
      .where(
        and(
          eq(sides.userId, testerId),
          sql`${sides.testedAppId} = any(${myApps})`,
          ne(partnerships.status, 'ended'),
          isInCurrentTest,
          noBlockBetween(testerId, apps.ownerId),
        ),
      )
      .orderBy(sides.testedAppId, desc(partnerships.acceptedAt))
      .prepare('stays_of_tester');
  }

  async of(testerId: string) {
    const rows = await this.statement.execute({ testerId, now: this.clock.now() });
    return rows.flatMap(({ state, ...stay }) => (state ? { ...stay, state } : []));
  }
}
