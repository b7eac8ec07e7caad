import { z } from 'zod';
import { chatClientFrames, chatServerFrames } from './chat';
import { notificationSchema } from './notifications';

export const SOCKET_PATH = '/ws';

/** The close code for a bad, expired or revoked token. */
export const SOCKET_UNAUTHORIZED = 4401;

/** What a `changed` frame can name. Each of the app's query keys starts with one. */
export const CHANGE_TOPICS = [
  'me',
  'myApps',
  'listings',
  'partnerships',
  'evidence',
  'chat',
  'notifications',
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

export const clientFrameSchema = z.discriminatedUnion(
  'type',
  [z.object({ type: z.literal('ping') }), ...chatClientFrames],
  'This is not a known kind of frame.',
);
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pong') }),
  z.object({
    type: z.literal('error'),
    clientId: z.string().optional(),
    code: z.string(),
    message: z.string(),
    retryable: z.boolean(),
  }),
  z.object({ type: z.literal('changed'), topics: z.array(z.enum(CHANGE_TOPICS)) }),
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
  ...chatServerFrames,
]);
export type ServerFrame = z.output<typeof serverFrameSchema>;
