import { Injectable } from '@nestjs/common';
import { MAX_OUTGOING_REQUESTS } from '@turnabout/shared';
import { and, sql } from 'drizzle-orm';
import { isFindableBy, isOwnedBy } from '../apps/app.visibility';
import { OwnApps } from '../apps/own-apps';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { apps, partnerships, sides } from '../db/schema';
import { isNotEngaged } from '../discover/candidates';
import { selectCardsAt } from '../discover/cards-at';
import { cardColumns, toListing } from '../discover/listing.columns';
import { statusAt } from '../partnerships/conditions';

const finishers = sql<{ personId: string }>`
  select ${sides.userId} as "personId", array_agg(${sides.ownAppId}) as "swappedAppIds"
  from ${sides} join ${partnerships} on ${partnerships.id} = ${sides.partnershipId}
  where ${sides.testedAppId} = ${sql.placeholder('appId')}
    and ${statusAt(sql.placeholder('now'))} = 'completed'
  group by 1 order by max(${partnerships.acceptedAt}) desc`;

/** Those who completed a swap with an app, each with the same app of theirs if it is still listed. */
@Injectable()
export class PastPartners {
  private readonly statement;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
    private readonly ownApps: OwnApps,
  ) {
    this.statement = selectCardsAt(db, {
      places: finishers,
      columns: cardColumns,
      where: and(
        isOwnedBy(sql`place."personId"`),
        isFindableBy(sql.placeholder('askerId')),
        isNotEngaged,
      ),
      orderBy: sql`${apps.id} <> all(place."swappedAppIds"), ${apps.createdAt} desc`,
      count: MAX_OUTGOING_REQUESTS,
    }).prepare('past_partners');
  }

  async of(askerId: string, appId: string) {
    await this.ownApps.require(askerId, appId);
    const now = this.clock.now();
    const rows = await this.statement.execute({ askerId, appId, now });
    return rows.map(({ card }) => toListing(card, now));
  }
}
