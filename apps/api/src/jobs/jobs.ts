import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { SETTINGS, type Settings } from '../config/settings';
import { Log } from '../logging/log';

interface Job {
  name: string;
  task: () => Promise<unknown>;
  /** The latest run, while it is going or waiting its turn. */
  run?: Promise<unknown>;
}

/**
 * Runs each registered task every few seconds. A task does whatever the clock says is due, and
 * must be safe to repeat and to run on several instances at once.
 */
@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly jobs: Job[] = [];
  private timer?: NodeJS.Timeout;
  private holds = 0;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  register(name: string, task: () => Promise<unknown>): void {
    this.jobs.push({ name, task });
  }

  /** Runs every task afresh, in the order of registration. Rejects if one of them fails. */
  async runDue(): Promise<void> {
    for (const job of this.jobs) await this.start(job);
  }

  /** No task starts by itself until this start-up work has succeeded. */
  holdUntil(work: Promise<unknown>): void {
    this.holds += 1;
    work.then(
      () => (this.holds -= 1),
      () => undefined,
    );
  }

  onApplicationBootstrap(): void {
    if (this.settings.JOB_INTERVAL_MS === 0) return;
    this.timer = setInterval(() => this.startIdle(), this.settings.JOB_INTERVAL_MS);
    this.startIdle();
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await Promise.allSettled(this.jobs.splice(0).flatMap((job) => job.run ?? []));
  }

  /** Side by side, so that a long task holds up no other. */
  private startIdle(): void {
    if (this.holds > 0) return;
    for (const job of this.jobs.filter(({ run }) => !run)) {
      this.start(job).catch((error: unknown) => {
        this.log.error('A job failed', error, { job: job.name });
      });
    }
  }

  private start(job: Job): Promise<unknown> {
    const run = (job.run ?? Promise.resolve())
      .catch(() => undefined)
      .then(() => job.task())
      .finally(() => {
        if (job.run === run) job.run = undefined;
      });
    job.run = run;
    return run;
  }
}
