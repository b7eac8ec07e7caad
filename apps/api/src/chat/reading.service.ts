import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { conversations, messages, readMarkers, sides } from '../db/schema';
import { Events } from '../events/events';
import { Notifier } from '../notifications/notifier';
import { markerMoved } from './chat.events';
import { noConversation } from './read-only';

@Injectable()
export class ReadingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly notifier: Notifier,
  ) {}

  /** The marker moves only forward, and never past the newest message. */
  markRead(userId: string, partnershipId: string, upToSeq?: number): Promise<void> {
    const reached = sql`least(${upToSeq ?? null}::bigint, ${conversations.lastSeq})`;
    // Subtracting leaves room for a message that arrives meanwhile, which a recount would miss.
    const newlyRead = sql`(
      select count(*) from ${messages}
      where ${messages.partnershipId} = ${partnershipId} and ${messages.senderId} <> ${userId}
        and ${messages.seq} > ${readMarkers.lastReadSeq} and ${messages.seq} <= ${reached}
    )`;

    return this.database.transaction(async (tx) => {
      const [marker] = await tx
        .update(readMarkers)
        .set({
          lastReadSeq: sql`greatest(${readMarkers.lastReadSeq}, ${reached})`,
          lastReadAt: this.clock.now(),
          unreadCount: sql`${readMarkers.unreadCount} - ${newlyRead}`,
        })
        .from(sides)
        .innerJoin(conversations, eq(conversations.partnershipId, sides.partnershipId))
        .where(
          and(
            eq(readMarkers.userId, userId),
            eq(readMarkers.partnershipId, partnershipId),
            eq(sides.userId, userId),
            eq(sides.partnershipId, partnershipId),
          ),
        )
        .returning({
          partnerId: sides.partnerId,
          upToSeq: readMarkers.lastReadSeq,
          unreadCount: readMarkers.unreadCount,
        });
      if (!marker) throw noConversation();

      const { unreadCount, ...moved } = marker;
      if (unreadCount === 0) await this.notifier.markMessagesSeen(tx, userId, partnershipId);
      this.events.publish(tx, markerMoved, { partnershipId, userId, ...moved });
    });
  }
}
