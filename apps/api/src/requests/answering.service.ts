import { Injectable } from '@nestjs/common';
import {
  isAtPartnershipLimit,
  MAX_ACTIVE_PARTNERSHIPS,
  type NotificationType,
  utcDateOf,
} from '@turnabout/shared';
import { and, eq, or } from 'drizzle-orm';
import { Conversations } from '../chat/conversations';
import type { Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { partnerships, sides, users } from '../db/schema';
import { ApiError } from '../http/api.error';
import { Notifier } from '../notifications/notifier';
import { hasMember } from '../partnerships/conditions';
import { Settler } from '../partnerships/settler';
import { lockUsers, type PartnershipRow } from '../partnerships/swap';
import { Swaps, type Turn } from '../partnerships/swaps';
import { inGoodStanding } from '../users/users.service';
import { requirePending } from './request.errors';

/** The recipient's moves on a request. */
@Injectable()
export class AnsweringService {
  constructor(
    private readonly swaps: Swaps,
    private readonly settler: Settler,
    private readonly notifier: Notifier,
    private readonly conversations: Conversations,
  ) {}

  accept(userId: string, id: string): Promise<void> {
    return this.swaps.act(userId, id, async (tx, turn) => {
      const { partnership, now } = requireRecipient(turn);
      if (partnership.acceptedAt) return;
      requirePending(partnership);
      await this.requireRoom(tx, turn);
      await tx
        .update(partnerships)
        .set({ status: 'active', startDate: utcDateOf(now), acceptedAt: now, updatedAt: now })
        .where(eq(partnerships.id, id));
      await tx.insert(sides).values(sidesOf(partnership));
      await this.conversations.open(tx, id, [userId, turn.partnerId]);
      await this.tellRequester(tx, turn, 'request_accepted');
    });
  }

  decline(userId: string, id: string): Promise<void> {
    return this.swaps.act(userId, id, async (tx, turn) => {
      const { partnership, now } = requireRecipient(turn);
      if (partnership.status === 'declined') return;
      requirePending(partnership);
      await tx
        .update(partnerships)
        .set({ status: 'declined', closedAt: now, updatedAt: now })
        .where(eq(partnerships.id, id));
      await this.tellRequester(tx, turn, 'request_declined');
    });
  }

  /** Both people stay locked until the commit, so two accepts cannot take one last place. */
  private async requireRoom(tx: Tx, { userId, partnerId, now }: Turn): Promise<void> {
    const ofEither = or(hasMember(userId), hasMember(partnerId));
    await this.settler.settleDue(tx, and(ofEither, eq(partnerships.status, 'active')), now);
    await lockUsers(tx, [userId, partnerId]);
    const people = await tx
      .select({ id: users.id, activeCount: users.activeCount })
      .from(users)
      .where(and(isAmong(users.id, [userId, partnerId]), inGoodStanding));

    if (people.length < 2) {
      throw ApiError.conflict('partner_unavailable', 'This developer is no longer available.');
    }
    const full = people.filter(({ activeCount }) => isAtPartnershipLimit(activeCount));
    const limit = `${MAX_ACTIVE_PARTNERSHIPS} active partnerships. You can accept when one is over.`;
    if (full.some(({ id }) => id === userId)) {
      throw ApiError.conflict('too_many_partnerships', `You already have ${limit}`);
    }
    if (full.length > 0) throw ApiError.conflict('partner_full', `They already have ${limit}`);
  }

  private tellRequester(tx: Tx, { partnership, userId }: Turn, type: NotificationType) {
    const { id: partnershipId, requesterId } = partnership;
    return this.notifier.notify(tx, { userId: requesterId, type, actorId: userId, partnershipId });
  }
}

function requireRecipient(turn: Turn): Turn {
  if (turn.partnership.recipientId === turn.userId) return turn;
  throw ApiError.forbidden(
    'not_recipient',
    'Only the developer you asked can answer this request.',
  );
}

function sidesOf({ id, requesterId, requesterAppId, recipientId, recipientAppId }: PartnershipRow) {
  return [
    {
      partnershipId: id,
      userId: requesterId,
      partnerId: recipientId,
      ownAppId: requesterAppId,
      testedAppId: recipientAppId,
    },
    {
      partnershipId: id,
      userId: recipientId,
      partnerId: requesterId,
      ownAppId: recipientAppId,
      testedAppId: requesterAppId,
    },
  ];
}
