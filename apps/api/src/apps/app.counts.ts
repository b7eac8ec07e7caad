import { sql } from 'drizzle-orm';
import { apps, partnerships, testerCounts } from '../db/schema';

// Each is a subquery on the row of `apps` that the query around it selects. The SQL is nested,
// because Drizzle drops table names from the top level of a single-table select.

const testers = sql`
  select ${testerCounts.testerCount} from ${testerCounts} where ${testerCounts.appId} = ${apps.id}`;

/** The people who count toward the app's twelve. */
export const testerCount = sql<number>`coalesce((${testers}), 0)`;

export const partnershipCount = (status: 'pending' | 'active') => {
  const swaps = sql`
    select count(*) from ${partnerships}
    where ${partnerships.status} = ${status} and (
      (${partnerships.requesterId} = ${apps.ownerId} and ${partnerships.requesterAppId} = ${apps.id})
      or (${partnerships.recipientId} = ${apps.ownerId} and ${partnerships.recipientAppId} = ${apps.id})
    )`;
  return sql<number>`(${swaps})::int`;
};
