import { eq } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { digestPauses } from '../db/schema';

/** For a deleted account. */
export async function eraseDigestPauseOf(tx: Tx, userId: string): Promise<void> {
  await tx.delete(digestPauses).where(eq(digestPauses.userId, userId));
}
