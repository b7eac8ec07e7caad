import type { Category } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { appRef } from './apps.schema';
import { instant } from './columns';
import { userRef } from './users.schema';

/**
 * Each app beside its owner's rank, so that one index gives "Most reliable" within a category.
 * Ranks change daily. Kept in `apps`, each change would lock the app and rewrite its search keys.
 */
export const appRanks = pgTable(
  'app_ranks',
  {
    id: appRef().primaryKey(),
    ownerId: userRef().notNull(),
    rank: integer().notNull(),
    category: text().$type<Category>().notNull(),
    listed: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (app) => [
    index('app_ranks_by_owner').on(app.ownerId),
    index('app_ranks_best')
      .on(app.rank, app.createdAt, app.id)
      .where(sql`${app.listed}`),
    index('app_ranks_best_in_category')
      .on(app.category, app.rank, app.createdAt, app.id)
      .where(sql`${app.listed}`),
  ],
);
