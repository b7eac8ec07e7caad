import { reuseHint } from '@turnabout/shared';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { evidence, images, type Reuses } from '../db/schema';
import { ApiError } from '../http/api.error';
import type { PreparedImage } from '../images/prepare-image';

type FirstUse = Reuses[string] | undefined;

/** For each picture, where the tester first sent the same pixels in this partnership, if ever. */
export async function findFirstUses(
  tx: Tx,
  { partnershipId, testerId }: { partnershipId: string; testerId: string },
  pictures: PreparedImage[],
): Promise<FirstUse[]> {
  const hashes = pictures.map(({ pixelHash }) => pixelHash);
  const uses = await tx
    .select({
      evidenceId: evidence.id,
      imageId: images.id,
      dayNumber: evidence.dayNumber,
      pixelHash: images.pixelHash,
    })
    .from(evidence)
    .innerJoin(images, sql`${images.id} = any(${evidence.imageRefs})`)
    .where(
      and(
        eq(evidence.partnershipId, partnershipId),
        eq(evidence.testerId, testerId),
        inArray(images.pixelHash, hashes),
      ),
    )
    .orderBy(desc(evidence.submittedAt));
  const earliest = new Map(uses.map(({ pixelHash, ...use }) => [pixelHash, use]));
  return hashes.map((hash) => earliest.get(hash));
}

export function reusesOf(imageIds: string[], firstUses: FirstUse[]): Reuses {
  const reuses: Reuses = {};
  for (const [index, id] of imageIds.entries()) {
    if (firstUses[index]) reuses[id] = firstUses[index];
  }
  return reuses;
}

/** Its `fields` name each reused picture by position: `images.0`. */
export function refuseReuse(firstUses: FirstUse[], today: number): void {
  const fields: Record<string, string> = {};
  for (const [index, use] of firstUses.entries()) {
    if (use) fields[`images.${index}`] = reuseHint(use.dayNumber, today);
  }
  if (Object.keys(fields).length === 0) return;
  const message = 'You have sent the same image to this partner before.';
  throw ApiError.conflict('reused_screenshot', message, { fields });
}
