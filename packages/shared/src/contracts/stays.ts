import { z } from 'zod';
import { countSchema, idSchema, instantSchema, pageOf } from '../http/common';
import { endpoint } from '../http/endpoint';
import { appLabelSchema } from './apps';
import { partnershipAction } from './partnerships';
import { developerSchema } from './users';

/** Where I stand on staying opted in to someone's test. */
export const staySchema = z.object({
  state: z.enum(['asked', 'promised', 'released']),
  app: appLabelSchema.extend({ testLink: z.string() }),
  owner: developerSchema.pick({ id: true, displayName: true }),
  partnershipId: idSchema.describe('My running swap on this app, or else my latest complete one.'),
  isInSwap: z.boolean(),
  testerCount: countSchema,
  earliestApplyAt: instantSchema.nullable(),
});
export type Stay = z.output<typeof staySchema>;

export const stayEndpoints = {
  promiseToStay: endpoint({
    ...partnershipAction('stay', 'Promise to stay opted in to my partner’s test'),
    body: z.object({
      neverOptedOut: z
        .boolean('This must be true or false.')
        .optional()
        .describe('Lets a promise that comes after the swap keep my first date.'),
    }),
  }),
  takeBackPromise: endpoint({
    ...partnershipAction('stay', 'Take back my promise to stay, or turn down a request for one'),
    method: 'DELETE',
  }),
  listStays: endpoint({
    method: 'GET',
    path: '/me/stays',
    summary: 'List the tests that I was asked to stay in, promised to, or was released from',
    reply: pageOf(staySchema),
  }),
};
