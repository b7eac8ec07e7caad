import { Injectable } from '@nestjs/common';
import type { AppLabel } from '@turnabout/shared';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { appLabelColumns } from '../apps/app.columns';
import { testerCount } from '../apps/app.counts';
import { isViewableBy } from '../apps/app.visibility';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { apps, users } from '../db/schema';
import { ApiError } from '../http/api.error';
import { lastActiveOf } from './last-active';
import { cardColumns, toListing } from './listing.columns';

const other = alias(apps, 'other');
const label = appLabelColumns(other);

const otherApps = sql<AppLabel[]>`(
  select coalesce(json_agg(
    json_build_object('id', ${label.id}, 'name', ${label.name}, 'iconUrl', ${label.iconUrl})
    order by ${other.createdAt} desc
  ), '[]')
  from ${apps} as ${other}
  where ${other.ownerId} = ${apps.ownerId} and ${other.id} <> ${apps.id}
    and ${other.deletedAt} is null and ${other.status} = 'listed'
)`;

@Injectable()
export class ListingDetailService {
  private readonly byId;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
  ) {
    this.byId = db
      .select({
        ...cardColumns,
        testerCount,
        otherApps,
        bio: users.bio,
        activeCount: users.activeCount,
        leftEarlyCount: users.leftEarlyCount,
        reviewsGiven: users.reviewsGiven,
        approvalsGiven: users.approvalsGiven,
        lastActiveOn: users.lastActiveOn,
      })
      .from(apps)
      .innerJoin(users, eq(users.id, apps.ownerId))
      .where(and(eq(apps.id, sql.placeholder('appId')), isViewableBy(sql.placeholder('viewerId'))))
      .prepare('listing_detail');
  }

  async get(viewerId: string, appId: string) {
    const [row] = await this.byId.execute({ viewerId, appId });
    if (!row) throw ApiError.notFound();
    const now = this.clock.now();
    return toListing({ ...row, lastActive: lastActiveOf(row.lastActiveOn, now) }, now);
  }
}
