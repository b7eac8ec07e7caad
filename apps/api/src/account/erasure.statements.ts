import { and, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import type { Tx } from '../db/database';
import {
  apps,
  blocks,
  dayWarnings,
  evidence,
  notifications,
  partnerships,
  users,
} from '../db/schema';
import { fileApps } from '../directory/directory';
import { hasMember } from '../partnerships/conditions';

/** The row stays, since partnerships, purchases and reports point at it. */
export async function emptyUser(tx: Tx, userId: string, deletedAt: Date): Promise<void> {
  await tx
    .update(users)
    .set({
      status: 'deleted',
      deletedAt,
      authSubject: null,
      displayName: null,
      bio: null,
      playEmail: null,
      pushToken: null,
      lastActiveOn: null,
    })
    .where(eq(users.id, userId));
  // Search keeps the owner's name beside each app, also beside those deleted long ago.
  await fileApps(tx, eq(apps.ownerId, userId));
}

/** Takes out their words and pictures. Day states stay, since partners' records rest on them. */
export async function eraseSwapContent(tx: Tx, userId: string): Promise<void> {
  await tx.update(partnerships).set({ note: null }).where(eq(partnerships.requesterId, userId));
  await tx
    .update(partnerships)
    .set({ endReason: null })
    .where(and(hasMember(userId), eq(partnerships.endedBy, userId)));

  await tx.update(evidence).set({ note: null, imageRefs: [] }).where(eq(evidence.testerId, userId));
  const theirSwaps = tx.select({ id: partnerships.id }).from(partnerships).where(hasMember(userId));
  await tx
    .update(evidence)
    .set({ rejectReason: null })
    .where(
      and(
        inArray(evidence.partnershipId, theirSwaps),
        ne(evidence.testerId, userId),
        isNotNull(evidence.rejectReason),
      ),
    );
}

/** Rows that mean nothing without the account. */
export async function removeOwnRows(tx: Tx, userId: string): Promise<void> {
  await tx.delete(notifications).where(eq(notifications.userId, userId));
  await tx.delete(dayWarnings).where(eq(dayWarnings.userId, userId));
  await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
}
