import { Injectable } from '@nestjs/common';
import { DELETED_MESSAGE_TEXT, MESSAGE_PAGE_SIZE, type Quote, seqSchema } from '@turnabout/shared';
import { and, desc, eq, exists, sql } from 'drizzle-orm';
import { Database } from '../db/database';
import { given } from '../db/given';
import { conversations, evidence, messages, sides, users } from '../db/schema';
import { decodeCursor, toPage } from '../http/cursor';
import { InboxService } from './inbox.service';
import { messageColumns } from './message.columns';

const NEWEST = 2 ** 31 - 1;

/** A quote is read from its source each time, so erasing the source erases it. */
const quote = sql<Quote | null>`case
  when messages.quoted_message_id is not null then (
    select json_build_object('kind', 'message', 'id', quoted.id, 'authorId', quoted.sender_id,
      'text', quoted.text, 'seq', quoted.seq)
    from ${messages} quoted where quoted.id = messages.quoted_message_id
  )
  when messages.quoted_evidence_id is not null then (
    select json_build_object('kind', 'evidence', 'id', proof.id, 'authorId', proof.tester_id,
      'dayNumber', proof.day_number, 'text', case
        when tester.status = 'deleted' then ${DELETED_MESSAGE_TEXT}
        else coalesce(proof.note, '')
      end)
    from ${evidence} proof join ${users} tester on tester.id = proof.tester_id
    where proof.id = messages.quoted_evidence_id
  )
end`;

@Injectable()
export class HistoryService {
  private readonly page;
  private readonly byId;
  private readonly byClientId;

  constructor(
    { db }: Database,
    private readonly inbox: InboxService,
  ) {
    const userId = sql.placeholder('userId');
    const partnershipId = sql.placeholder('partnershipId');
    const select = () => db.select({ ...messageColumns, quote }).from(messages);
    const mySide = db
      .select({ userId: sides.userId })
      .from(sides)
      .where(and(eq(sides.partnershipId, partnershipId), eq(sides.userId, userId)));

    const newestWanted = sql`(
      select least(${conversations.lastSeq}, ${sql.placeholder('upToSeq')}) from ${conversations}
      where ${conversations.partnershipId} = ${partnershipId}
    )`;

    this.page = select()
      .where(
        and(
          exists(mySide),
          eq(messages.partnershipId, partnershipId),
          // Numbers have no gaps, so a range is a page. The extra one shows that there are more.
          sql`${messages.seq} between ${newestWanted} - ${sql.raw(String(MESSAGE_PAGE_SIZE))} and ${newestWanted}`,
        ),
      )
      .orderBy(desc(messages.seq))

      .prepare('message_history');
    this.byId = select()
      .where(sql`${messages.id} = any(${given('ids', 'uuid[]')})`)
      .prepare('messages_by_id');
    this.byClientId = select()
      .where(and(eq(messages.senderId, userId), eq(messages.clientId, sql.placeholder('clientId'))))
      .prepare('message_by_client_id');
  }

  async list(userId: string, partnershipId: string, from: { cursor?: string; upToSeq?: number }) {
    const upToSeq = decodeCursor(from.cursor, seqSchema) ?? from.upToSeq ?? NEWEST;
    const rows = await this.page.execute({ userId, partnershipId, upToSeq });
    // Tells an empty conversation from one that is not the caller's.
    if (rows.length === 0) await this.inbox.one(userId, partnershipId);
    return toPage(rows, MESSAGE_PAGE_SIZE, ({ seq }) => seq - 1);
  }

  /** It checks nobody's right to them. */
  find(ids: string[]) {
    return this.byId.execute({ ids });
  }

  async findSent(userId: string, clientId: string) {
    return (await this.byClientId.execute({ userId, clientId }))[0];
  }
}
