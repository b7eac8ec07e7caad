import { z } from 'zod';
import { requiredText } from '../fields/text';
import {
  countSchema,
  cursorQuery,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
} from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH } from '../limits';
import { appLabelSchema } from './apps';
import { PARTNERSHIP_STATUSES } from './partnerships';
import { developerSchema } from './users';

export const MESSAGE_TAGS = ['bug', 'idea', 'praise'] as const;
export type MessageTag = (typeof MESSAGE_TAGS)[number];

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
  tag: z.enum(MESSAGE_TAGS).nullable(),
  quote: quoteSchema.nullable(),
  sentAt: instantSchema,
});
export type Message = z.output<typeof messageSchema>;

export const conversationSchema = z.object({
  partnershipId: idSchema,
  status: z.enum(PARTNERSHIP_STATUSES),
  partner: developerSchema.pick({ id: true, displayName: true }),
  myApp: appLabelSchema,
  partnerApp: appLabelSchema,
  lastMessage: messageSchema.omit({ quote: true }).nullable(),
  lastActivityAt: instantSchema,
  unreadCount: countSchema,
  revision: countSchema.describe('Rises when an old message changes: replace cached copies.'),
});
export type Conversation = z.output<typeof conversationSchema>;

export const chatClientFrames = [
  z.object({
    type: z.literal('send'),
    partnershipId: idSchema,
    clientId: idSchema,
    text: messageTextField,
    tag: z.enum(MESSAGE_TAGS).nullish(),
    replyTo: z.object({ kind: z.enum(['message', 'evidence']), id: idSchema }).nullish(),
  }),
  z.object({ type: z.literal('read'), partnershipId: idSchema, upToSeq: countSchema.optional() }),
  z.object({ type: z.literal('typing'), partnershipId: idSchema }),
] as const;

export const chatServerFrames = [
  messageSchema.extend({ type: z.literal('message') }),
  z.object({
    type: z.literal('unread'),
    partnershipId: idSchema,
    unreadCount: countSchema,
    totalUnread: countSchema,
  }),
  z.object({ type: z.literal('seen'), partnershipId: idSchema, upToSeq: countSchema }),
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
  listMessages: endpoint({
    method: 'GET',
    path: '/partnerships/:id/messages',
    summary: 'List a conversation’s messages, newest first',
    params: idParams,
    query: cursorQuery,
    reply: pageOf(messageSchema),
  }),
};
