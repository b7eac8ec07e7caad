import { z } from 'zod';
import { requiredText } from '../fields/text';
import { cursorQuery, idParams, idSchema, instantSchema, pageOf } from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH } from '../limits';
import { developerSchema } from './users';

export const newReportSchema = z
  .object({
    partnershipId: idSchema.optional(),
    evidenceId: idSchema.optional().describe('The evidence in that partnership that it is about.'),
    appId: idSchema.optional().describe('A listing, in place of a partnership.'),
    reason: requiredText({
      max: MAX_LENGTH.reportReason,
      multiline: true,
      whenEmpty: 'Say what is wrong.',
    }),
  })
  .refine(({ partnershipId, appId }) => (partnershipId === undefined) !== (appId === undefined), {
    path: ['partnershipId'],
    error: 'Report either a partnership or an app.',
  })
  .refine(({ appId, evidenceId }) => appId === undefined || evidenceId === undefined, {
    path: ['evidenceId'],
    error: 'Evidence is reported with its partnership.',
  });
export type NewReport = z.output<typeof newReportSchema>;

export const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  partnershipId: idSchema.nullable(),
  appId: idSchema,
  reason: z.string(),
  createdAt: instantSchema,
});

export const blockedDeveloperSchema = developerSchema
  .pick({ id: true, displayName: true })
  .extend({ blockedAt: instantSchema });
export type BlockedDeveloper = z.output<typeof blockedDeveloperSchema>;

export const safetyEndpoints = {
  sendReport: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a partner or a listing to the operator',
    status: 201,
    body: newReportSchema,
    reply: reportSchema,
  }),
  listBlocked: endpoint({
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the developers I have blocked, the latest first',
    query: cursorQuery,
    reply: pageOf(blockedDeveloperSchema),
  }),
  blockDeveloper: endpoint({
    method: 'PUT',
    path: '/me/blocks/:id',
    summary: 'Block a developer, closing our requests and swaps',
    params: idParams,
  }),
  unblockDeveloper: endpoint({
    method: 'DELETE',
    path: '/me/blocks/:id',
    summary: 'Lift my block of a developer',
    params: idParams,
  }),
};
