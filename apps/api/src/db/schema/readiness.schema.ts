import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { appRef } from './apps.schema';
import { counter, id, instant } from './columns';
import { userRef } from './users.schema';

/** Each app's count as it was last worked out, for lists and for noticing a drop. */
export const testerCounts = pgTable(
  'tester_counts',
  {
    appId: appRef().primaryKey(),
    testerCount: counter(),
    applyAt: instant(),
    /** The owner has been told that `applyAt` has come. */
    hasArrived: boolean().notNull().default(false),
  },
  (count) => [
    index('tester_counts_awaited')
      .on(count.applyAt)
      .where(sql`${count.applyAt} is not null and not ${count.hasArrived}`),
  ],
);

/** A tester's word to stay opted in. An ended one is kept, as it may bridge two swaps. */
export const promises = pgTable(
  'promises',
  {
    id: id(),
    appId: appRef().notNull(),
    testerId: userRef().notNull(),
    promisedAt: instant().notNull(),
    optedInSince: instant(),
    endedAt: instant(),
  },
  (promise) => [
    index('promises_by_app').on(promise.appId),
    index('promises_by_tester').on(promise.testerId),
    uniqueIndex('promises_one_open')
      .on(promise.testerId, promise.appId)
      .where(sql`${promise.endedAt} is null`),
  ],
);

/** What an app's owner has done about one of its testers. */
export const testerMarks = pgTable(
  'tester_marks',
  {
    appId: appRef().notNull(),
    testerId: userRef().notNull(),
    askedToStayAt: instant(),
    /** The tester has said yes or no since they were last asked. */
    hasAnswered: boolean().notNull().default(false),
    releasedAt: instant(),
    isCounted: boolean().notNull().default(true),
  },
  (mark) => [
    primaryKey({ columns: [mark.appId, mark.testerId] }),
    index('tester_marks_by_tester').on(mark.testerId),
  ],
);

export const outsideTesters = pgTable(
  'outside_testers',
  {
    id: id(),
    appId: appRef().notNull(),
    label: text().notNull(),
    optedInAt: instant().notNull(),
  },
  (tester) => [index('outside_testers_by_app').on(tester.appId)],
);

export const fixes = pgTable(
  'fixes',
  {
    /** That of a tagged message, or of evidence with a note. */
    feedbackId: uuid().primaryKey(),
    appId: appRef().notNull(),
    version: text().notNull(),
    fixedAt: instant().notNull(),
  },
  (fix) => [index('fixes_by_app').on(fix.appId)],
);
