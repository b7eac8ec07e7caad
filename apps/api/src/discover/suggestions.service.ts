import { Injectable } from '@nestjs/common';
import { DAY_MS, idSchema, utcDateOf } from '@turnabout/shared';
import { z } from 'zod';
import { OwnApps } from '../apps/own-apps';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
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
  private readonly candidates;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
    private readonly ownApps: OwnApps,
  ) {
    this.candidates = selectCandidates(db, PAGE_SIZE + 1).prepare('suggested_partners');
  }

  async list(askerId: string, appId: string, cursor?: string) {
    const after = decodeCursor(cursor, ringPlace) ?? { leg: 0, personId: LOWEST_ID };
    await this.ownApps.require(askerId, appId);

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
