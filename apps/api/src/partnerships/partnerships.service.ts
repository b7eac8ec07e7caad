import { Injectable } from '@nestjs/common';
import { PARTNERSHIP_STATUSES, type PartnershipStatus } from '@turnabout/shared';
import { and, eq, sql } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { partnerships } from '../db/schema';
import { ApiError } from '../http/api.error';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { statusAt } from './conditions';
import { selectAsMember } from './partnership.query';
import { toView } from './partnership.view';
import { noSuchPartnership, Swaps } from './swaps';

const PAGE_SIZE = 50;

@Injectable()
export class PartnershipsService {
  private readonly byId;
  private readonly newest;
  private readonly older;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
    private readonly swaps: Swaps,
  ) {
    const id = sql.placeholder('id');
    const wanted = sql`${sql.placeholder('statuses')}::text[]::partnership_status[]`;
    // The first half can use an index: the clock only ever changes a pending or active one.
    const hasStatus = sql`${partnerships.status} = any(${wanted} || '{pending,active}')
      and ${statusAt(sql.placeholder('now'))} = any(${wanted})`;
    const isOlder = sql`(${partnerships.createdAt}, ${partnerships.id}) < (${sql.placeholder('createdAt')}, ${id})`;

    this.byId = selectAsMember(db, eq(partnerships.id, id), 1).prepare('partnership_by_id');
    this.newest = selectAsMember(db, hasStatus, PAGE_SIZE + 1).prepare('newest_partnerships');
    this.older = selectAsMember(db, and(hasStatus, isOlder), PAGE_SIZE + 1).prepare(
      'older_partnerships',
    );
  }

  async get(userId: string, id: string) {
    const [row] = await this.byId.execute({ userId, id });
    if (!row) throw noSuchPartnership();
    return toView(row, this.clock.now());
  }

  async list(userId: string, query: { status?: PartnershipStatus[]; cursor?: string }) {
    const after = decodeCursor(query.cursor, timeAndId);
    const now = this.clock.now();
    const filter = { userId, now, statuses: query.status ?? PARTNERSHIP_STATUSES };
    const rows = await (after
      ? this.older.execute({ ...filter, createdAt: after[0], id: after[1] })
      : this.newest.execute(filter));
    const views = rows.map((row) => toView(row, now));
    return toPage(views, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
  }

  async leave(userId: string, id: string, reason?: string | null) {
    await this.swaps.act(userId, id, async (tx, turn) => {
      const { status } = turn.partnership;
      if (status === 'active') await this.swaps.close(tx, turn, 'left', reason);
      else if (status !== 'ended') throw notActive(status);
    });
    return this.get(userId, id);
  }
}

export function notActive(status: PartnershipStatus): ApiError {
  const isOver = status === 'completed' || status === 'ended';
  return ApiError.conflict(
    'not_active',
    isOver ? `This partnership has already ${status}.` : 'This partnership has not started.',
  );
}
