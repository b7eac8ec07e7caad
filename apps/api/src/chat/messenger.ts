import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { foldForSearch, type NewMessage } from '@turnabout/shared';
import { Clock } from '../clock/clock';
import { Database } from '../db/database';
import { violates } from '../db/database.errors';
import { ApiError } from '../http/api.error';
import { HistoryService } from './history.service';
import { InboxService } from './inbox.service';
import { readOnlyError } from './read-only';
import { prepareSend } from './send.statement';

/** The one way in which a message enters a conversation. */
@Injectable()
export class Messenger {
  private readonly statement;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
    private readonly history: HistoryService,
    private readonly inbox: InboxService,
  ) {
    this.statement = prepareSend(db);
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

  private async store(userId: string, { replyTo, tag = null, ...message }: NewMessage) {
    try {
      const [stored] = await this.statement.execute({
        ...message,
        id: randomUUID(),
        userId,
        tag,
        searchText: foldForSearch(message.text),
        quotedMessageId: replyTo?.kind === 'message' ? replyTo.id : null,
        quotedEvidenceId: replyTo?.kind === 'evidence' ? replyTo.id : null,
        now: this.clock.now(),
      });
      return stored;
    } catch (error) {
      if (violates(error, 'messages_client_id')) return undefined;
      throw error;
    }
  }
}
