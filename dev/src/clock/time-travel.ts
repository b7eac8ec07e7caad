import { Inject, Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Jobs, SETTINGS, type Settings } from '@turnabout/api';
import { HOUR_MS, todayEndsAt } from '@turnabout/shared';
import { AdvisoryLock } from '../advisory-lock';
import { MovableClock } from './movable.clock';

/** Work for a day that the clock is about to leave. It resolves to the next day's, if any. */
export type Stopover = () => Promise<Stopover | undefined>;

/** Moves the clock forward, and settles what falls due. */
@Injectable()
export class TimeTravel implements OnModuleDestroy {
  firstStopover?: Stopover;
  private readonly lock: AdvisoryLock;

  constructor(
    private readonly clock: MovableClock,
    private readonly jobs: Jobs,
    @Inject(SETTINGS) settings: Settings,
  ) {
    this.lock = new AdvisoryLock('turnabout time travel', settings.DATABASE_URL);
  }

  advance(ms: number): Promise<void> {
    return this.lock.runWithLock(() => this.advanceByDays(ms));
  }

  /** No instance moves the clock during `work`. A move would expire its tokens and staged uploads. */
  runBetweenMoves(work: () => Promise<void>): Promise<void> {
    return this.lock.runWithLock(work);
  }

  onModuleDestroy(): Promise<void> {
    return this.lock.close();
  }

  private async advanceByDays(ms: number): Promise<void> {
    let remainingMs = ms;
    let stopover = this.firstStopover;
    while (stopover) {
      const midnight = todayEndsAt(this.clock.now()).getTime();
      if (this.until(midnight) > remainingMs) break;
      stopover = await stopover();
      const stepMs = Math.min(remainingMs, Math.max(0, this.until(midnight + 12 * HOUR_MS)));
      await this.clock.advance(stepMs);
      remainingMs -= stepMs;
    }
    await this.clock.advance(remainingMs);
    await this.jobs.runDue();
  }

  private until(time: number): number {
    return time - this.clock.now().getTime();
  }
}
