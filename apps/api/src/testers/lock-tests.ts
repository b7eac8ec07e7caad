import { sql } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { testerCounts } from '../db/schema';

/**
 * Makes changes to one app's test take turns, so that the second sees the first. Take it after
 * apps, partnerships and users, and before reading or writing a promise or a mark.
 */
export async function lockTests(tx: Tx, appIds: string[]): Promise<void> {
  await tx.execute(sql`
    insert into ${testerCounts} (app_id)
    select distinct id from unnest(${sql.param(appIds)}::uuid[]) as id order by id
    on conflict (app_id) do update set has_arrived = true where false`);
}
