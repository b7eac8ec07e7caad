import { and, eq, isNull } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { apps } from '../db/schema';

/** A request locks apps and then their owners, so whatever needs both takes the apps first. */
export const lockAppsOf = (tx: Tx, ownerId: string) =>
  tx
    .select({ id: apps.id })
    .from(apps)
    .where(and(eq(apps.ownerId, ownerId), isNull(apps.deletedAt)))
    .orderBy(apps.id)
    .for('no key update');
