import { and, eq, isNotNull } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { evidence, sides } from '../db/schema';

/** For a deleted account. The verdicts stay, since partners' records rest on them. */
export async function eraseEvidenceOf(tx: Tx, userId: string): Promise<void> {
  await tx
    .update(evidence)
    .set({ note: null, imageRefs: [], reuses: {} })
    .where(eq(evidence.testerId, userId));
  await tx
    .update(evidence)
    .set({ rejectReason: null })
    .from(sides)
    .where(
      and(
        eq(sides.userId, userId),
        eq(evidence.partnershipId, sides.partnershipId),
        eq(evidence.testerId, sides.partnerId),
        isNotNull(evidence.rejectReason),
      ),
    );
}
