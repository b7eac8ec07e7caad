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

export const screenshotSchema = pictureSchema.extend({
  sameAs: pictureSchema
    .extend({ dayNumber: z.int() })
    .nullable()
    .describe('An earlier screenshot from this tester, in this partnership, with the same pixels.'),
});
export type Screenshot = z.output<typeof screenshotSchema>;

export const evidenceSchema = z.object({
  id: idSchema,
  partnershipId: idSchema,
  testerId: idSchema,
  appId: idSchema,
  dayNumber: z.int(),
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

export const proofToReviewSchema = evidenceSchema.extend({
  tester: developerSchema,
  app: appLabelSchema,
});
export type ProofToReview = z.output<typeof proofToReviewSchema>;

export const newEvidenceSchema = z.object({
  note: optionalText({ max: MAX_LENGTH.evidenceNote, multiline: true }),
  clientId: queryParam(idSchema),
  showsObstacle: z.stringbool().optional(),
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
  getScreenshot: endpoint({
    method: 'GET',
    path: '/screenshots/:id',
    summary: 'Read a screenshot from one of my partnerships',
    params: idParams,
    query: z.object({ size: queryParam(z.enum(['full', 'thumbnail'])) }),
    produces: 'image/*',
  }),
};
