import { createStore } from 'zustand/vanilla';
import type { LiveSocket } from '../../socket/LiveSocket';

const ANNOUNCE_EVERY_MS = 3_000;
const SHOW_FOR_MS = 5_000;

/** Who is typing. Nobody says that they have stopped: the sign lapses unless it is renewed. */
export class Typing {
  /** The conversations in which the partner is typing. */
  readonly conversations = createStore<ReadonlySet<string>>(() => new Set());

  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly announcedAt = new Map<string, number>();

  constructor(private readonly socket: Pick<LiveSocket, 'send'>) {}

  /** Call it for every keystroke. */
  announce(partnershipId: string): void {
    const now = performance.now();
    if (now - (this.announcedAt.get(partnershipId) ?? -Infinity) < ANNOUNCE_EVERY_MS) return;
    if (this.socket.send({ type: 'typing', partnershipId }))
      this.announcedAt.set(partnershipId, now);
  }

  /** A message ends the sign on the partner's side, so the next keystroke is news again. */
  noteOwnMessage(partnershipId: string): void {
    this.announcedAt.delete(partnershipId);
  }

  show(partnershipId: string): void {
    clearTimeout(this.timers.get(partnershipId));
    this.timers.set(
      partnershipId,
      setTimeout(() => this.hide(partnershipId), SHOW_FOR_MS),
    );
    this.publish();
  }

  hide(partnershipId: string): void {
    clearTimeout(this.timers.get(partnershipId));
    if (this.timers.delete(partnershipId)) this.publish();
  }

  hideAll(): void {
    for (const partnershipId of this.timers.keys()) this.hide(partnershipId);
  }

  private publish(): void {
    this.conversations.setState(new Set(this.timers.keys()), true);
  }
}
