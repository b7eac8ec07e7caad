import { Injectable } from '@nestjs/common';
import { DAY_MS, NOTIFICATION_TOGGLES, type NotificationType } from '@turnabout/shared';
import { and, eq, inArray, isNull, lt, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { canGrowOld, notifications, users } from '../db/schema';
import { Changes } from '../events/changes';
import { defineEvent, publishing } from '../events/events';
import { Jobs } from '../jobs/jobs';

const KEPT_MS = 60 * DAY_MS;
const FORGOTTEN_AT_ONCE = 5000;

export interface Notice {
  /** Who is told. */
  userId: string;
  type: NotificationType;
  actorId?: string;
  partnershipId?: string;
  evidenceId?: string;
  appId?: string;
  feedbackId?: string;
  count?: number;
}

export const notified = defineEvent('notified', z.object({ userId: z.string(), id: z.string() }));

/**
 * The statement behind `notify`, for a write that needs no transaction. It takes a JSON array of
 * notices, each with its `toggle`. It makes none for a deleted user or a kind that is switched
 * off. Messages in one conversation fold into a single notification until it has been seen.
 */
export const notifying = (notices: SQL, now: Date | Placeholder) => sql`
  insert into ${notifications}
    (user_id, type, actor_id, partnership_id, evidence_id, app_id, feedback_id, count, created_at)
  select "userId", type, "actorId", "partnershipId", "evidenceId", "appId", "feedbackId",
    coalesce(notice.count, 1), ${now}
  from json_to_recordset(${notices}) as notice("userId" uuid, type text,
    toggle text, "actorId" uuid, "partnershipId" uuid, "evidenceId" uuid, "appId" uuid,
    "feedbackId" uuid, count int)
  where (
    select ${users.status} = 'active' and (${users.notifyPrefs} ->> toggle)::boolean
    from ${users} where ${users.id} = "userId"
  )
  on conflict (user_id, partnership_id) where type = 'message' and seen_at is null
  do update set count = ${notifications.count} + excluded.count, created_at = excluded.created_at
  returning ${publishing(notified, { userId: notifications.userId, id: notifications.id })}
`;

/** Writes notifications, in the transaction of the action that they tell of. */
@Injectable()
export class Notifier {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: Changes,
    jobs: Jobs,
  ) {
    jobs.register('forget old notifications', () => this.forgetOld());
  }

  async notify(tx: Tx, ...notices: Notice[]): Promise<void> {
    if (notices.length === 0) return;
    const batch = notices.map((notice) => ({
      ...notice,
      toggle: NOTIFICATION_TOGGLES[notice.type],
    }));
    await tx.execute(notifying(sql`${JSON.stringify(batch)}::text::json`, this.clock.now()));
  }

  markSeen(userId: string, ids: string[]): Promise<void> {
    return this.database.transaction((tx) => this.see(tx, userId, inArray(notifications.id, ids)));
  }

  /** Reading a conversation ends its run, so that the next message is news again. */
  markMessagesSeen(tx: Tx, userId: string, partnershipId: string): Promise<void> {
    const inConversation = eq(notifications.partnershipId, partnershipId);
    return this.see(tx, userId, and(inConversation, eq(notifications.type, 'message')));
  }

  async markDigested(userId: string, which: SQL): Promise<void> {
    await this.database.db
      .update(notifications)
      .set({ digestedAt: this.clock.now() })
      .where(and(eq(notifications.userId, userId), which));
  }

  private async forgetOld(): Promise<void> {
    const { db } = this.database;
    const longAgo = new Date(this.clock.now().getTime() - KEPT_MS);
    const old = db
      .select({ id: notifications.id })
      .from(notifications)
      .where(and(canGrowOld(notifications), lt(notifications.createdAt, longAgo)))
      .limit(FORGOTTEN_AT_ONCE)
      .for('update', { skipLocked: true });
    await db.delete(notifications).where(sql`${notifications.id} = any(array${old})`);
  }

  private async see(tx: Tx, userId: string, which?: SQL): Promise<void> {
    const seen = await tx
      .update(notifications)
      .set({ seenAt: this.clock.now() })
      .where(and(eq(notifications.userId, userId), isNull(notifications.seenAt), which))
      .returning({ id: notifications.id });
    if (seen.length > 0) this.changes.tell(tx, [userId], ['notifications']);
  }
}
