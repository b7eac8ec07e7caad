import { Injectable } from '@nestjs/common';
import { searchWords } from '@turnabout/shared';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { containing } from '../db/containing';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { fixedLimit } from '../db/fixed-limit';
import { EXPECT_FEW, given } from '../db/given';
import { conversations, messages, sides, users } from '../db/schema';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { messageColumns } from './message.columns';

const PAGE_SIZE = 30;

const latestActivityFirst = sql`order by last_activity_at desc`;
const ownConversations = sql`
  select partnership_id, partner_id, last_activity_at
  from ${sides} join ${conversations} using (partnership_id)
  where ${sides.userId} = ${given('userId', 'uuid')}`;

/**
 * Scans the caller's conversations, most recently active first, until `first_matches` overflows a
 * page. Of the remaining conversations, only those active since its oldest row can hold a newer
 * match, so the others are skipped. There is no text index, which every send would have to update.
 */
function selectMatches(db: Db, which?: SQL) {
  const hasEveryWord = sql`${messages.searchText} like all (${given('patterns', 'text[]')})`;
  const matches = sql`
    select id, sent_at, partner_id, last_activity_at
    from (select * from own_conversations ${latestActivityFirst}) as conversation
    cross join lateral (
      select id, sent_at from ${messages}
      where partnership_id = conversation.partnership_id and ${and(hasEveryWord, which)}
      ${EXPECT_FEW}
    ) as matching`;
  // Empty unless `first_matches` reached its limit, since otherwise it holds every match.
  const remainingMatches = sql`${matches}
    where exists (select from first_matches offset ${sql.raw(String(PAGE_SIZE))})
      and last_activity_at <= (select min(last_activity_at) from first_matches)
      and last_activity_at >= (select min(sent_at) from first_matches)`;
  const page = sql`(
    with own_conversations as (${ownConversations}),
      first_matches as (${matches} ${latestActivityFirst} ${fixedLimit(PAGE_SIZE + 1)})
    select * from first_matches union ${remainingMatches}
    order by sent_at desc, id desc ${fixedLimit(PAGE_SIZE + 1)}
  ) as page`;

  return db
    .select({ ...messageColumns, partner: { id: users.id, displayName: users.displayName } })
    .from(page)
    .innerJoin(messages, eq(messages.id, sql`page.id`))
    .innerJoin(users, eq(users.id, sql`page.partner_id`))
    .orderBy(desc(messages.sentAt), desc(messages.id));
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
