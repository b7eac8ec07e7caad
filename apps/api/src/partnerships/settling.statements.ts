import { REVIEW_WINDOW_MS, trackRecordSchema, utcDateOf } from '@turnabout/shared';
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { dayWarnings, evidence, partnerships, sides, users } from '../db/schema';
import { rerankApps } from '../directory/directory';
import type { Reckoning } from './reckoning';
import { lockUsers, type PartnershipRow, type Side } from './swap';

// Each of these writes a whole batch in a fixed number of statements, and none for an empty one.

const COUNTERS = trackRecordSchema.keyof().options;
type Counter = (typeof COUNTERS)[number];

const eachCounter = <Value>(valueOf: (counter: Counter) => Value) =>
  Object.fromEntries(COUNTERS.map((counter) => [counter, valueOf(counter)]));

const listCounters = (write: (name: SQL) => SQL) =>
  sql.join(
    COUNTERS.map((counter) => write(sql`${sql.identifier(counter)}`)),
    sql`, `,
  );

const counterColumns = listCounters((name) => sql`${name} integer`);

export async function savePartnerships(tx: Tx, rows: PartnershipRow[]): Promise<void> {
  if (rows.length === 0) return;
  const fresh = JSON.stringify(rows, [
    'id',
    'status',
    'closeCause',
    'closedAt',
    'updatedAt',
    'settleAt',
  ]);
  await tx
    .update(partnerships)
    .set({
      status: sql`fresh.status`,
      closeCause: sql`fresh."closeCause"`,
      closedAt: sql`fresh."closedAt"`,
      updatedAt: sql`fresh."updatedAt"`,
      settleAt: sql`fresh."settleAt"`,
    })
    .from(
      sql`json_to_recordset(${fresh}::text::json) as fresh(id uuid, status partnership_status,
        "closeCause" close_cause, "closedAt" timestamptz, "updatedAt" timestamptz, "settleAt" timestamptz)`,
    )
    .where(eq(partnerships.id, sql`fresh.id`));
}

export async function approveOverdue(tx: Tx, partnershipIds: string[], now: Date): Promise<void> {
  if (partnershipIds.length === 0) return;
  const closesAt = sql`${evidence.submittedAt} + ${REVIEW_WINDOW_MS} * interval '1 millisecond'`;
  await tx
    .update(evidence)
    .set({ state: 'approved', autoApproved: true, reviewedAt: closesAt })
    .where(
      and(
        isAmong(evidence.partnershipId, partnershipIds),
        eq(evidence.state, 'submitted'),
        lt(closesAt, now),
      ),
    );
}

type SideRecord = Reckoning['records'][number];

/** Whether the tested app's count may be different now. */
export const movesCount = ({ side, record, testingSince }: SideRecord): boolean =>
  side.activeCount !== record.activeCount ||
  side.testingSince?.getTime() !== testingSince?.getTime();

export const hasChanged = (fresh: SideRecord): boolean =>
  movesCount(fresh) || COUNTERS.some((counter) => fresh.side[counter] !== fresh.record[counter]);

/** Stores each side's new count, and adds the difference to its user's totals. */
export async function saveRecords(tx: Tx, records: Reckoning['records']): Promise<void> {
  if (records.length === 0) return;
  const counts = records.map(({ side: { partnershipId, userId }, record, testingSince }) => ({
    partnershipId,
    userId,
    testingSince,
    ...record,
  }));
  await tx
    .update(sides)
    .set({
      ...eachCounter((counter) => sql`fresh.${sql.identifier(counter)}`),
      testingSince: sql`fresh."testingSince"`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(counts)}::text::json)
        as fresh("partnershipId" uuid, "userId" uuid, "testingSince" timestamptz, ${counterColumns})`,
    )
    .where(
      sql`(${sides.partnershipId}, ${sides.userId}) = (fresh."partnershipId", fresh."userId")`,
    );

  const steps = records.map(({ side, record }) => ({
    id: side.userId,
    ...eachCounter((counter) => record[counter] - side[counter]),
  }));
  // The partner too: one action can settle twice, and must not take the two locks out of order.
  await lockUsers(
    tx,
    records.flatMap(({ side }) => [side.userId, side.partnerId]),
  );
  await tx
    .update(users)
    .set(eachCounter((counter) => sql`${users[counter]} + gain.${sql.identifier(counter)}`))
    .from(
      sql`(select id, ${listCounters((name) => sql`sum(${name}) as ${name}`)}
        from json_to_recordset(${JSON.stringify(steps)}::text::json) as step(id uuid, ${counterColumns})
        group by id) as gain`,
    )
    .where(eq(users.id, sql`gain.id`));
  await rerankApps(
    tx,
    steps.map(({ id }) => id),
  );
}

/** Keeps one of these sides for each user who has not yet been warned today. */
export async function claimWarnings(tx: Tx, due: Side[], now: Date): Promise<Side[]> {
  if (due.length === 0) return [];
  const warnedOn = utcDateOf(now);
  const byUser = new Map(due.map((side) => [side.userId, side]));
  const claimed = await tx
    .insert(dayWarnings)
    .values([...byUser.keys()].sort().map((userId) => ({ userId, warnedOn })))
    .onConflictDoUpdate({
      target: dayWarnings.userId,
      set: { warnedOn },
      setWhere: lt(dayWarnings.warnedOn, warnedOn),
    })
    .returning({ userId: dayWarnings.userId });
  return claimed.flatMap(({ userId }) => byUser.get(userId) ?? []);
}
