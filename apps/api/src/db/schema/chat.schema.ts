import { MESSAGE_TAGS } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { counter, id, instant } from './columns';
import { evidenceRef } from './evidence.schema';
import { partnershipRef } from './partnerships.schema';
import { userRef } from './users.schema';

export const messageTag = pgEnum('message_tag', MESSAGE_TAGS);

/** Its row lock numbers the partnership's messages. */
export const conversations = pgTable('conversations', {
  partnershipId: partnershipRef().primaryKey(),
  lastSeq: counter(),
  /** Never earlier than the `sentAt` of any of its messages. Message search relies on that. */
  lastActivityAt: instant().notNull(),
  revision: counter(),
  /** A member has deleted their account. It is on this row so that a waiting send sees it. */
  isSealed: boolean().notNull().default(false),
});

export const messages = pgTable(
  'messages',
  {
    id: id(),
    partnershipId: partnershipRef().notNull(),
    senderId: userRef().notNull(),
    clientId: uuid().notNull(),
    seq: integer().notNull(),
    text: text().notNull(),
    /** The text through `foldForSearch`. */
    searchText: text().notNull(),
    tag: messageTag(),
    quotedMessageId: uuid().references((): AnyPgColumn => messages.id),
    quotedEvidenceId: evidenceRef(),
    sentAt: instant().notNull(),
  },
  (message) => [
    uniqueIndex('messages_in_order').on(message.partnershipId, message.seq),
    uniqueIndex('messages_client_id').on(message.senderId, message.clientId),
    index('messages_tagged')
      .on(message.partnershipId, message.senderId)
      .where(sql`${message.tag} is not null`),
  ],
);

export const readMarkers = pgTable(
  'read_markers',
  {
    partnershipId: partnershipRef().notNull(),
    userId: userRef().notNull(),
    lastReadSeq: counter(),
    lastReadAt: instant(),
    /** The partner's messages after `lastReadSeq`. */
    unreadCount: counter(),
  },
  (marker) => [
    primaryKey({ columns: [marker.userId, marker.partnershipId] }),
    check('read_markers_unread_count', sql`${marker.unreadCount} >= 0`),
  ],
);
