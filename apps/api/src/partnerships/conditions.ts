import { type PartnershipStatus, REQUEST_LIFETIME_MS, TEST_DAYS } from '@turnabout/shared';
import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { partnerships } from '../db/schema';

// Conditions on `partnerships`. Those that take a time are right even while settling is late.

type Now = Date | Placeholder;
type Id = string | SQLWrapper;

const { status, requesterId, recipientId, requesterAppId, recipientAppId } = partnerships;
const requestLifetime = sql.raw(`interval '${REQUEST_LIFETIME_MS} milliseconds'`);
const testDays = sql.raw(String(TEST_DAYS));

export const isPendingAt = (now: Now): SQL<boolean> =>
  sql`(${status} = 'pending' and ${partnerships.createdAt} > ${now}::timestamptz - ${requestLifetime})`;

export const isActiveAt = (now: Now): SQL<boolean> =>
  sql`(${status} = 'active' and ${partnerships.startDate} > (${now}::timestamptz at time zone 'UTC')::date - ${testDays})`;

export const isOpenAt = (now: Now): SQL<boolean> =>
  sql`(${status} in ('pending', 'active') and (${isPendingAt(now)} or ${isActiveAt(now)}))`;

export const statusAt = (now: Now): SQL<PartnershipStatus> => sql`case
  when ${status} = 'pending' and not ${isPendingAt(now)} then 'cancelled'
  when ${status} = 'active' and not ${isActiveAt(now)} then 'completed'
  else ${status} end`;

export const hasMember = (userId: Id): SQL<boolean> =>
  sql`(${requesterId} = ${userId} or ${recipientId} = ${userId})`;

/** In either direction. With `isOpenAt`, it is one look-up in the index of open pairs. */
export const joinsApps = (one: Id, other: Id): SQL<boolean> => sql`(
  least(${requesterAppId}, ${recipientAppId}) = least(${one}::uuid, ${other}::uuid) and
  greatest(${requesterAppId}, ${recipientAppId}) = greatest(${one}::uuid, ${other}::uuid))`;
