import { MAX_ACTIVE_PARTNERSHIPS, type NotifyPrefs } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { counter, id, instant } from './columns';

export const userStatus = pgEnum('user_status', ['active', 'deleted']);

/**
 * The lower Wilson bound of reliability at 95%, in millionths, so that 97 of 100 beats 1 of 1.
 * Someone new stands just above those who have never had a day approved.
 */
const wilsonRank = sql`case when due_days = 0 then 1 when approved_days = 0 then 0 else (
  1000000 * (approved_days + 1.9208
    - 1.96 * sqrt(approved_days::float8 * abs(due_days - approved_days) / due_days + 0.9604)
  ) / (due_days + 3.8416))::int end`;

export const users = pgTable(
  'users',
  {
    id: id(),
    /** A lower-case email address or an E.164 number. Null once deleted, which frees it. */
    authSubject: text().unique('users_auth_subject'),
    displayName: text(),
    bio: text(),
    playEmail: text(),
    pushToken: text(),
    notifyPrefs: jsonb()
      .$type<NotifyPrefs>()
      .notNull()
      .default({ requests: true, evidence: true, chat: true }),
    mailDigest: boolean().notNull().default(true),
    status: userStatus().notNull().default('active'),
    createdAt: instant().notNull(),
    termsAcceptedAt: instant(),
    lastActiveOn: date(),
    suspendedAt: instant(),
    deletedAt: instant(),

    // Totals over the user's partnerships, which settling keeps.
    completedCount: counter(),
    dueDays: counter(),
    approvedDays: counter(),
    activeCount: counter(),
    leftEarlyCount: counter(),
    reviewsGiven: counter(),
    approvalsGiven: counter(),
    reliabilityRank: integer().notNull().generatedAlwaysAs(wilsonRank),
  },
  (user) => [
    index('users_deleted')
      .on(user.id)
      .where(sql`${user.status} = 'deleted'`),
    check('users_approved_within_due', sql`${user.approvedDays} between 0 and ${user.dueDays}`),
    check(
      'users_active_cap',
      sql`${user.activeCount} between 0 and ${MAX_ACTIVE_PARTNERSHIPS}`.inlineParams(),
    ),
  ],
);

export const userRef = () => uuid().references(() => users.id);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userRef().notNull(),
    blockedId: userRef().notNull(),
    createdAt: instant().notNull(),
  },
  (block) => [
    primaryKey({ columns: [block.blockerId, block.blockedId] }),
    index('blocks_by_blocked').on(block.blockedId, block.blockerId),
    check('blocks_two_people', sql`${block.blockerId} <> ${block.blockedId}`),
  ],
);
