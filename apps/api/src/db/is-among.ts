import { type AnyColumn, type SQL, sql } from 'drizzle-orm';

/** One parameter however many ids there are, where `inArray` sends one for each. */
export const isAmong = (column: AnyColumn, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;
