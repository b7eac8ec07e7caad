import { EVIDENCE_STATES, MAX_SCREENSHOTS, TEST_DAYS } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { appRef } from './apps.schema';
import { id, instant } from './columns';
import { partnershipRef } from './partnerships.schema';
import { userRef } from './users.schema';

export type Reuses = Record<string, { evidenceId: string; imageId: string; dayNumber: number }>;

export const evidenceState = pgEnum('evidence_state', EVIDENCE_STATES);

export const evidence = pgTable(
  'evidence',
  {
    id: id(),
    partnershipId: partnershipRef().notNull(),
    testerId: userRef().notNull(),
    appId: appRef().notNull(),
    clientId: uuid(),
    dayNumber: integer().notNull(),
    /** 1 for a day's first try. The highest one decides the day. */
    attempt: integer().notNull().default(1),
    /** Empty once the tester has deleted their account. */
    imageRefs: uuid().array().notNull(),
    /** By image id: where this tester first sent the same pixels in this partnership. */
    reuses: jsonb().$type<Reuses>().notNull().default({}),
    note: text(),
    showsObstacle: boolean().notNull().default(false),
    state: evidenceState().notNull().default('submitted'),
    autoApproved: boolean().notNull().default(false),
    rejectReason: text(),
    secondLookAskedAt: instant(),
    submittedAt: instant().notNull(),
    reviewedAt: instant(),
  },
  (proof) => [
    uniqueIndex('evidence_attempts').on(
      proof.partnershipId,
      proof.testerId,
      proof.dayNumber,
      proof.attempt,
    ),
    uniqueIndex('evidence_client_id').on(proof.testerId, proof.clientId),
    index('evidence_awaiting_review')
      .on(proof.appId, proof.submittedAt)
      .where(sql`${proof.state} = 'submitted'`),
    index('evidence_with_note')
      .on(proof.appId, proof.submittedAt, proof.id)
      .where(sql`${proof.note} is not null`),
    check(
      'evidence_day_in_test',
      sql`${proof.dayNumber} between 1 and ${TEST_DAYS}`.inlineParams(),
    ),
    check(
      'evidence_image_count',
      sql`cardinality(${proof.imageRefs}) <= ${MAX_SCREENSHOTS}`.inlineParams(),
    ),
  ],
);

export const evidenceRef = () => uuid().references(() => evidence.id);
