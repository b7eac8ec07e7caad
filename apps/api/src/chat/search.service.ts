import { Injectable } from '@nestjs/common';
import { searchWords } from '@turnabout/shared';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { containing } from '../db/containing';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { messages, sides, users } from '../db/schema';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { messageColumns } from './message.columns';

const PAGE_SIZE = 30;

/** It reads only the caller's own messages, so it needs no text index for every send to update. */
function selectMatches(db: Db, which?: SQL) {
  return db
    .select({ ...messageColumns, partner: { id: users.id, displayName: users.displayName } })
    .from(sides)
    .innerJoin(users, eq(users.id, sides.partnerId))
    .innerJoin(messages, eq(messages.partnershipId, sides.partnershipId))
    .where(
      and(
        eq(sides.userId, sql.placeholder('userId')),
        sql`${messages.searchText} like all(${sql.placeholder('patterns')}::text[])`,
        which,
      ),
    )
    .orderBy(desc(messages.sentAt), desc(messages.id))
    .limit(PAGE_SIZE + 1);
}

@Injectable()
export class SearchService {
  private readonly newest;
  private readonly older;

  constructor({ db }: Database) {
    const place = sql`(${messages.sentAt}, ${messages.id})`;
    const isOlder = sql`${place} < (${sql.placeholder('sentAt')}, ${sql.placeholder('id')})`;
    this.newest = selectMatches(db).prepare('newest_message_matches');
    this.older = selectMatches(db, isOlder).prepare('older_message_matches');
  }

  async find(userId: string, { q, cursor }: { q: string; cursor?: string }) {
    const after = decodeCursor(cursor, timeAndId);
    const patterns = searchWords(q).map(containing);
    if (patterns.length === 0) return { items: [], nextCursor: null };

    const rows = await (after
      ? this.older.execute({ userId, patterns, sentAt: after[0], id: after[1] })
      : this.newest.execute({ userId, patterns }));
    return toPage(rows, PAGE_SIZE, ({ sentAt, id }) => [sentAt, id]);
  }
}
