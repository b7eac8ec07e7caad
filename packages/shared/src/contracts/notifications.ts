import { z } from 'zod';
import { countSchema, cursorQuery, idSchema, instantSchema, pageOf } from '../http/common';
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
  evidence_submitted: 'evidence',
  evidence_approved: 'evidence',
  evidence_rejected: 'evidence',
  second_look_asked: 'evidence',
  nudge: 'evidence',
  cannot_install: 'evidence',
  link_changed: 'evidence',
  day_ending: 'evidence',
  message: 'chat',
} as const satisfies Record<string, keyof NotifyPrefs>;

export type NotificationType = keyof typeof NOTIFICATION_TOGGLES;

export const notificationSchema = z.object({
  id: idSchema,
  type: z.enum(Object.keys(NOTIFICATION_TOGGLES) as NotificationType[]),
  partnershipId: idSchema.nullable(),
  evidenceId: idSchema.nullable(),
  appId: idSchema.nullable(),
  actor: developerSchema.pick({ id: true, displayName: true }).nullable(),
  count: countSchema.describe('How many events are folded into this one.'),
  createdAt: instantSchema,
  seenAt: instantSchema.nullable(),
});
export type AppNotification = z.output<typeof notificationSchema>;

export const notificationEndpoints = {
  listNotifications: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List my notifications, newest first',
    query: cursorQuery,
    reply: pageOf(notificationSchema),
  }),
  markNotificationsSeen: endpoint({
    method: 'POST',
    path: '/notifications/seen',
    summary: 'Mark notifications as seen',
    body: z.object({ ids: z.array(idSchema).min(1).max(100) }),
  }),
};
