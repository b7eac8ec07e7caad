import { Injectable } from '@nestjs/common';
import { Database } from '../db/database';
import { Events } from '../events/events';
import { inBatches } from '../events/in-batches';
import { CLOSE } from '../socket/connection';
import { type OutgoingFrame, Sockets } from '../socket/sockets';
import { markerMoved, messageStored, messageTagged, typed } from './chat.events';
import { HistoryService } from './history.service';
import { prepareUnreadTotals } from './unread';

interface Errand {
  /** Who gets the frame, or the message. */
  to: string[];
  frame?: OutgoingFrame;
  messageId?: string;
  /** Whose unread count has changed. */
  marker?: { userId: string; partnershipId: string };
}

const usersOf = ({ to, marker }: Errand) => (marker ? [...to, marker.userId] : to);

/**
 * Turns what has happened in a chat, on any instance, into frames for this one's sockets. Frames
 * keep the order of the commits, and totals are read after them, so the last ones sent are right.
 */
@Injectable()
export class ChatRelay {
  private readonly totals;

  constructor(
    { db }: Database,
    events: Events,
    private readonly sockets: Sockets,
    private readonly history: HistoryService,
  ) {
    this.totals = prepareUnreadTotals(db);
    const enqueue = inBatches((errands: Errand[]) => this.run(errands));
    const relay = (errand: Errand) =>
      usersOf(errand).some((id) => sockets.has(id)) && enqueue(errand);

    events.on(messageStored, ({ id, partnershipId, userId, partnerId }) =>
      relay({
        to: [userId, partnerId],
        messageId: id,
        marker: { userId: partnerId, partnershipId },
      }),
    );
    events.on(markerMoved, ({ partnershipId, userId, partnerId, upToSeq }) =>
      relay({
        to: [partnerId],
        frame: { type: 'seen', partnershipId, upToSeq },
        marker: { userId, partnershipId },
      }),
    );
    events.on(messageTagged, ({ userId, partnerId, ...change }) =>
      relay({ to: [userId, partnerId], frame: { type: 'tagged', ...change } }),
    );
    events.on(typed, ({ partnerId, partnershipId }) =>
      relay({ to: [partnerId], frame: { type: 'typing', partnershipId } }),
    );
  }

  private async run(errands: Errand[]): Promise<void> {
    const [messages, totals] = await this.readFor(errands).catch((error: unknown) => {
      // These sockets would never learn what they have missed. A new one catches up.
      const missing = errands.flatMap(usersOf).flatMap((userId) => this.sockets.of(userId));
      for (const connection of missing) connection.close(CLOSE.restarting);
      throw error;
    });

    const byId = new Map(messages.map((message) => [message.id, message]));
    for (const { to, frame, messageId = '' } of errands) {
      const message = byId.get(messageId);
      if (message) this.sockets.send(to, { type: 'message', ...message });
      if (frame) this.sockets.send(to, frame);
    }
    for (const { userId, ...counts } of totals)
      this.sockets.send([userId], { type: 'unread', ...counts });
  }

  private readFor(errands: Errand[]) {
    const messageIds = errands.flatMap(({ messageId }) => messageId ?? []);
    const markers = errands.flatMap(({ marker }) =>
      marker && this.sockets.has(marker.userId) ? marker : [],
    );
    const userIds = markers.map(({ userId }) => userId);
    const partnershipIds = markers.map(({ partnershipId }) => partnershipId);
    return Promise.all([
      messageIds.length > 0 ? this.history.find(messageIds) : Promise.resolve([]),
      markers.length > 0 ? this.totals.execute({ userIds, partnershipIds }) : Promise.resolve([]),
    ]);
  }
}
