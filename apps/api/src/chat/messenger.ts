import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { foldForSearch, type NewMessage } from '@turnabout/shared';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { isDeadlock, violates } from '../db/database.errors';
import { inBatches } from '../events/in-batches';
import { ApiError } from '../http/api.error';
import { HistoryService } from './history.service';
import { InboxService } from './inbox.service';
import { readOnlyError } from './read-only';
import { prepareSend, type Send } from './send.statement';

/** The one way in which a message enters a conversation. */
@Injectable()
export class Messenger {
  private readonly alone;
  private readonly together;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
    private readonly history: HistoryService,
    private readonly inbox: InboxService,
  ) {
    const storing = (statement: ReturnType<typeof prepareSend>) => async (sends: Send[]) => {
      const texts = sends.map((send) => JSON.stringify(send));
      const stored = await statement
        .execute({ sends: texts, now: this.clock.now() })
        .catch(unlessRaced);
      return new Set(stored.map(({ id }) => id));
    };
    this.alone = storing(prepareSend(db, 'wait'));
    this.together = inBatches(storing(prepareSend(db, 'skip')));
  }

  /**
   * Stores a message, which then reaches both members' sockets. If the sender has used its
   * clientId before, nothing is stored and the answer is that earlier message. It commits by
   * itself, so it is not for use inside a transaction.
   */
  async send(userId: string, message: NewMessage) {
    if (await this.store(userId, message)) return { repeatOf: undefined };

    const repeatOf = await this.history.findSent(userId, message.clientId);
    if (repeatOf) return { repeatOf };

    const { readOnly } = await this.inbox.one(userId, message.partnershipId);
    if (readOnly) throw readOnlyError(readOnly);
    if (message.replyTo) {
      throw ApiError.badField('replyTo', 'What this replies to is not in this conversation.');
    }
    // The conversation opened, or a block was lifted, a moment after the try.
    throw ApiError.unavailable();
  }

  /**
   * Commits that announce something take turns, so messages that arrive together share one. It
   * passes over a conversation that is locked, whose message then waits by itself.
   */
  private async store(userId: string, { replyTo, ...message }: NewMessage): Promise<boolean> {
    const send: Send = {
      ...message,
      id: randomUUID(),
      userId,
      searchText: foldForSearch(message.text),
      quotedMessageId: replyTo?.kind === 'message' ? replyTo.id : undefined,
      quotedEvidenceId: replyTo?.kind === 'evidence' ? replyTo.id : undefined,
    };
    return (await this.together(send)).has(send.id) || (await this.alone([send])).has(send.id);
  }
}

/** Nothing was stored if a message was being sent twice at once, or the statement lost a deadlock. */
function unlessRaced(error: unknown): [] {
  if (violates(error, 'messages_client_id') || isDeadlock(error)) return [];
  throw error;
}
