import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database, type Tx } from '../db/database';
import { onlyRow } from '../db/only-row';
import { apps } from '../db/schema';
import { fileApps } from '../directory/directory';
import { Changes } from '../events/changes';
import { ApiError } from '../http/api.error';
import { appColumns } from './app.columns';
import { partnershipCount, testerCount } from './app.counts';
import { isOwnedBy } from './app.visibility';

export type AppRow = typeof apps.$inferSelect;

const ownAppColumns = {
  ...appColumns,
  instructions: apps.instructions,
  clientId: apps.clientId,
  testerCount,
  activeCount: partnershipCount('active'),
  pendingCount: partnershipCount('pending'),
};

/** For a statement that is given an `appId` and an `ownerId`. */
export const isOwnersApp = and(
  eq(apps.id, sql.placeholder('appId')),
  isOwnedBy(sql.placeholder('ownerId')),
);

export const noSuchApp = () => ApiError.notFound('That app could not be found.');

/** Reads, locks and writes apps on behalf of their owner. */
@Injectable()
export class OwnApps {
  private readonly byOwner;
  private readonly owned;

  constructor(
    database: Database,
    private readonly changes: Changes,
  ) {
    this.byOwner = database.db
      .select(ownAppColumns)
      .from(apps)
      .where(isOwnedBy(sql.placeholder('ownerId')))
      .orderBy(apps.createdAt, apps.id)
      .prepare('apps_by_owner');
    this.owned = database.db
      .select({ id: apps.id })
      .from(apps)
      .where(isOwnersApp)
      .prepare('owned_app');
  }

  async require(ownerId: string, appId: string): Promise<void> {
    const [app] = await this.owned.execute({ ownerId, appId });
    if (!app) throw noSuchApp();
  }

  list(ownerId: string) {
    return this.byOwner.execute({ ownerId });
  }

  read(tx: Tx, appId: string) {
    return tx.select(ownAppColumns).from(apps).where(eq(apps.id, appId)).then(onlyRow);
  }

  /** Answers alike for an app that is missing, deleted or someone else's. */
  async lock(tx: Tx, ownerId: string, appId: string): Promise<AppRow> {
    const app = await this.lockEvenIfDeleted(tx, ownerId, appId);
    if (app.deletedAt) throw noSuchApp();
    return app;
  }

  async lockEvenIfDeleted(tx: Tx, ownerId: string, appId: string): Promise<AppRow> {
    const [app] = await tx
      .select()
      .from(apps)
      .where(and(eq(apps.id, appId), eq(apps.ownerId, ownerId)))
      .for('no key update');
    if (!app) throw noSuchApp();
    return app;
  }

  /** Changes a locked app, and has its owner's other devices catch up. */
  async write(tx: Tx, { id, ownerId }: AppRow, values: Partial<AppRow>): Promise<void> {
    // Setting the owner again changes nothing, and keeps an edit of no fields valid SQL.
    await tx
      .update(apps)
      .set({ ...values, ownerId })
      .where(eq(apps.id, id));
    await fileApps(tx, eq(apps.id, id));
    this.changes.tell(tx, [ownerId], ['myApps']);
  }
}
