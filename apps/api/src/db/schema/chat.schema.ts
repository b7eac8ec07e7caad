import { MESSAGE_TAGS } from '@turnabout/shared';
import {
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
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
  revision: counter(),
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
    tag: messageTag(),
    quotedMessageId: uuid().references((): AnyPgColumn => messages.id),
    quotedEvidenceId: evidenceRef(),
    sentAt: instant().notNull(),
  },
  (message) => [
    uniqueIndex('messages_in_order').on(message.partnershipId, message.seq),
    uniqueIndex('messages_client_id').on(message.senderId, message.clientId),
  ],
);

export const readMarkers = pgTable(
  'read_markers',
  {
    partnershipId: partnershipRef().notNull(),
    userId: userRef().notNull(),
    lastReadSeq: counter(),
    lastReadAt: instant(),
  },
  (marker) => [primaryKey({ columns: [marker.userId, marker.partnershipId] })],
);
