import { Injectable } from '@nestjs/common';
import { isDue, type NotificationType, type Obstacle, wasNudgedToday } from '@turnabout/shared';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { apps, sides, users } from '../db/schema';
import { Changes } from '../events/changes';
import { ApiError } from '../http/api.error';
import { Notifier } from '../notifications/notifier';
import { daysView } from './partnership.view';
import { notActive, PartnershipsService } from './partnerships.service';
import type { Side } from './swap';
import { noSuchPartnership, Swaps, type Turn } from './swaps';

/** A tester's way into their partner's closed test, and the nudge that keeps them there. */
@Injectable()
export class GettingInService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly swaps: Swaps,
    private readonly partnerships: PartnershipsService,
    private readonly notifier: Notifier,
    private readonly changes: Changes,
  ) {}

  sharePlayEmail(userId: string, id: string) {
    return this.whileActive(userId, id, async (tx, { mine, now }) => {
      if (!(await tx.$count(users, and(eq(users.id, userId), isNotNull(users.playEmail))))) {
        throw ApiError.conflict('no_play_email', 'Add your Play email first.');
      }
      await change(tx, mine, { playEmailSharedAt: mine.playEmailSharedAt ?? now });
    });
  }

  /** Also after completion. An address that is shared again has to be added again. */
  async withdrawPlayEmail(userId: string, id: string) {
    await this.swaps.act(userId, id, async (tx, { mine }) => {
      if (!mine?.playEmailSharedAt) return;
      await change(tx, mine, { playEmailSharedAt: null, admittedAt: null });
    });
    return this.partnerships.get(userId, id);
  }

  joinGroup(userId: string, id: string) {
    return this.whileActive(userId, id, async (tx, { mine, now }) => {
      const usesGroup = and(eq(apps.id, mine.testedAppId), eq(apps.admission, 'google_group'));
      if (!(await tx.$count(apps, usesGroup))) {
        throw ApiError.conflict('no_group', 'This test uses an email list. Share your Play email.');
      }
      await change(tx, mine, { admittedAt: mine.admittedAt ?? now });
    });
  }

  markAdded(ownerId: string, partnershipIds: string[]): Promise<void> {
    return this.database.transaction(async (tx) => {
      const myTesters = and(
        isAmong(sides.partnershipId, partnershipIds),
        eq(sides.partnerId, ownerId),
      );
      if ((await tx.$count(sides, myTesters)) < new Set(partnershipIds).size)
        throw noSuchPartnership();
      const added = await tx
        .update(sides)
        .set({ admittedAt: this.clock.now() })
        .where(and(myTesters, isNotNull(sides.playEmailSharedAt), isNull(sides.admittedAt)))
        .returning({ userId: sides.userId });
      this.changes.tell(tx, [ownerId, ...added.map(({ userId }) => userId)], ['partnerships']);
    });
  }

  async optIn(userId: string, id: string) {
    await this.swaps.act(userId, id, async (tx, turn) => {
      if (turn.mine?.optedInAt) return;
      await change(tx, requireActive(turn).mine, { optedInAt: turn.now });
    });
    return this.partnerships.get(userId, id);
  }

  /** Nobody installs a closed test without opting in, and whatever stood in the way is gone. */
  confirmInstall(userId: string, id: string) {
    return this.whileActive(userId, id, (tx, { mine, now }) =>
      change(tx, mine, {
        optedInAt: mine.optedInAt ?? now,
        installedAt: mine.installedAt ?? now,
        obstacleClearedAt: hasOpenObstacle(mine) ? now : undefined,
      }),
    );
  }

  /** Naming another cause does not restart the wait. */
  reportObstacle(userId: string, id: string, cause: Obstacle) {
    return this.whileActive(userId, id, async (tx, turn) => {
      const { mine, now } = turn;
      const isOpen = hasOpenObstacle(mine);
      if (isOpen && mine.obstacle === cause) return;
      await change(tx, mine, {
        obstacle: cause,
        obstacleReportedAt: isOpen ? undefined : now,
        obstacleClearedAt: null,
        installedAt: null,
      });
      await this.tellPartner(tx, turn, 'cannot_install', mine.testedAppId);
    });
  }

  nudge(userId: string, id: string) {
    return this.whileActive(userId, id, async (tx, turn) => {
      const { partnership, theirs, now } = turn;
      if (wasNudgedToday(theirs, now)) return;
      const { partnerDays, dayNumber } = daysView(partnership, [], theirs.attempts, now);
      if (!isDue(partnerDays, dayNumber)) {
        throw ApiError.conflict('nothing_due', 'Your partner has already sent today’s evidence.');
      }
      await change(tx, theirs, { nudgedAt: now });
      await this.tellPartner(tx, turn, 'nudge', theirs.testedAppId);
    });
  }

  private async whileActive(
    userId: string,
    id: string,
    work: (tx: Tx, turn: Required<Turn>) => Promise<void>,
  ) {
    await this.swaps.act(userId, id, (tx, turn) => work(tx, requireActive(turn)));
    return this.partnerships.get(userId, id);
  }

  private tellPartner(tx: Tx, turn: Turn, type: NotificationType, appId: string) {
    const { partnership, userId: actorId, partnerId: userId } = turn;
    return this.notifier.notify(tx, {
      userId,
      type,
      actorId,
      appId,
      partnershipId: partnership.id,
    });
  }
}

function requireActive({ mine, theirs, ...turn }: Turn): Required<Turn> {
  const { status } = turn.partnership;
  if (status !== 'active' || !mine || !theirs) throw notActive(status);
  return { ...turn, mine, theirs };
}

const hasOpenObstacle = (side: Side) => side.obstacle !== null && side.obstacleClearedAt === null;

async function change(tx: Tx, side: Side, values: Partial<typeof sides.$inferInsert>) {
  await tx
    .update(sides)
    .set(values)
    .where(and(eq(sides.partnershipId, side.partnershipId), eq(sides.userId, side.userId)));
}
