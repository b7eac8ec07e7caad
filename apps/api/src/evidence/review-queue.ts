import { Injectable } from '@nestjs/common';
import { dayEndsAt, REVIEW_WINDOW_MS } from '@turnabout/shared';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { appLabelColumns } from '../apps/app.columns';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { apps, evidence, partnerships, sides, users } from '../db/schema';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { evidenceColumns, toEvidence } from './evidence.view';

const PAGE_SIZE = 60;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const earlier = alias(evidence, 'earlier');

const isTryBefore = and(
  eq(earlier.partnershipId, evidence.partnershipId),
  eq(earlier.testerId, evidence.testerId),
  eq(earlier.dayNumber, evidence.dayNumber),
  eq(earlier.attempt, sql`${evidence.attempt} - 1`),
);

// By way of the sides, because no index finds the apps that an owner has deleted.
const isForMyApp = sql`${evidence.appId} = any(array(
  select distinct ${sides.ownAppId} from ${sides} where ${sides.userId} = ${sql.placeholder('userId')}))`;

// The 48 hours keep it short. A limit would be a parameter, and have it planned on every call.
const prepareQueue = (db: Db) =>
  db
    .select({
      ...evidenceColumns,
      tester: {
        id: users.id,
        displayName: users.displayName,
        completedCount: users.completedCount,
        dueDays: users.dueDays,
        approvedDays: users.approvedDays,
      },
      app: appLabelColumns(apps),
      earlierReason: earlier.rejectReason,
      startDate: sql<string>`${partnerships.startDate}::text`,
      closedAt: partnerships.closedAt,
    })
    .from(evidence)
    .innerJoin(apps, eq(apps.id, evidence.appId))
    .innerJoin(users, eq(users.id, evidence.testerId))
    .innerJoin(partnerships, eq(partnerships.id, evidence.partnershipId))
    .leftJoin(earlier, isTryBefore)
    .where(
      and(
        isForMyApp,
        sql`${evidence.state} = 'submitted' and cardinality(${evidence.imageRefs}) > 0`,
        sql`(${evidence.submittedAt}, ${evidence.id}) > (${sql.placeholder('time')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(evidence.submittedAt, evidence.id)
    .prepare('review_queue');

/** What awaits one person's review, across all their partnerships, closed ones included. */
@Injectable()
export class ReviewQueue {
  private readonly statement;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
  ) {
    this.statement = prepareQueue(db);
  }

  async list(userId: string, cursor?: string) {
    const now = this.clock.now();
    const oldest = new Date(now.getTime() - REVIEW_WINDOW_MS);
    const place = decodeCursor(cursor, timeAndId);
    const [time, id] = place && place[0] >= oldest ? place : [oldest, LOWEST_ID];

    const rows = await this.statement.execute({ userId, time, id });
    const proofs = rows.map((row) => {
      const dayEnd = dayEndsAt(row.startDate, row.dayNumber);
      const resubmitUntil = row.closedAt && row.closedAt < dayEnd ? row.closedAt : dayEnd;
      return Object.assign(toEvidence(row, now), { resubmitUntil });
    });
    return toPage(proofs, PAGE_SIZE, (proof) => [proof.submittedAt, proof.id]);
  }
}
