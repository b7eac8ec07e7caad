import { Inject, Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@turnabout/shared';
import { SETTINGS, type Settings } from '../config/settings';

/** Counts each user's frames and new sockets in real minutes, so reconnecting resets nothing. */
@Injectable()
export class FloodLimit {
  private readonly counts = new Map<string, number>();
  private minuteEndsAt = 0;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  allows(userId: string): boolean {
    const now = performance.now();
    if (now >= this.minuteEndsAt) {
      this.counts.clear();
      this.minuteEndsAt = now + MINUTE_MS;
    }
    const count = (this.counts.get(userId) ?? 0) + 1;
    this.counts.set(userId, count);
    return count <= this.settings.CALLS_PER_MINUTE;
  }
}
