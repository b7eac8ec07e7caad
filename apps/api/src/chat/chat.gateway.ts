import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database } from '../db/database';
import type { Db } from '../db/driver';
import { conversations, sides } from '../db/schema';
import { publishing } from '../events/events';
import { Frames } from '../socket/frames';
import { typed } from './chat.events';
import { Messenger } from './messenger';
import { readOnlyReason } from './read-only';
import { ReadingService } from './reading.service';

/** Tells the partner, if the typist is a member who may write. */
function prepareTyping(db: Db) {
  const { partnershipId, userId, partnerId } = sides;
  return db
    .select({ announced: publishing(typed, { partnershipId, userId, partnerId }) })
    .from(sides)
    .innerJoin(conversations, eq(conversations.partnershipId, partnershipId))
    .where(
      and(
        eq(partnershipId, sql.placeholder('partnershipId')),
        eq(userId, sql.placeholder('userId')),
        isNull(readOnlyReason),
      ),
    )
    .prepare('announce_typing');
}

/** Takes the chat frames that clients send. */
@Injectable()
export class ChatGateway {
  constructor({ db }: Database, frames: Frames, messenger: Messenger, reading: ReadingService) {
    const typing = prepareTyping(db);

    frames.on('send', async (message, { userId, reply }) => {
      const { repeatOf } = await messenger.send(userId, message);
      if (repeatOf) reply({ type: 'message', ...repeatOf });
    });
    frames.on('read', ({ partnershipId, upToSeq }, { userId }) =>
      reading.markRead(userId, partnershipId, upToSeq),
    );
    frames.on('typing', ({ partnershipId }, { userId }) =>
      typing.execute({ partnershipId, userId }),
    );
  }
}
