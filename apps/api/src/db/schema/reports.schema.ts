import { pgTable, text } from 'drizzle-orm/pg-core';
import { appRef } from './apps.schema';
import { id, instant } from './columns';
import { partnershipRef } from './partnerships.schema';
import { userRef } from './users.schema';

export const reports = pgTable('reports', {
  id: id(),
  reporterId: userRef().notNull(),
  reportedId: userRef().notNull(),
  partnershipId: partnershipRef(),
  appId: appRef().notNull(),
  reason: text().notNull(),
  createdAt: instant().notNull(),
});
