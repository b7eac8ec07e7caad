import { Injectable } from '@nestjs/common';
import { type CloseCause, excuseForLeaving } from '@turnabout/shared';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { onlyRow } from '../db/only-row';
import { apps, partnerships, sides, users } from '../db/schema';
import { Changes } from '../events/changes';
import { ApiError } from '../http/api.error';
import { Notifier } from '../notifications/notifier';
import { hasMember, isOpenAt } from './conditions';
import { daysView, obstacleOf } from './partnership.view';
import { Settler, STATUS_TOPICS } from './settler';
import {
  lockPartnerships,
  lockUsers,
  membersOf,
  partnerOf,
  type PartnershipRow,
  type Side,
  type Swap,
  withSides,
} from './swap';

/** A locked and settled partnership, as one member acts on it. */
export interface Turn {
  partnership: PartnershipRow;
  userId: string;
  partnerId: string;
  /** Each member as the other's tester, once the request has been accepted. */
  mine?: Side;
  theirs?: Side;
  now: Date;
}

export const noSuchPartnership = () => ApiError.notFound('This partnership could not be found.');

/** How every feature changes a partnership, or anything that its record is counted from. */
@Injectable()
export class Swaps {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settler: Settler,
    private readonly notifier: Notifier,
    private readonly changes: Changes,
  ) {}

  /**
   * Runs `work` in a transaction, under the partnership's lock. It is settled before and counted
   * again after, and both members' apps are told. A stranger gets a 404.
   */
  act<T>(userId: string, id: string, work: (tx: Tx, turn: Turn) => Promise<T>): Promise<T> {
    return this.database.transaction(async (tx) => {
      const lock = () => lockPartnerships(tx, and(eq(partnerships.id, id), hasMember(userId)));
      let [row] = await lock();
      if (!row) throw noSuchPartnership();
      if (row.closedAt) await requireAccount(tx, userId);
      const now = this.clock.now();
      if (row.settleAt && row.settleAt <= now) {
        await this.settler.settle(tx, [row], now);
        row = onlyRow(await lock());
      }

      const result = await work(tx, turnOf(onlyRow(await withSides(tx, [row])), userId, now));

      const after = onlyRow(await lock());
      await this.settler.settle(tx, [after], now);
      this.changes.tell(
        tx,
        membersOf(row),
        after.status === row.status ? ['partnerships'] : STATUS_TOPICS,
      );
      return result;
    });
  }

  /** Cancels an app's requests, or refuses while it is in a swap. Lock the app's row first. */
  async closeForApp(tx: Tx, appId: string): Promise<void> {
    const { ownerId } = onlyRow(
      await tx.select({ ownerId: apps.ownerId }).from(apps).where(eq(apps.id, appId)),
    );
    const hasApp = or(
      eq(partnerships.requesterAppId, appId),
      eq(partnerships.recipientAppId, appId),
    );
    await this.closeOpen(tx, ownerId, hasApp, (turn) => {
      if (turn.partnership.status === 'pending') return this.close(tx, turn, 'app_deleted');
      throw ApiError.conflict(
        'app_in_partnership',
        'This app is in an active partnership. Finish or leave it first.',
        { existingId: turn.partnership.id },
      );
    });
  }

  /** Has an app's testers opt in and install anew. Lock the app's row first. */
  async restartTest(tx: Tx, appId: string): Promise<void> {
    const testsIt = eq(sides.testedAppId, appId);
    const swapIds = tx.select({ id: sides.partnershipId }).from(sides).where(testsIt);
    await lockPartnerships(tx, inArray(partnerships.id, swapIds));
    await tx
      .update(sides)
      .set({
        restartedAt: this.clock.now(),
        testingSince: null,
        optedInAt: null,
        installedAt: null,
      })
      .where(testsIt);
  }

  /** Cancels the requests and ends the swaps of someone whose account is being deleted. */
  async closeForUser(tx: Tx, userId: string): Promise<void> {
    // Past ones too, since a late review or upload may be under way in them.
    await lockPartnerships(tx, hasMember(userId));
    await lockUsers(tx, [userId]);
    await this.closeOpen(tx, userId, undefined, (turn) => this.close(tx, turn, 'account_deleted'));
  }

  /** Closes all that is open between two people, just as if the first had done so by hand. */
  async closeBetween(tx: Tx, userId: string, otherId: string): Promise<void> {
    const shared = await lockPartnerships(tx, and(hasMember(userId), hasMember(otherId)));
    await withdrawPlayEmails(tx, shared);
    await lockUsers(tx, [userId, otherId]);
    await this.closeOpen(tx, userId, hasMember(otherId), (turn) =>
      this.close(tx, turn, turn.partnership.status === 'active' ? 'left' : 'withdrawn'),
    );
  }

  /** Cancels a pending request, or ends an active swap and tells the partner. */
  async close(
    tx: Tx,
    turn: Turn,
    closeCause: CloseCause,
    endReason?: string | null,
  ): Promise<void> {
    const { partnership, userId, partnerId, now } = turn;
    const { id } = partnership;
    const wasActive = partnership.status === 'active';
    const outcome = wasActive
      ? ({ status: 'ended', endedBy: userId, endReason, leftEarly: leavesEarly(turn) } as const)
      : ({ status: 'cancelled' } as const);
    await tx
      .update(partnerships)
      .set({ ...outcome, closeCause, closedAt: now, updatedAt: now })
      .where(eq(partnerships.id, id));
    if (!wasActive) return;

    await withdrawPlayEmails(tx, [partnership]);
    await this.notifier.notify(tx, {
      userId: partnerId,
      type: 'partner_left',
      actorId: userId,
      partnershipId: id,
    });
  }

  private async closeOpen(
    tx: Tx,
    userId: string,
    which: SQL | undefined,
    close: (turn: Turn) => Promise<void>,
  ): Promise<void> {
    const theirs = and(hasMember(userId), which);
    const locked = await lockPartnerships(
      tx,
      and(theirs, inArray(partnerships.status, ['pending', 'active'])),
    );
    const now = this.clock.now();
    await this.settler.settle(tx, locked, now);

    const open = await lockPartnerships(tx, and(theirs, isOpenAt(now)));
    for (const swap of await withSides(tx, open)) await close(turnOf(swap, userId, now));
    const closed = await lockPartnerships(
      tx,
      isAmong(
        partnerships.id,
        open.map(({ id }) => id),
      ),
    );
    await this.settler.settle(tx, closed, now);
    this.changes.tell(tx, closed.flatMap(membersOf), STATUS_TOPICS);
  }
}

/** The caller's account may have been deleted while they waited for the lock. */
async function requireAccount(tx: Tx, userId: string): Promise<void> {
  const isDeleted = and(eq(users.id, userId), eq(users.status, 'deleted'));
  if (await tx.$count(users, isDeleted)) throw ApiError.unauthorized();
}

async function withdrawPlayEmails(tx: Tx, rows: PartnershipRow[]): Promise<void> {
  const ids = rows.map(({ id }) => id);
  await tx.update(sides).set({ playEmailSharedAt: null }).where(isAmong(sides.partnershipId, ids));
}

function turnOf({ partnership, sides: both }: Swap, userId: string, now: Date): Turn {
  return {
    partnership,
    userId,
    partnerId: partnerOf(partnership, userId),
    mine: both.find((side) => side.userId === userId),
    theirs: both.find((side) => side.userId !== userId),
    now,
  };
}

function leavesEarly({ partnership, mine, theirs, now }: Turn): boolean {
  const days = daysView(partnership, mine?.attempts ?? [], theirs?.attempts ?? [], now);
  return excuseForLeaving({ ...days, myProgress: { obstacle: obstacleOf(mine) } }, now) === null;
}
