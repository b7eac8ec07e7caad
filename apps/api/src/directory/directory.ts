import { searchWords } from '@turnabout/shared';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { appRanks, apps, users } from '../db/schema';

/** Brings search and the "Most reliable" order in line with these apps and their owners' names. */
export async function fileApps(tx: Tx, which: SQL | undefined): Promise<void> {
  const rows = await tx
    .select({ app: apps, ownerName: users.displayName, rank: users.reliabilityRank })
    .from(apps)
    .innerJoin(users, eq(users.id, apps.ownerId))
    .where(which)
    .orderBy(apps.id)
    .for('no key update', { of: apps });

  for (const { app, ownerName, rank } of rows) {
    const names = [app.name, ownerName ?? ''];
    await tx
      .update(apps)
      .set({
        searchText: toSearchable([...names, app.packageName, app.description]),
        searchNames: toSearchable(names.flatMap(wordsOfName)),
      })
      .where(eq(apps.id, app.id));

    const shelf = { category: app.category, listed: app.status === 'listed' };
    await tx
      .insert(appRanks)
      .values({ ...shelf, id: app.id, ownerId: app.ownerId, createdAt: app.createdAt, rank })
      .onConflictDoUpdate({ target: appRanks.id, set: shelf });
  }
}

/** Moves these people's apps to where their records now put them. */
export async function rerankApps(tx: Tx, ownerIds: string[]): Promise<void> {
  await tx
    .update(appRanks)
    .set({ rank: users.reliabilityRank })
    .from(users)
    .where(
      and(
        inArray(users.id, ownerIds),
        eq(appRanks.ownerId, users.id),
        ne(appRanks.rank, users.reliabilityRank),
      ),
    );
}

const toSearchable = (texts: string[]) => searchWords(texts.join(' ')).join(' ');

/** People type "Tide Clock" and "TideClock" for each other, so a name is kept both ways. */
function wordsOfName(name: string): string[] {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const humps = words.flatMap((word) => word.split(/(?<=\p{Ll})(?=\p{Lu})/u));
  return [...words, ...humps, words.join('')];
}
