import type { NotificationType } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { appRef } from './apps.schema';
import { id, instant } from './columns';
import { evidenceRef } from './evidence.schema';
import { partnershipRef } from './partnerships.schema';
import { userRef } from './users.schema';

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
    count: integer().notNull().default(1),
    createdAt: instant().notNull(),
    seenAt: instant(),
  },
  (notification) => [
    index('notifications_newest').on(notification.userId, notification.createdAt, notification.id),
    uniqueIndex('notifications_one_run_of_messages')
      .on(notification.userId, notification.partnershipId)
      .where(sql`${notification.type} = 'message' and ${notification.seenAt} is null`),
  ],
);
