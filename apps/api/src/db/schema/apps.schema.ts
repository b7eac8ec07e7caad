import { ADMISSIONS, APP_STATUSES, type Category, type TesterNeeds } from '@turnabout/shared';
import { type AnyColumn, sql } from 'drizzle-orm';
import { check, index, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from './columns';
import { images } from './images.schema';
import { userRef } from './users.schema';

export const appStatus = pgEnum('app_status', APP_STATUSES);
export const admission = pgEnum('admission', ADMISSIONS);

export const searchKeysOf = (app: Record<'searchText' | 'searchNames' | 'category', AnyColumn>) =>
  sql`search_keys(${app.searchText}, ${app.searchNames}, ${app.category})`;

export const apps = pgTable(
  'apps',
  {
    id: id(),
    ownerId: userRef().notNull(),
    clientId: uuid(),
    name: text().notNull(),
    packageName: text().notNull(),
    testLink: text().notNull(),
    description: text().notNull().default(''),
    category: text().$type<Category>().notNull(),
    iconId: uuid().references(() => images.id),
    status: appStatus().notNull().default('listed'),
    admission: admission().notNull().default('email_list'),
    groupLink: text(),
    instructions: text(),
    needs: jsonb().$type<TesterNeeds>().notNull().default({}),
    boostUntil: instant(),
    /** The latest purchase, which orders boosted apps among themselves. */
    boostedAt: instant(),
    createdAt: instant().notNull(),
    deletedAt: instant(),

    // Folded words, which `fileApps` keeps: all that search reads, and the app's and owner's names.
    searchText: text().notNull().default(''),
    searchNames: text().notNull().default(''),
  },
  (app) => {
    const listed = sql`${app.status} = 'listed'`;
    const kept = sql`${app.deletedAt} is null`;
    const everBoosted = sql`${listed} and ${app.boostedAt} is not null`;
    return [
      uniqueIndex('apps_package_per_owner').on(app.ownerId, app.packageName).where(kept),
      uniqueIndex('apps_client_id').on(app.ownerId, app.clientId).where(kept),
      index('apps_newest').on(app.createdAt, app.id).where(listed),
      index('apps_newest_in_category').on(app.category, app.createdAt, app.id).where(listed),
      index('apps_boosted').on(app.boostedAt, app.id, app.boostUntil).where(everBoosted),
      index('apps_boosted_in_category')
        .on(app.category, app.boostedAt, app.id, app.boostUntil)
        .where(everBoosted),
      index('apps_search')
        .using('gin', searchKeysOf(app))
        .with({ fastupdate: false })
        .where(listed),
      index('apps_by_icon')
        .on(app.iconId)
        .where(sql`${app.iconId} is not null`),
      check('apps_deleted_is_unlisted', sql`${kept} or not ${listed}`),
      check(
        'apps_group_has_link',
        sql`${app.admission} <> 'google_group' or ${app.groupLink} is not null`,
      ),
    ];
  },
);

export const appRef = () => uuid().references(() => apps.id);
