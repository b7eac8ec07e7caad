import { sql } from 'drizzle-orm';

/** Drizzle's own is a parameter, for which PostgreSQL plans a prepared statement on every call. */
export const fixedLimit = (count: number | 'all') => sql.raw(`limit ${count}`);
