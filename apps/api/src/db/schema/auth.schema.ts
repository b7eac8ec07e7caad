import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { counter, id, instant } from './columns';
import { userRef } from './users.schema';

/** A row outlives its code, because the hourly limits count rows. It holds only keyed hashes. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: id(),
    addressHash: text().notNull(),
    clientHash: text().notNull(),
    codeHash: text().notNull(),
    wrongTries: counter(),
    createdAt: instant().notNull(),
    spentAt: instant(),
  },
  (code) => [
    index('sign_in_codes_by_address').on(code.addressHash),
    index('sign_in_codes_by_client').on(code.clientHash),
    index('sign_in_codes_oldest').on(code.createdAt),
  ],
);

/** One device's sign-in. Deleting the row stops all of its tokens. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: id(),
    userId: userRef().notNull(),
    /** The serial numbers of the latest refresh token to be issued, and to be used. */
    lastIssued: counter(),
    lastUsed: counter(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (signIn) => [
    index('sign_ins_by_user').on(signIn.userId),
    index('sign_ins_by_expiry').on(signIn.expiresAt),
  ],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    serial: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (token) => [
    index('refresh_tokens_by_sign_in').on(token.signInId),
    index('refresh_tokens_by_expiry').on(token.expiresAt),
  ],
);
