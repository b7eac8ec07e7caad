import type { Attempt, EvidenceState } from '@turnabout/shared';
import { type AnyColumn, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { evidence, partnerships, sides, users } from '../db/schema';

export type PartnershipRow = typeof partnerships.$inferSelect;
export type SideAttempt = Attempt & { autoApproved: boolean; showsObstacle: boolean };
export type Side = typeof sides.$inferSelect & { attempts: SideAttempt[] };

/** A partnership with everything that its record is counted from. A request has no sides. */
export type Swap = { partnership: PartnershipRow; sides: Side[] };

type PackedAttempt = [
  dayNumber: number,
  state: EvidenceState,
  sentMs: number,
  auto: boolean,
  obstacle: boolean,
];

export const membersOf = ({ requesterId, recipientId }: PartnershipRow) => [
  requesterId,
  recipientId,
];

export const partnerOf = ({ requesterId, recipientId }: PartnershipRow, userId: string) =>
  userId === requesterId ? recipientId : requesterId;

/** The stretch of time over which a partnership's days are counted. */
export const spanOf = (row: Pick<PartnershipRow, 'status' | 'startDate' | 'closedAt'>) => ({
  startDate: row.startDate,
  endedAt: row.status === 'ended' ? row.closedAt : null,
});

/** Selects one side's attempts, oldest first. */
export function attemptsOf(side: Record<'partnershipId' | 'userId', AnyColumn>) {
  const { dayNumber, state, submittedAt, autoApproved, showsObstacle } = evidence;
  const packed = sql`
    select coalesce(json_agg(
      json_build_array(${dayNumber}, ${state}, round(date_part('epoch', ${submittedAt}) * 1000),
        ${autoApproved}, ${showsObstacle})
      order by ${dayNumber}, ${evidence.attempt}), '[]')
    from ${evidence}
    where ${evidence.partnershipId} = ${side.partnershipId} and ${evidence.testerId} = ${side.userId}`;
  return sql`(${packed})`.mapWith(unpack);
}

function unpack(attempts: PackedAttempt[]): SideAttempt[] {
  return attempts.map(([dayNumber, state, submittedAt, autoApproved, showsObstacle]) => ({
    dayNumber,
    state,
    submittedAt,
    autoApproved,
    showsObstacle,
  }));
}

// Lock apps, then partnerships, then users, each in order of id, to keep deadlocks rare.

export const lockPartnerships = (tx: Tx, which: SQL | undefined) =>
  tx.select().from(partnerships).where(which).orderBy(partnerships.id).for('no key update');

export const lockUsers = (tx: Tx, userIds: string[]) =>
  tx
    .select({ id: users.id })
    .from(users)
    .where(isAmong(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');

/** Reads in a statement of its own, so that it sees all that was committed before the lock. */
export async function withSides(tx: Tx, locked: PartnershipRow[]): Promise<Swap[]> {
  const swaps = new Map<string, Swap>(
    locked.map((partnership) => [partnership.id, { partnership, sides: [] }]),
  );
  const started = locked.filter(({ startDate }) => startDate !== null).map(({ id }) => id);
  if (started.length > 0) {
    const found = await tx
      .select({ ...getTableColumns(sides), attempts: attemptsOf(sides) })
      .from(sides)
      .where(isAmong(sides.partnershipId, started));
    for (const side of found) swaps.get(side.partnershipId)?.sides.push(side);
  }
  return [...swaps.values()];
}
