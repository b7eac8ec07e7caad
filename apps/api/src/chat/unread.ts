import { type SQLWrapper, sql } from 'drizzle-orm';
import type { Db } from '../db/driver';
import { given } from '../db/given';
import { readMarkers } from '../db/schema';

export const totalUnread = (userId: SQLWrapper) => sql<number>`(
  select coalesce(sum(marker.unread_count), 0)::int from ${readMarkers} marker
  where marker.user_id = ${userId}
)`;

/** The counts of several markers, which are named by two arrays side by side. */
export function prepareUnreadTotals(db: Db) {
  const { userId, partnershipId, lastReadSeq: readSeq, unreadCount } = readMarkers;
  return db
    .select({
      userId,
      partnershipId,
      readSeq,
      unreadCount,
      totalUnread: totalUnread(sql`read_markers.user_id`),
    })
    .from(readMarkers)
    .where(
      sql`(${userId}, ${partnershipId}) in (select * from unnest(
        ${given('userIds', 'uuid[]')}, ${given('partnershipIds', 'uuid[]')}
      ))`,
    )
    .prepare('unread_totals');
}
