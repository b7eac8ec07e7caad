import { type MessageTag, NOTIFICATION_TOGGLES } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/driver';
import { given } from '../db/given';
import { conversations, evidence, messages, readMarkers, sides } from '../db/schema';
import { publishing } from '../events/events';
import { notifying } from '../notifications/notifier';
import { messageStored } from './chat.events';
import { readOnlyReason } from './read-only';

/** The `sends` placeholder takes an array of these, each as JSON text. */
export interface Send {
  id: string;
  partnershipId: string;
  userId: string;
  clientId: string;
  text: string;
  searchText: string;
  tag?: MessageTag | null;
  quotedMessageId?: string;
  quotedEvidenceId?: string;
}

const now = sql.placeholder('now');

const wanted = sql`
  unnest(${given('sends', 'text[]')}) as send cross join json_to_record(send::json) as wanted(
    id uuid, "partnershipId" uuid, "userId" uuid, "clientId" uuid, text text, "searchText" text,
    tag message_tag, "quotedMessageId" uuid, "quotedEvidenceId" uuid)`;

const isAllowed = sql`
  ${readOnlyReason} is null
  and not exists (
    select from ${messages}
    where ${messages.senderId} = "userId" and ${messages.clientId} = "clientId"
  )
  and ("quotedMessageId" is null or "partnershipId" = (
    select ${messages.partnershipId} from ${messages} where ${messages.id} = "quotedMessageId"
  ))
  and ("quotedEvidenceId" is null or "partnershipId" = (
    select ${evidence.partnershipId} from ${evidence} where ${evidence.id} = "quotedEvidenceId"
  ))`;

/**
 * Checks, numbers, stores, counts and announces messages, each under its conversation's row lock.
 * It gives the ids of those that it stored, which leaves out repeats and what a rule refuses.
 */
export function prepareSend(db: Db, whenLocked: 'wait' | 'skip') {
  const numbered = db.$with('numbered', {}).as(sql`
    select wanted.*, partner_id, sent_at,
      last_seq + row_number() over (partition by "partnershipId") as seq
    from ${wanted} cross join lateral (
      select partner_id, last_seq, greatest(last_activity_at, ${now}) as sent_at
      from ${conversations} join ${sides} using (partnership_id)
      where partnership_id = "partnershipId" and ${sides.userId} = "userId" and ${isAllowed}
      for no key update of ${conversations} ${sql`skip locked`.if(whenLocked === 'skip')}
    ) as conversation
  `);

  const advanced = db.$with('advanced', {}).as(sql`
    update ${conversations} set last_seq = seq, last_activity_at = sent_at
    from (select "partnershipId", sent_at, max(seq) as seq from numbered group by 1, 2) as latest
    where partnership_id = "partnershipId"
  `);

  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (id, partnership_id, sender_id, client_id, seq, text, search_text, tag,
      quoted_message_id, quoted_evidence_id, sent_at)
    select id, "partnershipId", "userId", "clientId", seq, text, "searchText", tag,
      "quotedMessageId", "quotedEvidenceId", sent_at
    from numbered
  `);

  const counted = db.$with('counted', {}).as(sql`
    update ${readMarkers} set unread_count = unread_count + added
    from (
      select "partnershipId", "userId", partner_id, count(*) as added from numbered group by 1, 2, 3
    ) as run
    where user_id = partner_id and partnership_id = "partnershipId"
    returning run.*
  `);

  // It waits for `counted`, so that a send and a read take their locks in the same order.
  const notices = sql`(
    select json_agg(json_build_object('userId', partner_id, 'type', 'message',
      'toggle', ${NOTIFICATION_TOGGLES.message}::text, 'actorId', "userId",
      'partnershipId', "partnershipId", 'count', added))
    from counted
  )`;
  const told = db.$with('told', {}).as(notifying(notices, now));

  return db
    .with(numbered, advanced, stored, counted, told)
    .select({
      id: sql<string>`id`,
      announced: publishing(messageStored, {
        id: sql`id`,
        partnershipId: sql`"partnershipId"`,
        userId: sql`"userId"`,
        partnerId: sql`partner_id`,
      }),
    })
    .from(sql`numbered`)
    .orderBy(sql`seq`)
    .prepare(`send_messages_or_${whenLocked}`);
}
