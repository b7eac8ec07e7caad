import { Injectable } from '@nestjs/common';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { appLabelColumns } from '../apps/app.columns';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { fixedLimit } from '../db/fixed-limit';
import { apps, conversations, messages, readMarkers, sides, users } from '../db/schema';
import { decodeCursor, timeAndId, toPage } from '../http/cursor';
import { messageColumns } from './message.columns';
import { noConversation, readOnlyReason } from './read-only';
import { totalUnread } from './unread';

const PAGE_SIZE = 50;

const userId = sql.placeholder('userId');
const myApps = alias(apps, 'my_apps');
const partnerApps = alias(apps, 'partner_apps');
const latestFirst = [desc(conversations.lastActivityAt), desc(conversations.partnershipId)];

/** A subquery, because as a join it can be planned as a scan of all the partner's markers. */
const partnerReadSeq = sql<number>`(
  select marker.last_read_seq from ${readMarkers} marker
  where marker.user_id = ${sides.partnerId} and marker.partnership_id = ${sides.partnershipId}
)`;

function selectMine(db: Db, which?: SQL) {
  // The page is chosen first, so that a long past adds no rows to the joins. Its alias stands in
  // for the table: joined again by `userId`, `sides` can be rescanned for each row of the page.
  const page = sql`(
    select ${sides}.* from ${sides} join ${conversations} using (partnership_id)
    where ${and(eq(sides.userId, userId), which)}
    order by ${sql.join(latestFirst, sql`, `)} ${fixedLimit(PAGE_SIZE + 1)}
  ) as ${sides}`;

  return db
    .select({
      partnershipId: conversations.partnershipId,
      partner: { id: users.id, displayName: users.displayName },
      myApp: appLabelColumns(myApps),
      partnerApp: appLabelColumns(partnerApps),
      lastMessage: messageColumns,
      lastActivityAt: conversations.lastActivityAt,
      unreadCount: readMarkers.unreadCount,
      readSeq: readMarkers.lastReadSeq,
      seenSeq: partnerReadSeq,
      revision: conversations.revision,
      readOnly: readOnlyReason,
      totalUnread: totalUnread(userId),
    })
    .from(page)
    .innerJoin(conversations, eq(conversations.partnershipId, sides.partnershipId))
    .innerJoin(
      readMarkers,
      and(eq(readMarkers.partnershipId, sides.partnershipId), eq(readMarkers.userId, sides.userId)),
    )
    .innerJoin(users, eq(users.id, sides.partnerId))
    .innerJoin(myApps, eq(myApps.id, sides.ownAppId))
    .innerJoin(partnerApps, eq(partnerApps.id, sides.testedAppId))
    .leftJoin(
      messages,
      and(eq(messages.partnershipId, sides.partnershipId), eq(messages.seq, conversations.lastSeq)),
    )
    .orderBy(...latestFirst);
}

@Injectable()
export class InboxService {
  private readonly latest;
  private readonly older;
  private readonly byId;
  private readonly total;

  constructor({ db }: Database) {
    const id = sql.placeholder('id');
    const place = sql`(${conversations.lastActivityAt}, ${conversations.partnershipId})`;
    const isOlder = sql`${place} < (${sql.placeholder('lastActivityAt')}, ${id})`;
    this.latest = selectMine(db).prepare('latest_conversations');
    this.older = selectMine(db, isOlder).prepare('older_conversations');
    this.byId = selectMine(db, eq(conversations.partnershipId, id)).prepare('conversation_by_id');
    this.total = db
      .select({ totalUnread: totalUnread(userId) })
      .from(users)
      .where(eq(users.id, userId))
      .prepare('total_unread');
  }

  async list(userId: string, cursor?: string) {
    const after = decodeCursor(cursor, timeAndId);
    const rows = await (after
      ? this.older.execute({ userId, lastActivityAt: after[0], id: after[1] })
      : this.latest.execute({ userId }));
    // A later page is empty when its conversations have moved up since the page before.
    const [counted] = after && rows.length === 0 ? await this.total.execute({ userId }) : rows;
    return {
      ...toPage(rows, PAGE_SIZE, (row) => [row.lastActivityAt, row.partnershipId]),
      totalUnread: counted?.totalUnread ?? 0,
    };
  }

  async one(userId: string, partnershipId: string) {
    const [conversation] = await this.byId.execute({ userId, id: partnershipId });
    if (!conversation) throw noConversation();
    return conversation;
  }
}
