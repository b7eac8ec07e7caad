import { once, setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import {
  ApiError,
  HealthService,
  Jobs,
  Log,
  Mailer,
  ReceiptChecker,
  SETTINGS,
  type Settings,
  StartupError,
} from '@turnabout/api';
import type { FastifyInstance } from 'fastify';
import { AdvisoryLock } from '../advisory-lock';
import { FakeStore } from '../billing/fake.store';
import { MovableClock } from '../clock/movable.clock';
import { TimeTravel } from '../clock/time-travel';
import { FakeMailer } from '../outbox/fake.senders';
import { emailOf, GUEST, PEOPLE } from './cast/people';
import { type Troupe, troupeOn } from './client/actor';
import type { Stage } from './client/stage';
import { isSampleAddress } from './client/transport';
import { historyOf } from './history/history';
import { HISTORY_DAYS, playScenes } from './history/scene';
import { Ledger } from './ledger';
import { Town } from './living/town';

const TICK_MS = 1000;

/** Being stopped half-way is neither success nor a failure to report. */
const NEVER = new Promise(() => undefined);

/** With SAMPLE_WORLD on, makes the world in an empty database and then keeps it alive. */
@Injectable()
export class SampleWorld implements OnModuleInit, OnModuleDestroy {
  /** Told what start-up is waiting for. */
  onProgress?: (state: string) => void;
  private readonly stopping = new AbortController();
  /** The instance that holds this lock runs the samples. */
  private readonly leaderLock: AdvisoryLock;
  private town?: Promise<Town | undefined>;
  private living?: Promise<unknown>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(ReceiptChecker) private readonly store: ReceiptChecker | null,
    private readonly host: HttpAdapterHost,
    private readonly clock: MovableClock,
    private readonly travel: TimeTravel,
    private readonly mailer: Mailer,
    private readonly ledger: Ledger,
    private readonly health: HealthService,
    private readonly jobs: Jobs,
    private readonly log: Log,
  ) {
    this.leaderLock = new AdvisoryLock('turnabout sample world', settings.DATABASE_URL);
    setMaxListeners(0, this.stopping.signal);
  }

  /** The account to look round in, once the world is ready. Null where there is no world. */
  async guestAccount() {
    return (await this.town) ? { name: PEOPLE[GUEST].name, email: emailOf(GUEST) } : null;
  }

  onModuleInit(): void {
    if (this.settings.environment.SAMPLE_WORLD !== 'on') return;
    if (!(this.mailer instanceof FakeMailer)) {
      throw new StartupError('The sample world needs the fake mail adapter. Set SAMPLE_WORLD=off.');
    }
    const { clock, ledger } = this;
    const { signal } = this.stopping;
    const fastify = this.host.httpAdapter.getInstance<FastifyInstance>();
    const town = this.prepare({ fastify, clock, ledger, signal, outbox: this.mailer.outbox });
    this.town = town;

    // While any instance is in the past, a job or a visitor would act at the wrong time.
    this.health.holdUntil(town.catch(() => (signal.aborted ? NEVER : town)));
    this.jobs.holdUntil(town);
    fastify.addHook('onRequest', async ({ ip, routeOptions }) => {
      if (routeOptions.url === '/health' || isSampleAddress(ip)) return;
      await town.catch(() => Promise.reject(ApiError.unavailable('The server did not start.')));
    });
    this.living = town.then(
      (found) => found && this.live(found),
      () => undefined,
    );
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await this.living;
    await this.leaderLock.close();
  }

  private async prepare(stage: Stage): Promise<Town | undefined> {
    const { signal } = stage;
    const troupe = troupeOn(stage);
    await once(stage.fastify.server, 'listening', { signal });
    await this.ledger.open();
    for (;;) {
      // In this order, no other instance can finish a world between the two answers.
      const isLeader = await this.leaderLock.tryAcquire();
      if (!(await this.ledger.isVacant())) break;
      if (isLeader) {
        await this.make(stage, troupe);
      } else {
        this.onProgress?.('in another instance');
        await sleep(TICK_MS, undefined, { signal });
      }
    }
    const town = await Town.of(stage, troupe, this.log);
    this.travel.firstStopover = town?.stopover();
    return town;
  }

  private async make(stage: Stage, troupe: Troupe): Promise<void> {
    const { ledger, clock } = stage;
    if (await ledger.read('begun-at')) await ledger.clear();
    await ledger.write('begun-at', clock.now().toISOString());

    const store = this.store instanceof FakeStore ? this.store : undefined;
    await playScenes(stage, historyOf(troupe, ledger, store), async (daysPlayed) => {
      this.onProgress?.(`day ${daysPlayed} of ${HISTORY_DAYS}`);
      await this.jobs.runDue();
    });
    await ledger.write('made-at', clock.now().toISOString());
  }

  private async live(town: Town): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      // Only the locks can fail here: at shutdown, or on a lost database, which the pool logs.
      await this.runTickIfLeader(town).catch(() => undefined);
      await sleep(TICK_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  private async runTickIfLeader(town: Town): Promise<void> {
    if (!(await this.leaderLock.tryAcquire())) return;
    await this.travel.runBetweenMoves(async () => {
      if (!this.stopping.signal.aborted) await town.runTick();
    });
  }
}
