import { BOOST_DAYS } from '@turnabout/shared';
import { integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { appRef } from './apps.schema';
import { id, instant } from './columns';
import { userRef } from './users.schema';

export const purchaseStatus = pgEnum('purchase_status', ['pending', 'paid', 'failed']);

export const boostPurchases = pgTable('boost_purchases', {
  id: id(),
  userId: userRef().notNull(),
  appId: appRef().notNull(),
  paymentRef: text().notNull().unique('boost_purchases_payment_ref'),
  amountMinor: integer().notNull(),
  currency: text().notNull(),
  days: integer().notNull().default(BOOST_DAYS),
  status: purchaseStatus().notNull(),
  /** The expiry that this purchase led to, which a repeated receipt gets again. */
  boostUntil: instant(),
  createdAt: instant().notNull(),
});
