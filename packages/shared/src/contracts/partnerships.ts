import { z } from 'zod';
import { optionalText } from '../fields/text';
import { cursorQuery, idParams, idSchema, instantSchema, pageOf, queryParam } from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_ACTIVE_PARTNERSHIPS, MAX_LENGTH } from '../limits';
import { DAY_STATES } from '../rules/day-states';
import { appLabelSchema, appSchema } from './apps';
import { OBSTACLES, testerProgressSchema } from './getting-in';
import { developerProfileSchema } from './users';

export const PARTNERSHIP_STATUSES = [
  'pending',
  'active',
  'completed',
  'declined',
  'cancelled',
  'ended',
] as const;
export type PartnershipStatus = (typeof PARTNERSHIP_STATUSES)[number];

const statusSchema = z.enum(PARTNERSHIP_STATUSES, 'This is not a partnership status.');

/** Why a partnership was cancelled or ended. A block reads as `withdrawn` or `left`. */
export const CLOSE_CAUSES = [
  'withdrawn',
  'expired',
  'left',
  'app_deleted',
  'account_deleted',
] as const;
export type CloseCause = (typeof CLOSE_CAUSES)[number];

const dayCellsSchema = z.array(z.object({ dayNumber: z.int(), state: z.enum(DAY_STATES) }));

/** A request or a swap, as one of its two members sees it. */
export const partnershipSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  requesterAppId: idSchema,
  recipientId: idSchema,
  recipientAppId: idSchema,
  status: statusSchema,
  note: z.string().nullable(),
  startDate: z.iso.date().nullable(),
  acceptedAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  closeCause: z.enum(CLOSE_CAUSES).nullable(),
  endedBy: idSchema.nullable(),
  endReason: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  direction: z.enum(['incoming', 'outgoing']),
  partner: developerProfileSchema,
  myApp: appLabelSchema.extend({ admission: appSchema.shape.admission }),
  partnerApp: appSchema
    .pick({ packageName: true, testLink: true, admission: true, groupLink: true, needs: true })
    .extend({ ...appLabelSchema.shape, instructions: z.string().nullable() }),
  dayNumber: z.int().nullable().describe('1 to 14 once started. It stops where the swap stopped.'),
  myDays: dayCellsSchema,
  partnerDays: dayCellsSchema,
  myProgress: testerProgressSchema,
  partnerProgress: testerProgressSchema,
});
export type Partnership = z.output<typeof partnershipSchema>;

export const leaveSchema = z.object({
  reason: optionalText({ max: MAX_LENGTH.leaveReason, multiline: true }),
});

/** A move on a partnership that needs no body and answers with its new state. */
export const partnershipAction = (action: string, summary: string) =>
  endpoint({
    method: 'POST',
    path: `/partnerships/:id/${action}`,
    summary,
    params: idParams,
    reply: partnershipSchema,
  });

export const partnershipEndpoints = {
  listPartnerships: endpoint({
    method: 'GET',
    path: '/partnerships',
    summary: 'List my partnerships, newest first',
    query: cursorQuery.extend({
      status: queryParam(
        z
          .string()
          .describe('One status, or several joined by commas.')
          .transform((list) => list.split(','))
          .pipe(z.array(statusSchema)),
      ),
    }),
    reply: pageOf(partnershipSchema),
  }),
  getPartnership: endpoint({
    method: 'GET',
    path: '/partnerships/:id',
    summary: 'Read one of my partnerships',
    params: idParams,
    reply: partnershipSchema,
  }),
  leavePartnership: endpoint({
    ...partnershipAction('leave', 'End an active partnership early'),
    body: leaveSchema,
  }),
  sharePlayEmail: partnershipAction('play-email', 'Share my Play email with this partner'),
  withdrawPlayEmail: endpoint({
    ...partnershipAction('play-email', 'Stop sharing my Play email with this partner'),
    method: 'DELETE',
  }),
  joinGroup: partnershipAction('join-group', 'Confirm that I joined my partner’s Google Group'),
  markTestersAdded: endpoint({
    method: 'POST',
    path: '/me/testers/added',
    summary: 'Confirm that I added these partners’ Play emails to my email list',
    body: z.object({ partnershipIds: z.array(idSchema).min(1).max(MAX_ACTIVE_PARTNERSHIPS) }),
  }),
  optIn: partnershipAction('opt-in', 'Confirm that I opted in to my partner’s test'),
  confirmInstall: partnershipAction('install', 'Confirm that I installed my partner’s app'),
  reportObstacle: endpoint({
    ...partnershipAction('obstacle', 'Tell my partner why I cannot install their app'),
    body: z.object({ cause: z.enum(OBSTACLES, 'Choose what is in the way.') }),
  }),
  nudgePartner: partnershipAction('nudge', 'Remind my partner of today’s evidence, once a day'),
};
