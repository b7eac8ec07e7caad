import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { HOUR_MS, NOTIFICATION_TOGGLES } from '@turnabout/shared';
import { and, eq, gt, like, lte, notExists, sql } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { digestPauses, notifications, users } from '../db/schema';
import { Mailer } from '../delivery/mailer';
import { Jobs } from '../jobs/jobs';
import { Log } from '../logging/log';
import { selectNotifications } from '../notifications/notification.query';
import { Notifier } from '../notifications/notifier';
import { inGoodStanding } from '../users/users.service';
import { isOverdue, stillMatters } from './digest.conditions';
import { DigestWriter } from './digest.writer';

const MAILS_AT_ONCE = 5;

/** Mails people what they have missed, since nothing can reach an app that is closed. */
@Injectable()
export class DigestService implements OnModuleDestroy {
  private isStopping = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notifier: Notifier,
    private readonly writer: DigestWriter,
    private readonly mailer: Mailer,
    private readonly log: Log,
    jobs: Jobs,
  ) {
    jobs.register('mail digests', () => this.sendAllDue());
  }

  onModuleDestroy(): void {
    this.isStopping = true;
  }

  private async sendAllDue(): Promise<void> {
    while (!this.isStopping) {
      const now = this.clock.now();
      const claimed = await this.claim(now);
      if (claimed.length === 0) return;
      await Promise.all(claimed.map(({ userId }) => this.serve(userId, now)));
    }
  }

  /**
   * A user's hour starts before their mail is sent. So only one instance sends it, and one that
   * fails, or dies with its server, is tried again when the hour is over.
   */
  private claim(now: Date) {
    const { db } = this.database;
    const until = new Date(now.getTime() + HOUR_MS);
    const pause = db
      .select()
      .from(digestPauses)
      .where(and(eq(digestPauses.userId, notifications.userId), gt(digestPauses.until, now)));
    const due = db
      .selectDistinct({
        userId: notifications.userId,
        until: sql`${until}::timestamptz`.as('until'),
      })
      .from(notifications)
      .where(and(isOverdue(now), notExists(pause)))
      .orderBy(notifications.userId)
      .limit(MAILS_AT_ONCE);
    return db
      .insert(digestPauses)
      .select(due)
      .onConflictDoUpdate({
        target: digestPauses.userId,
        set: { until },
        setWhere: lte(digestPauses.until, now),
      })
      .returning();
  }

  private async serve(userId: string, now: Date): Promise<void> {
    const mail = await this.mailFor(userId, now);
    try {
      if (mail) await this.mailer.send(mail);
    } catch (error) {
      this.log.error('A digest was not sent', error, { userId });
      return;
    }
    await this.notifier.markDigested(userId, isOverdue(now));
    if (!mail) await this.database.db.delete(digestPauses).where(eq(digestPauses.userId, userId));
  }

  private async mailFor(userId: string, now: Date) {
    const { db } = this.database;
    const wantsMail = and(
      inGoodStanding,
      eq(users.mailDigest, true),
      like(users.authSubject, '%@%'),
    );
    const [user] = await db
      .select({ address: users.authSubject, toggles: users.notifyPrefs })
      .from(users)
      .where(and(eq(users.id, userId), wantsMail));
    if (!user?.address) return undefined;

    const missed = await selectNotifications(
      db,
      eq(notifications.userId, userId),
      isOverdue(now),
      stillMatters(now),
    );
    const wanted = missed.filter(({ type }) => user.toggles[NOTIFICATION_TOGGLES[type]]);
    return this.writer.write(userId, user.address, wanted);
  }
}
