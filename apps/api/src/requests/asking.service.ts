import { Injectable } from '@nestjs/common';
import { MAX_OUTGOING_REQUESTS, type newRequestSchema, requestExpiresAt } from '@turnabout/shared';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import { isFindableBy } from '../apps/app.visibility';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { isAmong } from '../db/is-among';
import { onlyRow } from '../db/only-row';
import { apps, partnerships, users } from '../db/schema';
import { Changes } from '../events/changes';
import { ApiError } from '../http/api.error';
import { Notifier } from '../notifications/notifier';
import { isPendingAt, joinsApps } from '../partnerships/conditions';
import { Settler, STATUS_TOPICS } from '../partnerships/settler';
import { lockUsers } from '../partnerships/swap';
import { Swaps } from '../partnerships/swaps';
import { pairIsTaken, requirePending } from './request.errors';

type NewRequest = z.output<typeof newRequestSchema>;

const notListed = () => ApiError.notFound('This app is no longer looking for partners.');

/** The requester's moves. */
@Injectable()
export class AskingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly swaps: Swaps,
    private readonly settler: Settler,
    private readonly notifier: Notifier,
    private readonly changes: Changes,
  ) {}

  /** Returns the id of the new request, or of the one that this `clientId` made before. */
  send(userId: string, request: NewRequest): Promise<string> {
    return this.database.transaction(async (tx) => {
      const now = this.clock.now();
      const { offered, wanted } = await holdApps(tx, request);
      const isOpenPair = and(
        joinsApps(request.requesterAppId, request.recipientAppId),
        inArray(partnerships.status, ['pending', 'active']),
      );
      await this.settler.settleDue(tx, isOpenPair, now);
      // From here on, a repeat, a crossed request and the sender's other requests wait their turn.
      await lockUsers(tx, wanted ? [userId, wanted.ownerId] : [userId]);

      const repeatId = await findRepeat(tx, userId, request.clientId);
      if (repeatId) return repeatId;

      if (offered?.ownerId !== userId) throw ApiError.notFound('Your app could not be found.');
      if (!wanted) throw notListed();
      if (wanted.ownerId === userId) {
        throw ApiError.conflict('own_app', 'You cannot request your own app.');
      }
      const [existing] = await tx.select().from(partnerships).where(isOpenPair);
      if (existing) throw pairIsTaken(existing, userId);
      await requireListed(tx, userId, wanted.id);
      await requireRoomToAsk(tx, userId, now);

      const { id } = await tx
        .insert(partnerships)
        .values({
          ...request,
          requesterId: userId,
          recipientId: wanted.ownerId,
          settleAt: requestExpiresAt(now),
          createdAt: now,
          updatedAt: now,
        })
        .returning({ id: partnerships.id })
        .then(onlyRow);
      await this.notifier.notify(tx, {
        userId: wanted.ownerId,
        type: 'request_received',
        actorId: userId,
        partnershipId: id,
      });
      this.changes.tell(tx, [userId, wanted.ownerId], STATUS_TOPICS);
      return id;
    });
  }

  cancel(userId: string, id: string): Promise<void> {
    return this.swaps.act(userId, id, async (tx, turn) => {
      if (turn.partnership.requesterId !== userId) {
        throw ApiError.forbidden('not_requester', 'Only its sender can cancel this request.');
      }
      if (turn.partnership.status === 'cancelled') return;
      requirePending(turn.partnership);
      await this.swaps.close(tx, turn, 'withdrawn');
    });
  }
}

/** Neither app can be unlisted or deleted until the transaction ends. */
async function holdApps(tx: Tx, { requesterAppId, recipientAppId }: NewRequest) {
  const held = await tx
    .select({ id: apps.id, ownerId: apps.ownerId })
    .from(apps)
    .where(and(isAmong(apps.id, [requesterAppId, recipientAppId]), isNull(apps.deletedAt)))
    .orderBy(apps.id)
    .for('share');
  return {
    offered: held.find(({ id }) => id === requesterAppId),
    wanted: held.find(({ id }) => id === recipientAppId),
  };
}

async function findRepeat(tx: Tx, userId: string, clientId?: string) {
  if (!clientId) return undefined;
  const [repeat] = await tx
    .select({ id: partnerships.id })
    .from(partnerships)
    .where(and(eq(partnerships.requesterId, userId), eq(partnerships.clientId, clientId)));
  return repeat?.id;
}

async function requireListed(tx: Tx, userId: string, appId: string): Promise<void> {
  const [listed] = await tx
    .select({ id: apps.id })
    .from(apps)
    .innerJoin(users, eq(users.id, apps.ownerId))
    .where(and(eq(apps.id, appId), isFindableBy(userId)));
  if (!listed) throw notListed();
}

async function requireRoomToAsk(tx: Tx, userId: string, now: Date): Promise<void> {
  const isWaiting = and(eq(partnerships.requesterId, userId), isPendingAt(now));
  if ((await tx.$count(partnerships, isWaiting)) >= MAX_OUTGOING_REQUESTS) {
    throw ApiError.conflict(
      'too_many_requests',
      `You have ${MAX_OUTGOING_REQUESTS} requests waiting. Cancel one, or wait for an answer.`,
    );
  }
}
