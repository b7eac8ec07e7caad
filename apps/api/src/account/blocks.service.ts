import { Injectable } from '@nestjs/common';
import { and, desc, eq, or, sql } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { blocks, sides, users } from '../db/schema';
import { Changes } from '../events/changes';
import { ApiError } from '../http/api.error';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { STATUS_TOPICS } from '../partnerships/settler';
import { Swaps } from '../partnerships/swaps';
import { PromisesService } from '../readiness/promises.service';

const PAGE_SIZE = 100;

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: Changes,
    private readonly swaps: Swaps,
    private readonly promises: PromisesService,
  ) {}

  async list(blockerId: string, cursor?: string) {
    const after = decodeCursor(cursor, timeAndId);
    const rows = await this.database.db
      .select({ id: users.id, displayName: users.displayName, blockedAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(
        and(
          eq(blocks.blockerId, blockerId),
          after && sql`(${blocks.createdAt}, ${blocks.blockedId}) < (${after[0]}, ${after[1]})`,
        ),
      )
      .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
      .limit(PAGE_SIZE + 1);
    return toPage(rows, PAGE_SIZE, ({ blockedAt, id }) => [blockedAt, id]);
  }

  async block(blockerId: string, blockedId: string): Promise<void> {
    if (blockerId === blockedId)
      throw ApiError.conflict('own_account', 'You cannot block yourself.');
    await this.database.transaction(async (tx) => {
      // This locks both people, so no request or deletion of theirs slips in before the commit.
      await this.swaps.closeBetween(tx, blockerId, blockedId);
      const pair = await tx
        .select({ status: users.status })
        .from(users)
        .where(isAmong(users.id, [blockerId, blockedId]));
      if (pair.length < 2) throw ApiError.notFound('That developer could not be found.');
      if (pair.some(({ status }) => status === 'deleted')) return;

      await tx
        .insert(blocks)
        .values({ blockerId, blockedId, createdAt: this.clock.now() })
        .onConflictDoNothing();
      await this.promises.endBetween(tx, blockerId, blockedId);
      await this.tell(tx, blockerId, blockedId);
    });
  }

  unblock(blockerId: string, blockedId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const lifted = await tx
        .delete(blocks)
        .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
        .returning();
      if (lifted.length > 0) await this.tell(tx, blockerId, blockedId);
    });
  }

  /** For a deleted account: blocks by it and of it. */
  async eraseAllOf(tx: Tx, userId: string): Promise<void> {
    await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  }

  /** The other person's app is woken only if they share a chat, which has now shut or opened. */
  private async tell(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
    this.changes.tell(tx, [blockerId], STATUS_TOPICS);
    const together = and(eq(sides.userId, blockerId), eq(sides.partnerId, blockedId));
    if ((await tx.$count(sides, together)) > 0) this.changes.tell(tx, [blockedId], STATUS_TOPICS);
  }
}
