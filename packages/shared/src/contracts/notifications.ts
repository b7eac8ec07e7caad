import { z } from 'zod';
import {
  countSchema,
  cursorQuery,
  idSchema,
  instantSchema,
  pageOf,
  queryParam,
} from '../http/common';
import { endpoint } from '../http/endpoint';
import { developerSchema, type NotifyPrefs } from './users';

/** Each kind of notification, with the toggle that switches it off. */
export const NOTIFICATION_TOGGLES = {
  request_received: 'requests',
  request_accepted: 'requests',
  request_declined: 'requests',
  request_expired: 'requests',
  partner_left: 'requests',
  partnership_completed: 'requests',
  stay_asked: 'requests',
  released: 'requests',
  testers_dropped: 'requests',
  ready_to_apply: 'requests',
  evidence_submitted: 'evidence',
  evidence_approved: 'evidence',
  evidence_rejected: 'evidence',
  second_look_asked: 'evidence',
  nudge: 'evidence',
  cannot_install: 'evidence',
  link_changed: 'evidence',
  day_ending: 'evidence',
  message: 'chat',
  feedback_fixed: 'chat',
} as const satisfies Record<string, keyof NotifyPrefs>;

export type NotificationType = keyof typeof NOTIFICATION_TOGGLES;

export const notificationSchema = z.object({
  id: idSchema,
  type: z.enum(Object.keys(NOTIFICATION_TOGGLES) as NotificationType[]),
  partnershipId: idSchema.nullable(),
  evidenceId: idSchema.nullable(),
  appId: idSchema.nullable(),
  actor: developerSchema.pick({ id: true, displayName: true }).nullable(),
  myAppName: z.string().nullable(),
  partnerAppName: z.string().nullable(),
  dayNumber: z.int().nullable().describe('The day of the evidence that this is about.'),
  excerpt: z
    .string()
    .nullable()
    .describe('A rejection’s reason, the last message of a run, or a version and what it fixed.'),
  count: countSchema.describe('How many messages are folded into this one, or testers are left.'),
  createdAt: instantSchema,
  seenAt: instantSchema.nullable(),
});
export type AppNotification = z.output<typeof notificationSchema>;

/** Enough for a count that reads "99+", and as many as one call can mark as seen. */
export const UNSEEN_PAGE_SIZE = 100;

const stopLink = {
  path: '/mail/stop',
  access: 'public',
  produces: 'text/html',
  query: z.object({ key: queryParam(z.string('This link is not valid.')) }),
} as const;

export const notificationEndpoints = {
  listNotifications: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List my notifications, newest first',
    query: cursorQuery.extend({
      only: queryParam(z.literal('unseen', 'This can only be unseen.')),
    }),
    reply: pageOf(notificationSchema),
  }),
  markNotificationsSeen: endpoint({
    method: 'POST',
    path: '/notifications/seen',
    summary: 'Mark notifications as seen',
    body: z.object({ ids: z.array(idSchema).min(1).max(UNSEEN_PAGE_SIZE) }),
  }),
  askToStopMail: endpoint({
    ...stopLink,
    method: 'GET',
    summary: 'Show the page that a digest’s stop link opens. It changes nothing',
  }),
  stopMail: endpoint({
    ...stopLink,
    method: 'POST',
    summary: 'Stop the digests of the user whose key this is',
  }),
};
