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
import { MESSAGE_TAGS } from './chat';
import { developerSchema } from './users';

/** A message's tag, or the note on a day's evidence. */
export const FEEDBACK_KINDS = [...MESSAGE_TAGS, 'note'] as const;
export type FeedbackKind = (typeof FEEDBACK_KINDS)[number];

/** `open` is the bugs and ideas that are not marked as fixed. */
export const FEEDBACK_FILTERS = [...FEEDBACK_KINDS, 'open', 'fixed'] as const;
export type FeedbackFilter = (typeof FEEDBACK_FILTERS)[number];

export const feedbackSchema = z.object({
  id: idSchema.describe('That of the message or the evidence.'),
  kind: z.enum(FEEDBACK_KINDS),
  text: z.string(),
  author: developerSchema.pick({ id: true, displayName: true }),
  partnershipId: idSchema,
  seq: z.int().nullable().describe('A message’s place in its conversation.'),
  dayNumber: z.int().nullable().describe('A note’s day.'),
  givenAt: instantSchema,
  fixedIn: z.string().nullable().describe('The version that dealt with it.'),
  fixedAt: instantSchema.nullable(),
});
export type Feedback = z.output<typeof feedbackSchema>;

export const fixSchema = z.object({
  version: requiredText({ max: MAX_LENGTH.version, whenEmpty: 'Enter the version.' }),
});

const recordedTesterSchema = z.object({
  number: z.int(),
  isPartner: z.boolean(),
  isCounting: z.boolean(),
  runs: z.array(z.object({ from: instantSchema, until: instantSchema.nullable() })),
  daysTested: countSchema.describe('Days with approved evidence. An outside tester sends none.'),
});

/** The facts of an app's test, with its testers numbered and not named. */
export const testRecordSchema = z.object({
  earliestApplyAt: instantSchema.nullable(),
  testers: z.array(recordedTesterSchema),
  feedback: z.array(
    feedbackSchema
      .pick({ kind: true, text: true, givenAt: true, fixedIn: true, fixedAt: true })
      .extend({ testerNumber: z.int().nullable().describe('Null if they never opted in.') }),
  ),
});
export type TestRecord = z.output<typeof testRecordSchema>;

const onFix = {
  path: '/apps/:id/feedback/:feedbackId/fix',
  params: idParams.extend({ feedbackId: idSchema }),
  reply: feedbackSchema,
} as const;

export const feedbackEndpoints = {
  listFeedback: endpoint({
    method: 'GET',
    path: '/apps/:id/feedback',
    summary: 'List the tagged messages and evidence notes from my app’s testers, newest first',
    params: idParams,
    query: cursorQuery.extend({
      only: queryParam(z.enum(FEEDBACK_FILTERS, `Choose one of ${FEEDBACK_FILTERS.join(', ')}.`)),
    }),
    reply: pageOf(feedbackSchema),
  }),
  markFixed: endpoint({
    ...onFix,
    method: 'PUT',
    summary: 'Say which version dealt with a piece of feedback. Its author is told',
    body: fixSchema,
  }),
  unmarkFixed: endpoint({ ...onFix, method: 'DELETE', summary: 'Reopen a piece of feedback' }),
  getTestRecord: endpoint({
    method: 'GET',
    path: '/apps/:id/record',
    summary: 'Read the recorded facts of my app’s test',
    params: idParams,
    reply: testRecordSchema,
  }),
};
