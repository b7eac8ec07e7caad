import { nextStepOf, type Partnership } from '@turnabout/shared';
import { appKeyOf, APPS } from '../cast/apps';
import { GUEST, type Handle } from '../cast/people';
import { noteFor, SECOND_TRY_NOTE } from '../cast/notes';
import { Chance } from '../chance';
import { lookFor } from '../drawing/look';
import { drawScreenshot } from '../drawing/screenshot';
import { times } from '../drawing/shapes';
import { Line } from './line';
import { Session } from './session';
import type { Stage } from './stage';
import { type Api, apiFor } from './transport';

interface Quirks {
  isSecondTry?: boolean;
  showsLauncher?: boolean;
  /** An earlier screenshot, sent again ahead of a new one. */
  reused?: Buffer;
}

/** One sample developer, with the moves that both the history and the living world make. */
export class Actor {
  readonly api: Api;
  readonly line: Line;

  constructor(
    private readonly stage: Stage,
    readonly handle: Handle,
  ) {
    const session = new Session(stage, handle);
    this.api = apiFor(stage.fastify, handle, session);
    this.line = new Line(stage, session);
  }

  async askToBeLetIn({ id, myProgress, partnerApp }: Partnership): Promise<void> {
    const step = nextStepOf(myProgress, partnerApp.admission);
    if (step === 'join_group') await this.api.joinGroup({ params: { id } });
    if (step === 'share_email') await this.api.sharePlayEmail({ params: { id } });
  }

  async addTester({ id }: Partnership): Promise<void> {
    await this.api.markTestersAdded({ body: { partnershipIds: [id] } });
  }

  /** Confirming this also confirms opting in. */
  async install({ id }: Partnership): Promise<void> {
    await this.api.confirmInstall({ params: { id } });
  }

  async promiseToStay(id: string): Promise<void> {
    await this.api.promiseToStay({ params: { id }, body: { neverOptedOut: true } });
  }

  async sendProof({ id, partnerApp }: Partnership, dayNumber: number, quirks: Quirks) {
    const { isSecondTry, showsLauncher, reused } = quirks;
    const key = appKeyOf(partnerApp.packageName);
    const app = key && APPS[key];
    const chance = new Chance(this.handle, partnerApp.packageName, dayNumber);
    const takenAt = this.stage.clock.now();
    // Visitors seldom see what two samples send each other, so it is kept small and quick.
    const isOnShow = !app || app.owner === GUEST || this.handle === GUEST;
    const count = isOnShow && !showsLauncher && !reused && chance.oneIn(4) ? 2 : 1;

    const files = await Promise.all(
      times(count, (index) =>
        drawScreenshot({
          look: app ?? lookFor(partnerApp),
          chance: new Chance(id, this.handle, takenAt.getTime(), index),
          scale: isOnShow ? 2 : 1,
          takenAt,
          showsLauncher,
        }),
      ),
    );

    const usualNote = showsLauncher ? undefined : noteFor(this.handle, dayNumber, app?.notes);
    const evidence = await this.api.submitEvidence({
      params: { id },
      body: { dayNumber, note: isSecondTry ? SECOND_TRY_NOTE : usualNote },
      files: reused ? [reused, ...files] : files,
    });
    return { id: evidence.id, files };
  }

  /** With a reason it rejects, and without one it approves. */
  async review(id: string, reason?: string): Promise<void> {
    await this.api.reviewEvidence({
      params: { id },
      body: reason ? { decision: 'reject', reason } : { decision: 'approve' },
    });
  }
}

export type Troupe = (handle: Handle) => Actor;

export function troupeOn(stage: Stage): Troupe {
  const actors: Partial<Record<Handle, Actor>> = {};
  return (handle) => (actors[handle] ??= new Actor(stage, handle));
}
