import { Injectable } from '@nestjs/common';
import { hearsAnnouncements } from '@turnabout/shared';
import { v5 as uuidFrom } from 'uuid';
import { Messenger } from '../chat/messenger';
import { ApiError } from '../http/api.error';
import { ReadinessService } from './readiness.service';

/** Sends one message to all of an app's testers, each in their own conversation. */
@Injectable()
export class Announcer {
  constructor(
    private readonly readiness: ReadinessService,
    private readonly messenger: Messenger,
  ) {}

  /** Resolves to how many people have it. */
  async tell(ownerId: string, appId: string, clientId: string, text: string): Promise<number> {
    const { partners } = await this.readiness.of(ownerId, appId);
    let sentCount = 0;
    for (const { id, partnershipId } of partners.filter(hearsAnnouncements)) {
      // A retry makes the same id for the same person, and so is a repeat.
      const theirs = uuidFrom(`turnabout:announcement/${clientId}/${id}`, uuidFrom.URL);
      try {
        await this.messenger.send(ownerId, { partnershipId, clientId: theirs, text });
        sentCount += 1;
      } catch (error) {
        const hasJustClosed = error instanceof ApiError && error.code === 'read_only';
        if (!hasJustClosed) throw error;
      }
    }
    return sentCount;
  }
}
