import type { Actor } from '../client/actor';
import { Refusal } from '../client/transport';
import { answerMessages } from './answering';
import { BackgroundTask } from './background-task';
import { doChores } from './chores';
import type { Facts } from './facts';

/** What the server says once a visitor has deleted a sample's account, or suspended it. */
const SHUT_OUT = ['name_required', 'suspended'];

/** A sample who listens on their socket, and makes no call until it says that something changed. */
export class Resident {
  readonly tasks: BackgroundTask[];
  readonly chores: BackgroundTask;
  hasLeft = false;

  constructor(
    readonly actor: Actor,
    facts: Facts,
    onError: (error: unknown) => void,
  ) {
    const createTask = (work: () => Promise<unknown>) =>
      new BackgroundTask(work, (error) => {
        if (error instanceof Refusal && SHUT_OUT.includes(error.code)) this.hasLeft = true;
        else onError(error);
      });

    this.chores = createTask(() => doChores(actor, facts));
    const answers = createTask(() => answerMessages(actor, facts));
    const connection = createTask(async () => {
      await actor.line.open();
      this.chores.requestRun();
      answers.requestRun();
    });
    this.tasks = [connection, this.chores, answers];

    actor.line.on('lost', () => connection.requestRun());
    actor.line.on('frame', (frame) => {
      if (frame.type === 'changed') this.chores.requestRun();
      if (frame.type === 'message' && !facts.isPlayed(frame.senderId)) answers.requestRun();
    });
    connection.requestRun();
  }
}
