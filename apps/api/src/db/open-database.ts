import { join } from 'node:path';
import type { Settings } from '../config/settings';
import { StartupError } from '../config/startup.error';
import type { Log } from '../logging/log';
import { Database } from './database';
import { checkDevelopmentMark } from './development-mark';
import type { DatabaseDriver } from './driver';
import { openEmbedded } from './embedded.driver';
import { openPostgres } from './postgres.driver';

/** Opens the database that the settings name, unless one is given, and brings it up to date. */
export async function openDatabase(
  settings: Settings,
  log: Log,
  given?: DatabaseDriver,
): Promise<Database> {
  const driver =
    given ??
    (settings.DATABASE_URL
      ? openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log)
      : await openEmbedded({ folder: join(settings.DATA_DIR, 'database') }));
  try {
    if (driver.isEmbedded && settings.APP_MODE === 'production') {
      throw new StartupError('Production needs PostgreSQL, not the embedded database.');
    }
    await driver.migrate((db) => checkDevelopmentMark(db, settings.APP_MODE));
  } catch (error) {
    await driver.close();
    throw error;
  }
  return new Database(driver, log);
}
