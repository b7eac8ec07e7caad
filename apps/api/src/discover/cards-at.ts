import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/driver';
import { fixedLimit } from '../db/fixed-limit';
import type { AsJson, Fields, JsonOf } from '../db/json';
import { apps, users } from '../db/schema';

interface Lookup<Place, Columns> {
  /** Rows in the order wanted. `where` knows the current one as `place`. */
  places: SQL<Place>;
  /** Of `apps`, and of `users` as the owner. */
  columns: Columns;
  where: SQL | undefined;
  /** Chooses among several apps that fit one place. */
  orderBy?: SQL;
  count: number;
}

/**
 * Looks up an app for each place in turn, skipping those that have none, until it has `count`.
 * A row is JSON, which is much quicker to take in.
 */
export function selectCardsAt<Place, Columns extends Fields>(
  db: Db,
  { places, columns, where, orderBy, count }: Lookup<Place, Columns>,
) {
  const fields = Object.entries(columns).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return db.select({
    place: sql<AsJson<Place>>`page.place`,
    card: sql<JsonOf<Columns>>`page.card`,
  }).from(sql`(
    select to_json(place) as place, to_json(card) as card
    from (${places}) as place cross join lateral (
      select ${sql.join(fields, sql`, `)}
      from ${apps} join ${users} on ${users.id} = ${apps.ownerId}
      where ${where} ${orderBy && sql`order by ${orderBy}`}
      limit 1
    ) as card
    ${fixedLimit(count)}
  ) as page`);
}
