import type { Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { fixes } from '../db/schema';

/** For deleted apps. */
export async function eraseFixesOf(tx: Tx, appIds: string[]): Promise<void> {
  await tx.delete(fixes).where(isAmong(fixes.appId, appIds));
}
