import { Injectable } from '@nestjs/common';
import { DAY_MS, idSchema, utcDateOf } from '@turnabout/shared';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isOwnedBy } from '../apps/app.visibility';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { apps } from '../db/schema';
import { ApiError } from '../http/api.error';
import { decodeCursor, toPage } from '../http/cursor';
import { RING_LEGS, selectCandidates } from './candidates';
import { lastActiveOf, WEEK_DAYS } from './last-active';
import { toListing } from './listing.columns';
import { LOWEST_ID } from './places';
import { rankPartners } from './rank-partners';

/** A page is ranked within itself, so it holds several times the twelve that anyone needs. */
const PAGE_SIZE = 50;

const ringPlace = z.object({ leg: z.int(), personId: idSchema });

@Injectable()
export class SuggestionsService {
  private readonly ownApp;
  private readonly candidates;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
  ) {
    this.ownApp = db
      .select({ id: apps.id })
      .from(apps)
      .where(and(eq(apps.id, sql.placeholder('appId')), isOwnedBy(sql.placeholder('askerId'))))
      .prepare('app_to_suggest_for');
    this.candidates = selectCandidates(db, PAGE_SIZE + 1).prepare('suggested_partners');
  }

  async list(askerId: string, appId: string, cursor?: string) {
    const after = decodeCursor(cursor, ringPlace) ?? { leg: 0, personId: LOWEST_ID };
    const [app] = await this.ownApp.execute({ askerId, appId });
    if (!app) throw ApiError.notFound();

    const now = this.clock.now();
    const startOf = (leg: number) => {
      if (leg === after.leg) return after.personId;
      return leg > after.leg ? LOWEST_ID : null;
    };
    const rows = await this.candidates.execute({
      askerId,
      appId,
      now,
      activeSince: utcDateOf(now.getTime() - (WEEK_DAYS - 1) * DAY_MS),
      ...Object.fromEntries(RING_LEGS.map((_, leg) => [`after${leg}`, startOf(leg)])),
    });

    const page = toPage(rows, PAGE_SIZE, ({ place }) => place);
    const people = page.items.map(({ card }) => ({
      ...card,
      lastActive: lastActiveOf(card.lastActiveOn, now),
    }));
    return { ...page, items: rankPartners(askerId, people).map((row) => toListing(row, now)) };
  }
}
