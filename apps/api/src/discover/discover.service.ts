import { Injectable } from '@nestjs/common';
import { DISCOVER_PAGE_SIZE, type endpoints, type InputOf, searchWords } from '@turnabout/shared';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isFindableBy } from '../apps/app.visibility';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { apps, users } from '../db/schema';
import { cursorInstant, decodeCursor, toPage } from '../http/cursor';
import { cardColumns, toListing } from './listing.columns';
import { isBoosted, placeSchema, placeValues, selectPlaces, type Shape } from './places';
import { type Match, searchValues } from './search';

type Query = InputOf<typeof endpoints.discoverApps>['query'];

const bookmarkSchema = z.object({ asOf: cursorInstant, isClose: z.boolean(), after: placeSchema });

function selectPage(db: Db, shape: Shape) {
  const place = db
    .select({
      boosted: sql<boolean>`boosted`.as('boosted'),
      rank: sql<number>`rank`.as('rank'),
      at: sql`at`.mapWith(apps.createdAt).as('at'),
      appId: sql<string>`app_id`.as('app_id'),
    })
    .from(sql`(${selectPlaces(shape)}) as places`)
    .as('place');
  // The limit keeps this a lookup for each place in turn, and so keeps their order.
  const card = db
    .select(cardColumns)
    .from(apps)
    .innerJoin(users, eq(users.id, apps.ownerId))
    .where(
      and(
        eq(apps.id, place.appId),
        sql`(${isBoosted} is true) = ${place.boosted}`,
        isFindableBy(sql.placeholder('viewerId')),
      ),
    )
    .limit(1)
    .as('card');
  return db
    .select()
    .from(place)
    .crossJoinLateral(card)
    .limit(DISCOVER_PAGE_SIZE + 1);
}

@Injectable()
export class DiscoverService {
  private readonly statements = new Map<
    string,
    ReturnType<ReturnType<typeof selectPage>['prepare']>
  >();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async list(viewerId: string, { cursor, category, q = '', sort = 'newest' }: Query) {
    const bookmark = decodeCursor(cursor, bookmarkSchema);
    const asOf = bookmark?.asOf ?? this.clock.now();
    const words = searchWords(q);
    const read = (wanted: Match) => {
      const match = words.length > 0 ? wanted : undefined;
      const shape = { sort, inCategory: category !== undefined, match };
      return this.statementFor(shape).execute({
        viewerId,
        asOf,
        category,
        ...placeValues(shape, bookmark?.after),
        ...(match && searchValues(words, match)),
      });
    };

    const exact = bookmark?.isClose ? [] : await read('exact');
    const isClose = bookmark?.isClose ?? (words.length > 0 && exact.length === 0);
    const rows = isClose ? await read('close') : exact;

    const page = toPage(rows, DISCOVER_PAGE_SIZE, ({ place }) => ({ asOf, isClose, after: place }));
    return { ...page, isClose, items: page.items.map(({ card }) => toListing(card, asOf)) };
  }

  private statementFor(shape: Shape) {
    const name = ['discover', ...Object.values(shape)].join('_');
    const statement =
      this.statements.get(name) ?? selectPage(this.database.db, shape).prepare(name);
    this.statements.set(name, statement);
    return statement;
  }
}
