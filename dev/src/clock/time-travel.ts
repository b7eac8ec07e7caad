import { Injectable } from '@nestjs/common';
import { Jobs } from '@turnabout/api';
import { HOUR_MS, todayEndsAt } from '@turnabout/shared';
import pLimit from 'p-limit';
import { MovableClock } from './movable.clock';

/** Work for a day that the clock is about to leave. It resolves to the next day's, if any. */
export type Stopover = () => Promise<Stopover | undefined>;

/** Moves the clock forward, and settles what falls due. */
@Injectable()
export class TimeTravel {
  firstStopover?: Stopover;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly clock: MovableClock,
    private readonly jobs: Jobs,
  ) {}

  get isUnderWay(): boolean {
    return this.inTurn.activeCount > 0;
  }

  advance(ms: number): Promise<void> {
    return this.inTurn(async () => {
      let left = ms;
      let stopover = this.firstStopover;
      while (stopover) {
        const midnight = todayEndsAt(this.clock.now()).getTime();
        if (this.until(midnight) > left) break;
        stopover = await stopover();
        const step = Math.min(left, Math.max(0, this.until(midnight + 12 * HOUR_MS)));
        await this.clock.advance(step);
        left -= step;
      }
      await this.clock.advance(left);
      await this.jobs.runDue();
    });
  }

  private until(time: number): number {
    return time - this.clock.now().getTime();
  }
}
