import { Injectable } from '@nestjs/common';
import { DELETED_MESSAGE_TEXT, mayTag, type MessageTag } from '@turnabout/shared';
import { and, eq, sql } from 'drizzle-orm';
import { Clock } from '../clock/clock';
import { Database, type Tx } from '../db/database';
import { conversations, messages, readMarkers, sides } from '../db/schema';
import { Changes } from '../events/changes';
import { Events } from '../events/events';
import { ApiError } from '../http/api.error';
import { messageTagged } from './chat.events';
import { HistoryService } from './history.service';
import { readOnlyError, readOnlyReason } from './read-only';

const noMessage = () => ApiError.notFound('This message could not be found.');

/** Opens conversations, and makes the only changes that a stored message can have. */
@Injectable()
export class Conversations {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: Changes,
    private readonly events: Events,
    private readonly history: HistoryService,
  ) {}

  /** For a request that is being accepted. */
  async open(tx: Tx, partnershipId: string, memberIds: string[]): Promise<void> {
    await tx.insert(conversations).values({ partnershipId, lastActivityAt: this.clock.now() });
    await tx.insert(readMarkers).values(memberIds.map((userId) => ({ partnershipId, userId })));
  }

  async tag(userId: string, messageId: string, tag: MessageTag | null) {
    await this.database.transaction(async (tx) => {
      const [found] = await tx
        .select({
          partnershipId: messages.partnershipId,
          senderId: messages.senderId,
          partnerId: sides.partnerId,
          revision: conversations.revision,
          readOnly: readOnlyReason,
        })
        .from(messages)
        .innerJoin(sides, eq(sides.partnershipId, messages.partnershipId))
        .innerJoin(conversations, eq(conversations.partnershipId, messages.partnershipId))
        .where(and(eq(messages.id, messageId), eq(sides.userId, userId)))
        .for('no key update', { of: conversations });
      if (!found) throw noMessage();
      const { partnershipId, senderId, partnerId, readOnly } = found;
      if (readOnly && !mayTag(readOnly, senderId === userId)) throw readOnlyError(readOnly);

      const [changed] = await tx
        .update(messages)
        .set({ tag })
        .where(and(eq(messages.id, messageId), sql`${messages.tag} is distinct from ${tag}`))
        .returning({ seq: messages.seq, tag: messages.tag });
      if (!changed) return;
      const revision = found.revision + 1;
      await tx
        .update(conversations)
        .set({ revision })
        .where(eq(conversations.partnershipId, partnershipId));
      this.events.publish(tx, messageTagged, {
        ...changed,
        partnershipId,
        userId,
        partnerId,
        revision,
      });
      this.changes.tell(tx, [userId, partnerId], ['chat']);
    });

    const [message] = await this.history.find([messageId]);
    if (!message) throw noMessage();
    return message;
  }

  /** For a deleted account: its messages keep their places and lose their words. */
  async eraseMessagesOf(tx: Tx, userId: string): Promise<void> {
    // Sealing comes first: it waits for sends that are under way, and refuses later ones.
    const partners = await tx
      .update(conversations)
      .set({ isSealed: true, revision: sql`${conversations.revision} + 1` })
      .from(sides)
      .where(and(eq(sides.partnershipId, conversations.partnershipId), eq(sides.userId, userId)))
      .returning({ id: sides.partnerId });
    await tx
      .update(messages)
      .set({
        text: DELETED_MESSAGE_TEXT,
        searchText: '',
        tag: null,
        quotedMessageId: null,
        quotedEvidenceId: null,
      })
      .where(eq(messages.senderId, userId));
    this.changes.tell(
      tx,
      partners.map(({ id }) => id),
      ['chat'],
    );
  }
}
