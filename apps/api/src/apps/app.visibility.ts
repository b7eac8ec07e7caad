import { type Placeholder, sql, type SQLWrapper } from 'drizzle-orm';
import { apps, blocks, partnerships } from '../db/schema';
import { inGoodStanding } from '../users/users.service';

type Person = string | Placeholder | SQLWrapper;

/** Neither of the two has blocked the other. */
export const noBlockBetween = (one: Person, other: Person) => sql`(
  not exists (select from ${blocks}
    where ${blocks.blockerId} = ${one} and ${blocks.blockedId} = ${other})
  and not exists (select from ${blocks}
    where ${blocks.blockerId} = ${other} and ${blocks.blockedId} = ${one})
)`;

/** The app is this person's, and not deleted. */
export const isOwnedBy = (owner: Person) =>
  sql`(${apps.ownerId} = ${owner} and ${apps.deletedAt} is null)`;

const ownerIsOpenTo = (viewer: Person) =>
  sql`(${apps.ownerId} <> ${viewer} and ${inGoodStanding} and ${noBlockBetween(viewer, apps.ownerId)})`;

/**
 * The viewer may come across this app and request it. A deleted app is never listed.
 * The query must join `users` as the app's owner.
 */
export const isFindableBy = (viewer: Person) =>
  sql`(${apps.status} = 'listed' and ${ownerIsOpenTo(viewer)})`;

/**
 * The viewer may open this app's page: it is theirs, or findable, or unlisted but known to them
 * from a request. The query must join `users` as the app's owner.
 */
export const isViewableBy = (viewer: Person) => sql`(
  ${isOwnedBy(viewer)} or ${isFindableBy(viewer)} or (
    ${apps.deletedAt} is null and ${ownerIsOpenTo(viewer)} and exists (
      select from ${partnerships}
      where (${partnerships.recipientId} = ${viewer} and ${partnerships.requesterAppId} = ${apps.id})
        or (${partnerships.requesterId} = ${viewer} and ${partnerships.recipientAppId} = ${apps.id})
    )
  )
)`;
