import { z } from 'zod';
import { optionalText, requiredText } from '../fields/text';
import { cursorQuery, idParams, idSchema, instantSchema, pageOf, queryParam } from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH, MAX_SCREENSHOTS } from '../limits';
import { EVIDENCE_STATES } from '../rules/day-states';
import { appLabelSchema } from './apps';
import { developerSchema } from './users';

const pictureSchema = z.object({
  id: idSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
});
export type EvidencePicture = z.output<typeof pictureSchema>;

const screenshotSchema = pictureSchema.extend({
  sameAs: pictureSchema
    .extend({ dayNumber: z.int() })
    .nullable()
    .describe('An earlier screenshot from this tester, in this partnership, with the same pixels.'),
});
export type Screenshot = z.output<typeof screenshotSchema>;

/** What both sides are told of a screenshot that was first sent on `firstDay`. */
export const reuseHint = (firstDay: number, thisDay: number): string =>
  `Same image as ${firstDay === thisDay ? 'an earlier try' : `day ${firstDay}`}`;

export const evidenceSchema = z.object({
  id: idSchema,
  partnershipId: idSchema,
  testerId: idSchema,
  appId: idSchema,
  clientId: idSchema.nullable(),
  dayNumber: z.int(),
  attempt: z.int().describe('1 for a day’s first try. The highest one decides the day.'),
  imageRefs: z.array(idSchema),
  imageUrls: z.array(z.string()),
  screenshots: z.array(screenshotSchema),
  note: z.string().nullable(),
  showsObstacle: z.boolean().describe('The screenshots show why the tester cannot install.'),
  state: z.enum(EVIDENCE_STATES),
  autoApproved: z.boolean(),
  rejectReason: z.string().nullable(),
  secondLookAskedAt: instantSchema.nullable(),
  submittedAt: instantSchema,
  reviewedAt: instantSchema.nullable(),
});
export type Evidence = z.output<typeof evidenceSchema>;

const proofToReviewSchema = evidenceSchema.extend({
  tester: developerSchema,
  app: appLabelSchema,
  earlierReason: z.string().nullable().describe('Why the try before this one was rejected.'),
  resubmitUntil: instantSchema.describe('When the day, or the partnership, ends or ended.'),
});
export type ProofToReview = z.output<typeof proofToReviewSchema>;

const NOT_A_DAY = 'This must be a day’s number.';
const formFlag = queryParam(z.stringbool('This must be true or false.'));

export const newEvidenceSchema = z.object({
  note: optionalText({ max: MAX_LENGTH.evidenceNote, multiline: true }),
  clientId: queryParam(idSchema),
  showsObstacle: formFlag,
  dayNumber: queryParam(z.coerce.number<number>(NOT_A_DAY).int(NOT_A_DAY)).describe(
    'The day that the sender means. On any other, the answer is 409 `day_changed`.',
  ),
  warnOfReuse: formFlag.describe(
    'Answers 409 `reused_screenshot` to a picture that was sent before, instead of taking it.',
  ),
});

export const rejectReasonField = requiredText({
  max: MAX_LENGTH.rejectReason,
  multiline: true,
  whenEmpty: 'Say why, so that your partner can put it right.',
});

export const reviewSchema = z.discriminatedUnion(
  'decision',
  [
    z.object({ decision: z.literal('approve') }),
    z.object({ decision: z.literal('reject'), reason: rejectReasonField }),
  ],
  'Choose approve or reject.',
);
export type Review = z.output<typeof reviewSchema>;

export const evidenceEndpoints = {
  submitEvidence: endpoint({
    method: 'POST',
    path: '/partnerships/:id/evidence',
    summary: 'Send today’s screenshots',
    status: 201,
    params: idParams,
    body: newEvidenceSchema,
    files: { field: 'images', max: MAX_SCREENSHOTS },
    reply: evidenceSchema,
  }),
  listEvidence: endpoint({
    method: 'GET',
    path: '/partnerships/:id/evidence',
    summary: 'List both members’ attempts, newest first',
    params: idParams,
    query: cursorQuery,
    reply: pageOf(evidenceSchema),
  }),
  listProofsToReview: endpoint({
    method: 'GET',
    path: '/me/reviews',
    summary: 'List the evidence that awaits my review, oldest first',
    query: cursorQuery,
    reply: pageOf(proofToReviewSchema),
  }),
  reviewEvidence: endpoint({
    method: 'POST',
    path: '/evidence/:id/review',
    summary: 'Approve or reject my partner’s evidence',
    params: idParams,
    body: reviewSchema,
    reply: evidenceSchema,
  }),
  askForSecondLook: endpoint({
    method: 'POST',
    path: '/evidence/:id/second-look',
    summary: 'Ask my partner, once, to look again at evidence that they rejected',
    params: idParams,
    reply: evidenceSchema,
  }),
  getScreenshot: endpoint({
    method: 'GET',
    path: '/evidence/:id/screenshots/:imageId',
    summary: 'Read a screenshot from one of my partnerships',
    params: idParams.extend({ imageId: idSchema }),
    query: z.object({
      size: queryParam(z.enum(['full', 'thumbnail'], 'Choose full or thumbnail.')),
    }),
    produces: 'image/*',
  }),
};
