import type { Actor } from '../client/actor';
import { Refusal } from '../client/transport';
import { answerMessages } from './answering';
import { doChores } from './chores';
import { Errand } from './errand';
import type { Facts } from './facts';

/** What the server says once a visitor has deleted a sample's account, or suspended it. */
const SHUT_OUT = ['name_required', 'suspended'];

/** A sample who listens on their socket, and makes no call until it says that something changed. */
export class Resident {
  readonly errands: Errand[];
  readonly chores: Errand;
  hasLeft = false;

  constructor(
    readonly actor: Actor,
    facts: Facts,
    recover: (error: unknown) => Promise<void>,
  ) {
    const errand = (work: () => Promise<unknown>) =>
      new Errand(work, async (error) => {
        if (error instanceof Refusal && SHUT_OUT.includes(error.code)) this.hasLeft = true;
        else await recover(error);
      });

    this.chores = errand(() => doChores(actor, facts));
    const answers = errand(() => answerMessages(actor, facts));
    const connection = errand(async () => {
      await actor.line.open();
      this.chores.want();
      answers.want();
    });
    this.errands = [connection, this.chores, answers];

    actor.line.on('lost', () => connection.want());
    actor.line.on('frame', (frame) => {
      if (frame.type === 'changed') this.chores.want();
      if (frame.type === 'message' && !facts.isPlayed(frame.senderId)) answers.want();
    });
    connection.want();
  }
}
