import { Injectable } from '@nestjs/common';
import { CHANGE_TOPICS, type ChangeTopic } from '@turnabout/shared';
import { z } from 'zod';
import type { Tx } from '../db/database';
import { defineEvent, Events } from './events';

const USERS_PER_EVENT = 100;

export const topicsChanged = defineEvent(
  'topics_changed',
  z.object({ userIds: z.array(z.string()), topics: z.array(z.enum(CHANGE_TOPICS)) }),
);

@Injectable()
export class Changes {
  constructor(private readonly events: Events) {}

  /** Once `tx` commits, these users' open apps fetch these topics again. */
  tell(tx: Tx, userIds: string[], topics: ChangeTopic[]): void {
    const waiting = [...new Set(userIds)];
    while (waiting.length > 0) {
      this.events.publish(tx, topicsChanged, {
        userIds: waiting.splice(0, USERS_PER_EVENT),
        topics,
      });
    }
  }
}
