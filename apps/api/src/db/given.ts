import { sql } from 'drizzle-orm';

/** A placeholder whose value the planner cannot see, so that it keeps one plan for all calls. */
export const given = (name: string, type: string) =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;

/** No limit at all, but the planner cannot tell, and so reads an index in order instead of sorting. */
export const EXPECT_FEW = sql`limit (select null::int)`;
