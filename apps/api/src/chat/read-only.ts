import { READ_ONLY_MESSAGES, type ReadOnlyReason } from '@turnabout/shared';
import { type SQLWrapper, sql } from 'drizzle-orm';
import { blocks, conversations, partnerships, sides } from '../db/schema';
import { ApiError } from '../http/api.error';

const hasBlocked = (blockerId: SQLWrapper, blockedId: SQLWrapper) => sql`(
  select true from ${blocks}
  where ${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId}
)`;

/** Null while the member may write. It reads a row of `sides` and one of `conversations`. */
export const readOnlyReason = sql<ReadOnlyReason | null>`case
  when ${conversations.isSealed} then 'partner_deleted'
  when (
    select ${partnerships.status} = 'ended' from ${partnerships}
    where ${partnerships.id} = ${sides.partnershipId}
  ) then 'ended'
  when ${hasBlocked(sides.userId, sides.partnerId)} then 'blocked'
  when ${hasBlocked(sides.partnerId, sides.userId)} then 'closed'
end`;

export const readOnlyError = (reason: ReadOnlyReason) =>
  ApiError.conflict('read_only', READ_ONLY_MESSAGES[reason]);

export const noConversation = () => ApiError.notFound('This conversation could not be found.');
