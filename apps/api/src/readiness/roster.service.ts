import { Injectable } from '@nestjs/common';
import {
  awaitsRelease,
  canBeAskedToStay,
  canCountAgain,
  DAY_MS,
  foldForSearch,
  MAX_OUTSIDE_TESTERS,
  MINUTE_MS,
  type NotificationType,
  type TesterGroup,
  wasAskedToStayToday,
} from '@turnabout/shared';
import { and, eq, isNull } from 'drizzle-orm';
import { OwnApps } from '../apps/own-apps';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { outsideTesters, promises, testerMarks } from '../db/schema';
import { Changes } from '../events/changes';
import { ApiError } from '../http/api.error';
import { Notifier } from '../notifications/notifier';
import { lockTests } from '../testers/lock-tests';
import { TesterCounter } from '../testers/tester-counter';
import { ReadinessService } from './readiness.service';

/** A device's idea of the server's time can run a little ahead. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;
const OLDEST_OPT_IN_MS = 5 * 365 * DAY_MS;

type Roster = Awaited<ReturnType<ReadinessService['of']>>;
type Partner = Roster['partners'][number];

/** What an owner can do about an app's testers. Each move answers with the new readiness. */
@Injectable()
export class RosterService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: Changes,
    private readonly notifier: Notifier,
    private readonly ownApps: OwnApps,
    private readonly counter: TesterCounter,
    private readonly readiness: ReadinessService,
  ) {}

  askToStay(
    ownerId: string,
    appId: string,
    { testerId, group }: { testerId?: string; group: TesterGroup },
  ) {
    return this.change(ownerId, appId, async (tx, roster, now) => {
      const testersByGroup = {
        at_risk: roster.partners.filter((tester) => tester.isAtRisk && !tester.hasDeclinedToStay),
        finished: roster.partners.filter(canCountAgain),
      };
      const selected = testerId ? [requirePartner(roster, testerId)] : testersByGroup[group];
      const asked = selected
        .filter(canBeAskedToStay)
        .filter((tester) => !wasAskedToStayToday(tester, now));
      await mark(tx, appId, asked, { askedToStayAt: now, hasAnswered: false, releasedAt: null });
      await this.tell(tx, ownerId, asked, 'stay_asked');
    });
  }

  release(ownerId: string, appId: string) {
    return this.change(ownerId, appId, async (tx, { partners }, now) => {
      const bound = partners.filter(awaitsRelease);
      await tx
        .update(promises)
        .set({ endedAt: now })
        .where(and(eq(promises.appId, appId), isNull(promises.endedAt)));
      await mark(tx, appId, bound, { releasedAt: now, askedToStayAt: null });
      const reachable = bound.filter(({ isReachable }) => isReachable);
      await this.tell(tx, ownerId, reachable, 'released');
    });
  }

  setCounted(ownerId: string, appId: string, testerId: string, isCounted: boolean) {
    return this.change(ownerId, appId, (tx, roster) =>
      mark(tx, appId, [requirePartner(roster, testerId)], { isCounted }),
    );
  }

  addOutsider(ownerId: string, appId: string, label: string, optedInAt: Date) {
    return this.change(ownerId, appId, async (tx, { outsiders }, now) => {
      const age = now.getTime() - optedInAt.getTime();
      if (age < -CLOCK_SLACK_MS) throw ApiError.badField('optedInAt', 'That day has not come yet.');
      if (age > OLDEST_OPT_IN_MS) throw ApiError.badField('optedInAt', 'Check the year.');

      const namesake = outsiders.find((one) => foldForSearch(one.label) === foldForSearch(label));
      if (namesake) {
        const message =
          'You already count someone by this name. If it is another person, add an initial.';
        throw ApiError.conflict('already_counted', message, {
          existingId: namesake.id,
          fields: { label: message },
        });
      }
      if (outsiders.length >= MAX_OUTSIDE_TESTERS) {
        const message = `An app can have up to ${MAX_OUTSIDE_TESTERS} outside testers.`;
        throw ApiError.conflict('too_many_testers', message);
      }
      await tx.insert(outsideTesters).values({ appId, label, optedInAt });
    });
  }

  removeOutsider(ownerId: string, appId: string, id: string) {
    return this.change(ownerId, appId, async (tx) => {
      await tx
        .delete(outsideTesters)
        .where(and(eq(outsideTesters.appId, appId), eq(outsideTesters.id, id)));
    });
  }

  private async change(
    ownerId: string,
    appId: string,
    work: (tx: Tx, roster: Roster, now: Date) => Promise<void>,
  ): Promise<Roster> {
    await this.database.transaction(async (tx) => {
      await this.ownApps.lock(tx, ownerId, appId);
      await lockTests(tx, [appId]);
      await work(tx, await this.readiness.of(ownerId, appId, tx), this.clock.now());
      await this.counter.recount(tx, [appId], 'owner');
    });
    return this.readiness.of(ownerId, appId);
  }

  private async tell(tx: Tx, actorId: string, partners: Partner[], type: NotificationType) {
    const notices = partners.map(({ id, partnershipId }) => ({
      userId: id,
      type,
      actorId,
      partnershipId,
    }));
    await this.notifier.notify(tx, ...notices);
    const userIds = partners.map(({ id }) => id);
    this.changes.tell(tx, userIds, ['partnerships']);
  }
}

function requirePartner({ partners }: Roster, testerId: string): Partner {
  const partner = partners.find(({ id }) => id === testerId);
  if (!partner) throw ApiError.notFound('That tester could not be found.');
  return partner;
}

async function mark(
  tx: Tx,
  appId: string,
  partners: Partner[],
  set: Partial<typeof testerMarks.$inferInsert>,
): Promise<void> {
  if (partners.length === 0) return;
  await tx
    .insert(testerMarks)
    .values(partners.map(({ id }) => ({ ...set, appId, testerId: id })))
    .onConflictDoUpdate({ target: [testerMarks.appId, testerMarks.testerId], set });
}
