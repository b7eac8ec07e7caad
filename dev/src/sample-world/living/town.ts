import type { Log } from '@turnabout/api';
import { utcDateOf } from '@turnabout/shared';
import type { Stopover } from '../../clock/time-travel';
import { GUEST, HANDLES } from '../cast/people';
import type { Troupe } from '../client/actor';
import type { Stage } from '../client/stage';
import { BackgroundTask } from './background-task';
import { doChores } from './chores';
import type { Facts } from './facts';
import { Resident } from './resident';
import { HOSTS, Welcoming } from './welcoming';

const TICKS_PER_SCAN = 3;
const PLAYED = HANDLES.filter((handle) => handle !== GUEST);

/** The samples, from the end of the history on. */
export class Town {
  private residents: Resident[];
  private readonly newcomerScan: BackgroundTask;
  private ticks = 0;
  private today?: string;

  private constructor(
    private readonly stage: Stage,
    private readonly log: Log,
    private readonly facts: Facts,
    troupe: Troupe,
    welcoming: Welcoming,
  ) {
    const onError = (error: unknown) => this.report(error);
    const hosts = () =>
      this.residents.map(({ actor }) => actor).filter(({ handle }) => HOSTS.includes(handle));
    this.residents = PLAYED.map((handle) => new Resident(troupe(handle), facts, onError));
    this.newcomerScan = new BackgroundTask(() => welcoming.greetNewcomers(hosts()), onError);
  }

  /** Resolves to nothing if this database has no finished world. */
  static async of(stage: Stage, troupe: Troupe, log: Log): Promise<Town | undefined> {
    const { ledger, clock } = stage;
    const madeAt = await ledger.read('made-at');
    if (!madeAt) return undefined;
    const ids = await Promise.all(
      [GUEST, ...PLAYED].map((handle) => ledger.read(`user:${handle}`)),
    );
    const playedIds = new Set(ids.slice(1));
    const facts: Facts = { clock, isNew: (at) => at > madeAt, isPlayed: (id) => playedIds.has(id) };
    const known = new Set(ids.filter((id) => id !== undefined));
    return new Town(stage, log, facts, troupe, new Welcoming(ledger, known, Date.parse(madeAt)));
  }

  /** Runs the requested tasks concurrently. Most ticks have none, and make no API call. */
  async runTick(): Promise<void> {
    this.residents = this.residents.filter(({ hasLeft }) => !hasLeft);
    const today = utcDateOf(this.stage.clock.now());
    if (this.today !== today) for (const { chores } of this.residents) chores.requestRun();
    if (this.ticks % TICKS_PER_SCAN === 0) this.newcomerScan.requestRun();
    this.today = today;
    this.ticks += 1;
    const tasks = [this.newcomerScan, ...this.residents.flatMap((resident) => resident.tasks)];
    await Promise.all(tasks.map((task) => task.runIfRequested()));
  }

  /** One day's chores before the clock leaves it. Only those in a swap need the day after. */
  stopover(residents?: Resident[]): Stopover {
    return async () => {
      const present = residents ?? this.residents;
      const inSwap = await Promise.all(
        present.map(({ actor }) =>
          doChores(actor, this.facts).catch((error: unknown) => {
            this.report(error);
            return false;
          }),
        ),
      );
      const busy = present.filter((_, index) => inSwap[index]);
      return busy.length > 0 ? this.stopover(busy) : undefined;
    };
  }

  private report(error: unknown): void {
    if (!this.stage.signal.aborted) this.log.error('A sample developer could not act', error);
  }
}
