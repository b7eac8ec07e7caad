import { eq } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { notifications } from '../db/schema';

/** For a deleted account. What others were told about it holds only ids, and stays. */
export async function eraseNotificationsOf(tx: Tx, userId: string): Promise<void> {
  await tx.delete(notifications).where(eq(notifications.userId, userId));
}
