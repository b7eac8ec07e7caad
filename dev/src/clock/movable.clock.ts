import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Clock } from '@turnabout/api';
import { z } from 'zod';
import { fileJournal, memoryJournal, type Journal } from '../journal';

/** How long an instance trusts the offset it last read, which keeps the disk out of most calls. */
const TRUST_MS = 4;

/** Real time, plus the sum of every move made so far. */
export class MovableClock extends Clock {
  private offsetMs = 0;
  private lagMs = 0;
  private readAt = -Infinity;

  constructor(private readonly moves: Journal<number> = memoryJournal()) {
    super();
  }

  /** The clock that every instance on this data folder shares, across restarts too. */
  static keptIn(dataDir: string): MovableClock {
    return new MovableClock(fileJournal(join(dataDir, 'clock.jsonl'), z.number()));
  }

  now(): Date {
    if (performance.now() - this.readAt > TRUST_MS) {
      this.readAt = performance.now();
      this.offsetMs = this.moves.entries().reduce((sum, move) => sum + move, 0);
    }
    return new Date(Date.now() + this.offsetMs - this.lagMs);
  }

  /** Takes this instance alone into the past. That is not saved, so no crash can leave it there. */
  rewindTo(time: number): void {
    this.lagMs += this.now().getTime() - time;
  }

  /** Brings a rewound clock forward: never back, and never beyond the present. */
  catchUpTo(time: number): void {
    this.lagMs = Math.max(0, this.lagMs - Math.max(0, time - this.now().getTime()));
  }

  /** Moves this instance at once, and resolves when no other can still tell the old time. */
  async advance(ms: number): Promise<void> {
    this.moves.append(ms);
    this.readAt = -Infinity;
    await sleep(TRUST_MS * 2);
  }
}
