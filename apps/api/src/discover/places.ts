import { type DiscoverSort, idSchema } from '@turnabout/shared';
import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { EXPECT_FEW, given } from '../db/given';
import { appRanks, apps } from '../db/schema';
import { cursorInstant } from '../http/cursor';
import { hasCategoryKey, hasSearchKeys, type Match, MATCHES } from './search';

/** Where an app stands in Discover, which runs from the highest place to the lowest. */
export const placeSchema = z.object({
  boosted: z.boolean(),
  rank: z.int32(),
  at: cursorInstant,
  appId: idSchema,
});
type Place = z.output<typeof placeSchema>;

/** What decides a statement's text. Everything else is a placeholder. */
export type Shape = { sort: DiscoverSort; inCategory: boolean; match?: Match };

/**
 * How far down the list a search reads before it turns to the index. At 100,000 apps, that takes
 * about as long as fetching all the matches of a word that is too scarce to fill a page by then.
 */
const SEARCH_REACH = { overall: sql`1000`, inCategory: sql`250` };

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const TOP = { boosted: true, rank: 2 ** 31 - 1, at: 'infinity', appId: LOWEST_ID };
const BOTTOM = { at: '-infinity', appId: LOWEST_ID };

const asOf = given('asOf', 'timestamptz');

/** Judged when the first page was read, so a Boost that starts or ends later moves nothing. */
export const isBoosted = sql`(${apps.boostedAt} <= ${asOf} and ${apps.boostUntil} > ${asOf})`;

/** Fills the placeholders of `selectPlaces` for the places below `after`. */
export function placeValues(after?: Place) {
  const from = after ?? TOP;
  const [boost, rest] = from.boosted ? [from, TOP] : [BOTTOM, from];
  return {
    ...from,
    boostAt: boost.at,
    boostId: boost.appId,
    restRank: rest.rank,
    restAt: rest.at,
    restId: rest.appId,
  };
}

/**
 * Places, highest first. Each part of a `union all` is read in turn
 * and only as far as needed, so a page costs the same however long the list is. A boosted app is
 * also given at its ordinary place, for the caller to drop.
 *
 * A common word fills its page from the head of the list. A word that does not is rare enough for
 * all its matches to be fetched from the index and sorted.
 */
export function selectPlaces(shape: Shape): SQL<Place> {
  const place = sql`boosted, rank, at, app_id as "appId"`;
  if (!shape.match) return sql`select ${place} from (${inOrder(shape, sql`true`)}) as list`;

  const matches = MATCHES[shape.match];
  const reach = shape.inCategory ? SEARCH_REACH.inCategory : SEARCH_REACH.overall;
  return sql`
    with head as materialized (${inOrder(shape, matches)} limit ${reach})
    select ${place} from head where matches
    union all (
      select * from (${allMatches(shape, matches)}) as found
      where (select count(*) from head) = ${reach}
        and app_id not in (select app_id from head where matches)
        and (boosted, rank, at, app_id) < (${given('boosted', 'boolean')}, ${given('rank', 'int')},
          ${given('at', 'timestamptz')}, ${given('appId', 'uuid')})
      order by boosted desc, rank desc, at desc, app_id desc
    )`;
}

const isWanted = ({ inCategory }: Shape, category: AnyColumn) =>
  inCategory ? sql`${category} = ${given('category', 'text')}` : sql`true`;

const isListed = (shape: Shape) =>
  sql`${apps.status} = 'listed' and ${isWanted(shape, apps.category)}`;

function inOrder(shape: Shape, matches: SQL): SQL {
  const restFrom = sql`${given('restAt', 'timestamptz')}, ${given('restId', 'uuid')}`;
  const boosted = sql`
    select true as boosted, 0 as rank, ${apps.boostedAt} as at, ${apps.id} as app_id,
      ${matches} as matches
    from ${apps}
    where ${isListed(shape)} and ${isBoosted} and (${apps.boostedAt}, ${apps.id})
      < (${given('boostAt', 'timestamptz')}, ${given('boostId', 'uuid')})
    order by ${apps.boostedAt} desc, ${apps.id} desc`;
  const newest = sql`
    select false, 0, ${apps.createdAt}, ${apps.id}, ${matches}
    from ${apps}
    where ${isListed(shape)} and (${apps.createdAt}, ${apps.id}) < (${restFrom})
    order by ${apps.createdAt} desc, ${apps.id} desc`;
  const reliable = sql`
    select false, ${appRanks.rank}, ${appRanks.createdAt}, ${appRanks.id},
      (select ${matches} from ${apps} where ${apps.id} = ${appRanks.id})
    from ${appRanks}
    where ${appRanks.listed} and ${isWanted(shape, appRanks.category)}
      and (${appRanks.rank}, ${appRanks.createdAt}, ${appRanks.id})
        < (${given('restRank', 'int')}, ${restFrom})
    order by ${appRanks.rank} desc, ${appRanks.createdAt} desc, ${appRanks.id} desc`;

  return sql`(${boosted} ${EXPECT_FEW}) union all (${{ newest, reliable }[shape.sort]} ${EXPECT_FEW})`;
}

/** The category is among the keys. Asked of the column, it would draw the planner off the index. */
function allMatches(shape: Shape, matches: SQL): SQL {
  const rank =
    shape.sort === 'reliable'
      ? sql`(select ${appRanks.rank} from ${appRanks} where ${appRanks.id} = ${apps.id})`
      : sql`0`;
  return sql`
    select ${isBoosted} is true as boosted,
      case when ${isBoosted} then 0 else ${rank} end as rank,
      case when ${isBoosted} then ${apps.boostedAt} else ${apps.createdAt} end as at,
      ${apps.id} as app_id
    from ${apps}
    where ${apps.status} = 'listed' and ${hasSearchKeys} and ${matches}
      and ${shape.inCategory ? hasCategoryKey : sql`true`}`;
}
