import { CLOSE_CAUSES, PARTNERSHIP_STATUSES, type Obstacle } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { appRef } from './apps.schema';
import { counter, id, instant } from './columns';
import { userRef } from './users.schema';

export const partnershipStatus = pgEnum('partnership_status', PARTNERSHIP_STATUSES);
export const closeCause = pgEnum('close_cause', CLOSE_CAUSES);

export const partnerships = pgTable(
  'partnerships',
  {
    id: id(),
    requesterId: userRef().notNull(),
    requesterAppId: appRef().notNull(),
    recipientId: userRef().notNull(),
    recipientAppId: appRef().notNull(),
    clientId: uuid(),
    note: text(),
    status: partnershipStatus().notNull().default('pending'),
    startDate: date(),
    acceptedAt: instant(),
    closedAt: instant(),
    closeCause: closeCause(),
    endedBy: userRef(),
    endReason: text(),
    /** Judged once, on leaving, so that a later review cannot turn against the leaver. */
    leftEarly: boolean().notNull().default(false),
    /** The next instant at which the clock alone changes something here. */
    settleAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (swap) => [
    uniqueIndex('partnerships_one_open_per_pair')
      .on(
        sql`least(${swap.requesterAppId}, ${swap.recipientAppId})`,
        sql`greatest(${swap.requesterAppId}, ${swap.recipientAppId})`,
      )
      .where(sql`${swap.status} in ('pending', 'active')`),
    uniqueIndex('partnerships_client_id').on(swap.requesterId, swap.clientId),
    index('partnerships_by_requester').on(swap.requesterId, swap.status),
    index('partnerships_by_recipient').on(swap.recipientId, swap.status),
    index('partnerships_to_settle')
      .on(swap.settleAt)
      .where(sql`${swap.settleAt} is not null`),
    check('partnerships_two_people', sql`${swap.requesterId} <> ${swap.recipientId}`),
    check(
      'partnerships_started_has_date',
      sql`(${swap.status} in ('active', 'completed', 'ended')) = (${swap.startDate} is not null)`,
    ),
  ],
);

export const partnershipRef = () => uuid().references(() => partnerships.id);

/** Each accepted partnership has two sides: one for each member, as the other's tester. */
export const sides = pgTable(
  'sides',
  {
    partnershipId: partnershipRef().notNull(),
    userId: userRef().notNull(),
    partnerId: userRef().notNull(),
    ownAppId: appRef().notNull(),
    testedAppId: appRef().notNull(),

    playEmailSharedAt: instant(),
    admittedAt: instant(),
    optedInAt: instant(),
    installedAt: instant(),
    obstacle: text().$type<Obstacle>(),
    obstacleReportedAt: instant(),
    obstacleClearedAt: instant(),
    nudgedAt: instant(),
    /** When the tested app last got a new package name, which starts its test again. */
    restartedAt: instant(),
    /** From when this swap counts its tester toward the twelve. Settling keeps it. */
    testingSince: instant(),

    // What this side has added to the user's totals, so that a recount adds only the difference.
    completedCount: counter(),
    dueDays: counter(),
    approvedDays: counter(),
    activeCount: counter(),
    leftEarlyCount: counter(),
    reviewsGiven: counter(),
    approvalsGiven: counter(),
  },
  (side) => [
    primaryKey({ columns: [side.partnershipId, side.userId] }),
    index('sides_by_user').on(side.userId, side.partnershipId),
    index('sides_by_tested_app').on(side.testedAppId),
  ],
);

/** The last day on which each user was warned of its end: once, however many swaps are due. */
export const dayWarnings = pgTable('day_warnings', {
  userId: userRef().primaryKey(),
  warnedOn: date().notNull(),
});
