import type { DayState } from '@turnabout/shared';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { appRef } from './apps.schema';
import { id, instant } from './columns';
import { evidenceRef } from './evidence.schema';
import { partnershipRef } from './partnerships.schema';
import { userRef } from './users.schema';

export const reports = pgTable(
  'reports',
  {
    id: id(),
    reporterId: userRef().notNull(),
    reportedId: userRef().notNull(),
    partnershipId: partnershipRef(),
    evidenceId: evidenceRef(),
    /** The reported developer's app. */
    appId: appRef().notNull(),
    reason: text().notNull(),

    // Copies from when the report was made, which no later edit or deletion can change.
    packageName: text().notNull(),
    reporterDays: text().$type<DayState>().array(),
    reportedDays: text().$type<DayState>().array(),

    createdAt: instant().notNull(),
    /** Only the operator sets it. */
    handledAt: instant(),
  },
  (report) => [
    index('reports_by_reporter').on(report.reporterId, report.createdAt),
    index('reports_by_reported').on(report.reportedId),
  ],
);
