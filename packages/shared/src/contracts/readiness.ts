import { z } from 'zod';
import { requiredText } from '../fields/text';
import { countSchema, idParams, idSchema, instantSchema, pageOf } from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH } from '../limits';
import { messageTextField } from './chat';
import { listingSchema } from './discover';
import { developerSchema } from './users';

/**
 * - `joining`: in a swap, and not yet in the test.
 * - `finished`: their swap completed, and no promise keeps them.
 * - `uncounted`: the owner took them off the count.
 */
export const TESTER_STANDINGS = ['counting', 'joining', 'finished', 'left', 'uncounted'] as const;
export type TesterStanding = (typeof TESTER_STANDINGS)[number];

const partnerTesterSchema = developerSchema.pick({ id: true, displayName: true }).extend({
  partnershipId: idSchema.describe('Their running swap on this app, or else their latest.'),
  standing: z.enum(TESTER_STANDINGS),
  since: instantSchema.nullable().describe('When their latest unbroken run began.'),
  until: instantSchema.nullable().describe('When it ends or ended. Null under a promise.'),
  isInSwap: z.boolean(),
  isPromised: z.boolean(),
  isQuiet: z.boolean(),
  isAtRisk: z.boolean().describe('They count now, and their swap ends before the day to apply.'),
  isReachable: z.boolean().describe('False after a block, a suspension or a deletion.'),
  isDeleted: z.boolean(),
  askedToStayAt: instantSchema.nullable(),
  hasDeclinedToStay: z.boolean().describe('They answered the latest request without a promise.'),
  releasedAt: instantSchema.nullable(),
  playEmail: z.string().nullable(),
});
export type PartnerTester = z.output<typeof partnerTesterSchema>;

const outsideTesterSchema = z.object({ id: idSchema, label: z.string(), optedInAt: instantSchema });

/** An estimate, from what people have confirmed here. Only the Play Console knows. */
export const readinessSchema = z.object({
  testerCount: countSchema,
  atRiskCount: countSchema,
  quietCount: countSchema,
  joiningCount: countSchema.describe('Partners who are still getting in, and are not quiet.'),
  expectedCount: countSchema.describe(
    '`testerCount` plus `joiningCount`, less those who are quiet, or at risk and declined to stay.',
  ),
  toFindCount: countSchema.describe('How far `expectedCount` is below 12.'),
  earliestApplyAt: instantSchema.nullable().describe('Null below 12 testers.'),
  projectedApplyAt: instantSchema.describe('The same, if any who are missing joined now.'),
  releasedAt: instantSchema.nullable().describe('Set while every partner stands released.'),
  partners: z.array(partnerTesterSchema),
  outsiders: z.array(outsideTesterSchema),
});
export type Readiness = z.output<typeof readinessSchema>;

export const newOutsideTesterSchema = z.object({
  label: requiredText({ max: MAX_LENGTH.testerLabel, whenEmpty: 'Enter a name or a label.' }),
  optedInAt: z.iso.datetime({ offset: true, error: 'Give the time at which they opted in.' }),
});

export const announcementSchema = z.object({
  clientId: idSchema.describe('Sent again, it reaches only those whom it missed.'),
  text: messageTextField,
});

const testerParams = idParams.extend({ testerId: idSchema });
const testerGroupSchema = z
  .enum(['at_risk', 'finished'])
  .describe(
    'Used without `testerId`: those who may leave early, or those who finished with no promise. Neither includes anyone who declined.',
  );
export type TesterGroup = z.output<typeof testerGroupSchema>;

const onMyTest = { method: 'POST', params: idParams, reply: readinessSchema } as const;

export const readinessEndpoints = {
  getReadiness: endpoint({
    ...onMyTest,
    method: 'GET',
    path: '/apps/:id/readiness',
    summary: 'Count my app’s testers, and estimate the day to apply for production',
  }),
  askToStay: endpoint({
    ...onMyTest,
    path: '/apps/:id/ask-to-stay',
    summary: 'Ask one tester, or a group, to stay opted in. Each is asked once a day',
    body: z.object({ testerId: idSchema.optional(), group: testerGroupSchema.default('at_risk') }),
  }),
  releaseTesters: endpoint({
    ...onMyTest,
    path: '/apps/:id/release',
    summary: 'Free all of my app’s testers from their promises',
  }),
  setTesterCounted: endpoint({
    ...onMyTest,
    method: 'PUT',
    path: '/apps/:id/testers/:testerId',
    summary: 'Take a partner off my app’s count, or put them back',
    params: testerParams,
    body: z.object({ isCounted: z.boolean('This must be true or false.') }),
  }),
  addOutsideTester: endpoint({
    ...onMyTest,
    path: '/apps/:id/outside-testers',
    summary: 'Count a tester who is not on Turnabout',
    status: 201,
    body: newOutsideTesterSchema,
  }),
  removeOutsideTester: endpoint({
    ...onMyTest,
    method: 'DELETE',
    path: '/apps/:id/outside-testers/:testerId',
    summary: 'Stop counting an outside tester',
    params: testerParams,
  }),
  tellTesters: endpoint({
    ...onMyTest,
    path: '/apps/:id/announcements',
    summary: 'Send one message to each partner who counts or is still in a swap',
    body: announcementSchema,
    reply: z.object({ sentCount: countSchema }),
  }),
  listPastPartners: endpoint({
    method: 'GET',
    path: '/apps/:id/past-partners',
    summary: 'List an app of each person who completed a swap with mine and can be asked again',
    params: idParams,
    reply: pageOf(listingSchema),
  }),
};
