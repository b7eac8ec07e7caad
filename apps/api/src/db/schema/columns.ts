import { integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

/** No default, because time comes from the injected clock. Milliseconds, to match a `Date`. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const counter = () => integer().notNull().default(0);
