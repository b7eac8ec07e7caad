import { MAX_ACTIVE_PARTNERSHIPS, type NotifyPrefs } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { counter, id, instant } from './columns';

export const userStatus = pgEnum('user_status', ['active', 'deleted']);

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
  },
  (user) => [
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
