import { NOTIFICATION_TOGGLES } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/driver';
import { conversations, evidence, messages, readMarkers, sides } from '../db/schema';
import { publishing } from '../events/events';
import { notifying } from '../notifications/notifier';
import { messageStored } from './chat.events';
import { readOnlyReason } from './read-only';

const uuid = (name: string) => sql`${sql.placeholder(name)}::uuid`;

/**
 * Checks, numbers, stores, counts and announces a message, all under the conversation's row lock.
 * It gives no row, and changes nothing, for a repeat or a message that a rule refuses.
 */
export function prepareSend(db: Db) {
  const partnershipId = uuid('partnershipId');
  const userId = uuid('userId');
  const clientId = uuid('clientId');
  const quotedMessageId = uuid('quotedMessageId');
  const quotedEvidenceId = uuid('quotedEvidenceId');
  const now = sql.placeholder('now');

  const numbered = db.$with('numbered', {}).as(sql`
    update ${conversations}
    set last_seq = last_seq + 1, last_activity_at = greatest(last_activity_at, ${now})
    from ${sides}
    where ${conversations.partnershipId} = ${partnershipId}
      and ${sides.partnershipId} = ${conversations.partnershipId} and ${sides.userId} = ${userId}
      and ${readOnlyReason} is null
      and not exists (
        select from ${messages}
        where ${messages.senderId} = ${userId} and ${messages.clientId} = ${clientId}
      )
      and (${quotedMessageId} is null or ${sides.partnershipId} = (
        select ${messages.partnershipId} from ${messages} where ${messages.id} = ${quotedMessageId}
      ))
      and (${quotedEvidenceId} is null or ${sides.partnershipId} = (
        select ${evidence.partnershipId} from ${evidence} where ${evidence.id} = ${quotedEvidenceId}
      ))
    returning ${sides.partnershipId}, user_id, partner_id, last_seq, last_activity_at
  `);

  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (id, partnership_id, sender_id, client_id, seq, text, search_text, tag,
      quoted_message_id, quoted_evidence_id, sent_at)
    select ${uuid('id')}, partnership_id, user_id, ${clientId}, last_seq, ${sql.placeholder('text')},
      ${sql.placeholder('searchText')}, ${sql.placeholder('tag')}, ${quotedMessageId},
      ${quotedEvidenceId}, last_activity_at
    from numbered
  `);

  const counted = db.$with('counted', {}).as(sql`
    update ${readMarkers} set unread_count = unread_count + 1
    from numbered
    where ${readMarkers.userId} = numbered.partner_id
      and ${readMarkers.partnershipId} = numbered.partnership_id
    returning ${readMarkers.userId}
  `);

  // It waits for `counted`, so that a send and a read take their locks in the same order.
  const notices = sql`(
    select json_agg(json_build_object('userId', user_id, 'type', 'message',
      'toggle', ${NOTIFICATION_TOGGLES.message}::text, 'actorId', ${userId},
      'partnershipId', ${partnershipId}))
    from counted
  )`;
  const told = db.$with('told', {}).as(notifying(notices, now));

  return db
    .with(numbered, stored, counted, told)
    .select({
      seq: sql<number>`last_seq`,
      sentAt: sql`last_activity_at`.mapWith(conversations.lastActivityAt),
      announced: publishing(messageStored, {
        id: uuid('id'),
        partnershipId: sql`partnership_id`,
        userId: sql`user_id`,
        partnerId: sql`partner_id`,
      }),
    })
    .from(sql`numbered`)
    .prepare('send_message');
}
