import { and, desc, eq } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { evidence } from '../db/schema';

type TestersDay = Pick<typeof evidence.$inferSelect, 'partnershipId' | 'testerId' | 'dayNumber'>;

/** The attempt that decides a tester's day. */
export async function findLatestAttempt(tx: Tx, day: TestersDay) {
  const [latest] = await tx
    .select({ id: evidence.id })
    .from(evidence)
    .where(
      and(
        eq(evidence.partnershipId, day.partnershipId),
        eq(evidence.testerId, day.testerId),
        eq(evidence.dayNumber, day.dayNumber),
      ),
    )
    .orderBy(desc(evidence.attempt))
    .limit(1);
  return latest;
}
