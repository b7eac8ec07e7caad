import { and, eq } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { dayWarnings, partnerships } from '../db/schema';
import { hasMember } from './conditions';

/** For a deleted account: what it wrote when asking and leaving, and when it was last warned. */
export async function eraseSwapNotesOf(tx: Tx, userId: string): Promise<void> {
  await tx.update(partnerships).set({ note: null }).where(eq(partnerships.requesterId, userId));
  await tx
    .update(partnerships)
    .set({ endReason: null })
    .where(and(hasMember(userId), eq(partnerships.endedBy, userId)));
  await tx.delete(dayWarnings).where(eq(dayWarnings.userId, userId));
}
