import { sql } from 'drizzle-orm';
import type { Settings } from '../config/settings';
import { StartupError } from '../config/startup.error';
import type { Db } from './driver';

/**
 * Keeps development and real data apart. A development server shows every sign-in code and moves
 * the clock, so it only opens a database that it made, and production never opens such a one.
 */
export async function checkDevelopmentMark(db: Db, mode: Settings['APP_MODE']): Promise<void> {
  const { rows } = await db.execute<{ isMarked: boolean; hasTables: boolean }>(sql`
    select
      exists (select from pg_namespace where nspname = 'turnabout_dev') as "isMarked",
      exists (
        select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
      ) as "hasTables"
  `);
  const [found] = rows;

  if (mode === 'production' && found?.isMarked) {
    throw new StartupError(
      'DATABASE_URL names a database that a development server made. Production needs its own.',
    );
  }
  if (mode === 'production' || found?.isMarked) return;
  if (found?.hasTables) {
    throw new StartupError(
      'DATABASE_URL names a database with tables that no development server made. Use an empty one.',
    );
  }
  await db.execute(sql`create schema turnabout_dev`);
}
