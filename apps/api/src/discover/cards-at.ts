import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/driver';
import { fixedLimit } from '../db/fixed-limit';
import type { AsJson, Fields, JsonOf } from '../db/json';
import { apps, users } from '../db/schema';

interface Lookup<Place, Columns> {
  /** Rows in output order. `where` refers to the current one as `place`. */
  places: SQL<Place>;
  /** Of `apps`, and of `users` as the owner. */
  columns: Columns;
  where: SQL | undefined;
  /** Chooses among several apps that fit one place. */
  orderBy?: SQL;
  count: number;
}

/** Looks up one app for each row of `places`, skipping rows with no match, up to `count` apps. */
function buildPageSubquery({ places, columns, where, orderBy, count }: Lookup<unknown, Fields>) {
  const fields = Object.entries(columns).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql`(
    select to_json(place) as place, to_json(card) as card
    from (${places}) as place cross join lateral (
      select ${sql.join(fields, sql`, `)}
      from ${apps} join ${users} on ${users.id} = ${apps.ownerId}
      where ${where} ${orderBy && sql`order by ${orderBy}`}
      limit 1
    ) as card
    ${fixedLimit(count)}
  ) as page`;
}

/** Selects each card as one JSON value, which the driver parses faster than separate columns. */
export function selectCardsAt<Place, Columns extends Fields>(
  db: Db,
  lookup: Lookup<Place, Columns>,
) {
  return db
    .select({ place: sql<AsJson<Place>>`page.place`, card: sql<JsonOf<Columns>>`page.card` })
    .from(buildPageSubquery(lookup));
}

/** Selects the same rows as `selectCardsAt`, as unparsed JSON text. */
export function selectUnparsedCardsAt(db: Db, lookup: Lookup<unknown, Fields>) {
  return db
    .select({ sortKeyJson: sql<string>`page.place::text`, cardJson: sql<string>`page.card::text` })
    .from(buildPageSubquery(lookup));
}
