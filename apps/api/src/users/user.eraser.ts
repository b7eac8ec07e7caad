import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { appRanks, apps, users } from '../db/schema';
import { fileApps } from '../directory/directory';

/** The row stays, since partnerships, purchases and reports point at it. */
export async function eraseUser(tx: Tx, userId: string, deletedAt: Date): Promise<void> {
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
  const filed = tx.select({ id: appRanks.id }).from(appRanks).where(eq(appRanks.ownerId, userId));
  await fileApps(tx, inArray(apps.id, filed));
}
