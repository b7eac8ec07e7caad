import { sql } from 'drizzle-orm';
import { apps, partnerships, sides } from '../db/schema';

// Each is a subquery on the row of `apps` that the query around it selects. The SQL is nested,
// because Drizzle drops table names from the top level of a single-table select.

const testers = sql`
  select count(distinct ${sides.userId}) from ${sides}
  join ${partnerships} on ${partnerships.id} = ${sides.partnershipId}
  where ${sides.testedAppId} = ${apps.id} and ${partnerships.status} = 'active'`;

/** The people who count toward the app's twelve. Two swaps with one person are one tester. */
export const testerCount = sql<number>`(${testers})::int`;

export const partnershipCount = (status: 'pending' | 'active') => {
  const swaps = sql`
    select count(*) from ${partnerships}
    where ${partnerships.status} = ${status} and (
      (${partnerships.requesterId} = ${apps.ownerId} and ${partnerships.requesterAppId} = ${apps.id})
      or (${partnerships.recipientId} = ${apps.ownerId} and ${partnerships.recipientAppId} = ${apps.id})
    )`;
  return sql<number>`(${swaps})::int`;
};
