import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../db/database';
import { readMarkers } from '../db/schema';
import { Events } from '../events/events';
import { Sockets } from '../socket/sockets';
import { markerMoved, messageStored, messageTagged, typed } from './chat.events';
import { HistoryService } from './history.service';
import { totalUnread } from './unread';

const messagesOf = (event: { partnershipId: string }) => `messages of ${event.partnershipId}`;

/** One user's totals are read one at a time, so the last that they are sent is the latest. */
const totalsOf = (userId: string) => `unread totals of ${userId}`;

/** Turns what has happened in a chat, on any instance, into frames for this one's sockets. */
@Injectable()
export class ChatRelay {
  private readonly totals;

  constructor(
    { db }: Database,
    events: Events,
    private readonly sockets: Sockets,
    private readonly history: HistoryService,
  ) {
    const userId = sql.placeholder('userId');
    this.totals = db
      .select({
        readSeq: readMarkers.lastReadSeq,
        unreadCount: readMarkers.unreadCount,
        totalUnread: totalUnread(userId),
      })
      .from(readMarkers)
      .where(
        and(
          eq(readMarkers.userId, userId),
          eq(readMarkers.partnershipId, sql.placeholder('partnershipId')),
        ),
      )
      .prepare('unread_totals');

    events.on(
      messageStored,
      (event) => this.sendMessage(event.id, [event.userId, event.partnerId]),
      messagesOf,
    );
    events.on(
      messageTagged,
      (event) => sockets.send([event.userId, event.partnerId], { type: 'tagged', ...event }),
      messagesOf,
    );
    events.on(
      messageStored,
      (event) => this.sendTotals(event.partnerId, event.partnershipId),
      (event) => totalsOf(event.partnerId),
    );
    events.on(
      markerMoved,
      (event) => this.sendTotals(event.userId, event.partnershipId),
      (event) => totalsOf(event.userId),
    );
    events.on(markerMoved, ({ partnerId, partnershipId, upToSeq }) => {
      sockets.send([partnerId], { type: 'seen', partnershipId, upToSeq });
    });
    events.on(
      typed,
      ({ partnerId, partnershipId }) =>
        sockets.send([partnerId], { type: 'typing', partnershipId }),
      messagesOf,
    );
  }

  private async sendMessage(id: string, memberIds: string[]): Promise<void> {
    if (!memberIds.some((memberId) => this.sockets.has(memberId))) return;
    const message = await this.history.find(id);
    if (message) this.sockets.send(memberIds, { type: 'message', ...message });
  }

  private async sendTotals(userId: string, partnershipId: string): Promise<void> {
    if (!this.sockets.has(userId)) return;
    const [totals] = await this.totals.execute({ userId, partnershipId });
    if (totals) this.sockets.send([userId], { type: 'unread', partnershipId, ...totals });
  }
}
