import { Injectable } from '@nestjs/common';
import {
  DISCOVER_PAGE_SIZE,
  type endpoints,
  type InputOf,
  type ResultOf,
  searchWords,
} from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { isFindableBy } from '../apps/app.visibility';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { apps } from '../db/schema';
import { cursorInstant, decodeCursor, toPage } from '../http/cursor';
import { SerializedJson } from '../http/serialized-json';
import { selectUnparsedCardsAt } from './cards-at';
import { cardColumns } from './listing.columns';
import { ListingSerializer } from './listing.serializer';
import { isBoosted, placeSchema, placeValues, selectPlaces, type Shape } from './places';
import { type Match, searchValues } from './search';

type Query = InputOf<typeof endpoints.discoverApps>['query'];

const bookmarkSchema = z.object({ asOf: cursorInstant, isClose: z.boolean(), after: placeSchema });

/** PostgreSQL formats `at` with a UTC offset, which the cursor's schema does not accept. */
const sortKeySchema = placeSchema.extend({ at: z.coerce.date() });

const preparePage = (db: Db, shape: Shape, name: string) =>
  selectUnparsedCardsAt(db, {
    places: selectPlaces(shape),
    columns: cardColumns,
    where: sql`${apps.id} = place."appId" and (${isBoosted} is true) = place.boosted
      and ${isFindableBy(sql.placeholder('viewerId'))}`,
    count: DISCOVER_PAGE_SIZE + 1,
  }).prepare(name);

@Injectable()
export class DiscoverService {
  private readonly statements = new Map<string, ReturnType<typeof preparePage>>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly serializer: ListingSerializer,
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
        ...placeValues(bookmark?.after),
        ...(match && searchValues(words, match, category)),
      });
    };

    const exact = bookmark?.isClose ? [] : await read('exact');
    const isClose = bookmark?.isClose ?? (words.length > 0 && exact.length === 0);
    const rows = isClose ? await read('close') : exact;

    const { items, nextCursor } = toPage(rows, DISCOVER_PAGE_SIZE, ({ sortKeyJson }) => ({
      asOf,
      isClose,
      after: sortKeySchema.parse(JSON.parse(sortKeyJson)),
    }));
    const listings = items.map(({ cardJson }) => this.serializer.serializeCard(cardJson, asOf));
    return SerializedJson.fromFields<ResultOf<typeof endpoints.discoverApps>>({
      items: `[${listings.join(',')}]`,
      nextCursor: JSON.stringify(nextCursor),
      isClose: JSON.stringify(isClose),
    });
  }

  private statementFor(shape: Shape) {
    const name = ['discover', ...Object.values(shape)].join('_');
    const statement = this.statements.get(name) ?? preparePage(this.database.db, shape, name);
    this.statements.set(name, statement);
    return statement;
  }
}
