import { type SQLWrapper, sql } from 'drizzle-orm';
import { readMarkers } from '../db/schema';

export const totalUnread = (userId: SQLWrapper) => sql<number>`(
  select coalesce(sum(marker.unread_count), 0)::int from ${readMarkers} marker
  where marker.user_id = ${userId}
)`;
