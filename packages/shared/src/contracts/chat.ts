import { z } from 'zod';
import { requiredText } from '../fields/text';
import {
  countSchema,
  cursorQuery,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  queryParam,
} from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH } from '../limits';
import { appLabelSchema } from './apps';
import { developerSchema } from './users';

export const MESSAGE_TAGS = ['bug', 'idea', 'praise'] as const;
export type MessageTag = (typeof MESSAGE_TAGS)[number];

/** What stands in place of a deleted user's words. */
export const DELETED_MESSAGE_TEXT = 'deleted user';

export const MESSAGE_PAGE_SIZE = 50;

/** Why a conversation takes no more messages. Someone who has been blocked sees `closed`. */
export const READ_ONLY_REASONS = ['partner_deleted', 'ended', 'blocked', 'closed'] as const;
export type ReadOnlyReason = (typeof READ_ONLY_REASONS)[number];

export const READ_ONLY_MESSAGES: Record<ReadOnlyReason, string> = {
  partner_deleted: 'Your partner deleted their account, so this chat is read-only.',
  ended: 'This partnership has ended, so its chat is read-only.',
  blocked: 'You blocked this developer, so this chat is read-only.',
  closed: 'This chat has been closed, and is now read-only.',
};

/** An app's owner may go on sorting a partner's feedback after the chat has become read-only. */
export const mayTag = (readOnly: ReadOnlyReason | null, isOwnMessage: boolean): boolean =>
  readOnly === null || (readOnly !== 'partner_deleted' && !isOwnMessage);

const NOT_A_SEQ = 'This is not a message number.';

/** A conversation's messages are numbered from 1, with no gaps. */
export const seqSchema = z.int32(NOT_A_SEQ).nonnegative(NOT_A_SEQ);

const tagSchema = z.enum(MESSAGE_TAGS, 'Choose Bug, Idea or Praise.');

export const messageTextField = requiredText({
  max: MAX_LENGTH.message,
  multiline: true,
  whenEmpty: 'Write a message.',
});

/** What a reply answers: an earlier message, or the note on a day's evidence. */
export const quoteSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('message'),
    id: idSchema,
    authorId: idSchema,
    text: z.string(),
    seq: z.int(),
  }),
  z.object({
    kind: z.literal('evidence'),
    id: idSchema,
    authorId: idSchema,
    text: z.string(),
    dayNumber: z.int(),
  }),
]);
export type Quote = z.output<typeof quoteSchema>;

export const messageSchema = z.object({
  id: idSchema,
  partnershipId: idSchema,
  senderId: idSchema,
  clientId: idSchema,
  seq: z.int(),
  text: z.string(),
  tag: tagSchema.nullable(),
  quote: quoteSchema.nullable(),
  sentAt: instantSchema,
});
export type Message = z.output<typeof messageSchema>;

const messagePreviewSchema = messageSchema.omit({ quote: true });

export const conversationSchema = z.object({
  partnershipId: idSchema,
  partner: developerSchema.pick({ id: true, displayName: true }),
  myApp: appLabelSchema,
  partnerApp: appLabelSchema,
  lastMessage: messagePreviewSchema.nullable(),
  lastActivityAt: instantSchema,
  unreadCount: countSchema,
  readSeq: seqSchema.describe('How far I have read.'),
  seenSeq: seqSchema.describe('How far my partner has read.'),
  revision: countSchema.describe('Rises when an old message changes: replace cached copies.'),
  readOnly: z.enum(READ_ONLY_REASONS).nullable(),
});
export type Conversation = z.output<typeof conversationSchema>;

export const messageMatchSchema = messagePreviewSchema.extend({
  partner: conversationSchema.shape.partner,
});
export type MessageMatch = z.output<typeof messageMatchSchema>;

export const newMessageSchema = z.object({
  partnershipId: idSchema,
  clientId: idSchema,
  text: messageTextField,
  tag: tagSchema.nullish(),
  replyTo: z.object({ kind: z.enum(['message', 'evidence']), id: idSchema }).nullish(),
});
export type NewMessage = z.output<typeof newMessageSchema>;

export const chatClientFrames = [
  newMessageSchema.extend({ type: z.literal('send') }),
  z.object({ type: z.literal('read'), partnershipId: idSchema, upToSeq: countSchema.optional() }),
  z.object({ type: z.literal('typing'), partnershipId: idSchema }),
] as const;

export const chatServerFrames = [
  messageSchema.extend({ type: z.literal('message') }),
  z.object({
    type: z.literal('unread'),
    partnershipId: idSchema,
    readSeq: seqSchema,
    unreadCount: countSchema,
    totalUnread: countSchema,
  }),
  messageSchema
    .pick({ partnershipId: true, seq: true, tag: true })
    .extend({ type: z.literal('tagged'), revision: countSchema }),
  z.object({ type: z.literal('seen'), partnershipId: idSchema, upToSeq: seqSchema }),
  z.object({ type: z.literal('typing'), partnershipId: idSchema }),
] as const;

export const chatEndpoints = {
  getInbox: endpoint({
    method: 'GET',
    path: '/inbox',
    summary: 'List my conversations, the latest first',
    query: cursorQuery,
    reply: pageOf(conversationSchema).extend({ totalUnread: countSchema }),
  }),
  getConversation: endpoint({
    method: 'GET',
    path: '/partnerships/:id/conversation',
    summary: 'Read one of my conversations',
    params: idParams,
    reply: conversationSchema,
  }),
  listMessages: endpoint({
    method: 'GET',
    path: '/partnerships/:id/messages',
    summary: 'List a conversation’s messages, newest first',
    params: idParams,
    query: cursorQuery.extend({
      upToSeq: queryParam(
        z.coerce.number<number>(NOT_A_SEQ).pipe(seqSchema).describe('Start at this message.'),
      ),
    }),
    reply: pageOf(messageSchema),
  }),
  searchMessages: endpoint({
    method: 'GET',
    path: '/messages',
    summary: 'Find messages with all of these words in my conversations, newest first',
    query: cursorQuery.extend({
      q: requiredText({ max: MAX_LENGTH.search, multiline: true, whenEmpty: 'Enter a word.' }),
    }),
    reply: pageOf(messageMatchSchema),
  }),
  tagMessage: endpoint({
    method: 'PUT',
    path: '/messages/:id/tag',
    summary: 'Mark a message as feedback on its recipient’s app, or take the mark off',
    params: idParams,
    body: z.object({ tag: tagSchema.nullable() }),
    reply: messageSchema,
  }),
};
