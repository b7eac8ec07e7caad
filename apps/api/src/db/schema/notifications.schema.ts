import type { NotificationType } from '@turnabout/shared';
import { type AnyColumn, sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { appRef } from './apps.schema';
import { id, instant } from './columns';
import { evidenceRef } from './evidence.schema';
import { partnershipRef } from './partnerships.schema';
import { fixes } from './readiness.schema';
import { userRef } from './users.schema';

/** Of a kind that goes by mail if it is missed, and neither seen nor dealt with by a digest. */
export const awaitsDigest = (row: Record<'type' | 'seenAt' | 'digestedAt', AnyColumn>) =>
  sql`${row.type} in ('request_received', 'request_accepted', 'evidence_rejected', 'nudge') and ${row.seenAt} is null and ${row.digestedAt} is null`;

/** A run of unseen messages is kept. Leaving it out also spares each send an index entry. */
export const canGrowOld = (row: Record<'type' | 'seenAt', AnyColumn>) =>
  sql`(${row.type} <> 'message' or ${row.seenAt} is not null)`;

/** A notification points at what happened and copies no text, so erasing the source erases it. */
export const notifications = pgTable(
  'notifications',
  {
    id: id(),
    userId: userRef().notNull(),
    type: text().$type<NotificationType>().notNull(),
    actorId: userRef(),
    partnershipId: partnershipRef(),
    evidenceId: evidenceRef(),
    appId: appRef(),
    /** Reopening the feedback takes back the news that it was fixed. */
    feedbackId: uuid().references(() => fixes.feedbackId, { onDelete: 'cascade' }),
    count: integer().notNull().default(1),
    createdAt: instant().notNull(),
    seenAt: instant(),
    /** When a digest carried it, or passed it over for good. */
    digestedAt: instant(),
  },
  (notification) => [
    index('notifications_newest').on(notification.userId, notification.createdAt, notification.id),
    index('notifications_unseen')
      .on(notification.userId, notification.createdAt, notification.id)
      .where(sql`${notification.seenAt} is null`),
    index('notifications_to_mail')
      .on(notification.userId, notification.createdAt)
      .where(awaitsDigest(notification)),
    index('notifications_oldest').on(notification.createdAt).where(canGrowOld(notification)),
    index('notifications_by_feedback')
      .on(notification.feedbackId)
      .where(sql`${notification.feedbackId} is not null`),
    uniqueIndex('notifications_one_run_of_messages')
      .on(notification.userId, notification.partnershipId)
      .where(sql`${notification.type} = 'message' and ${notification.seenAt} is null`),
  ],
);

/** After a digest, its user gets no other until this time. */
export const digestPauses = pgTable('digest_pauses', {
  userId: userRef().primaryKey(),
  until: instant().notNull(),
});
