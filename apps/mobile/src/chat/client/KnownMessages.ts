import { replaceEqualDeep } from '@tanstack/react-query';
import type { Message } from '@turnabout/shared';

/** The messages of one conversation that are at hand. A number that is absent is one to fetch. */
export class KnownMessages {
  /** 0 while there are none. */
  newestSeq = 0;

  private readonly bySeq = new Map<number, Message>();

  get(seq: number): Message | undefined {
    return this.bySeq.get(seq);
  }

  /** A message that has not changed stays the same object, so that its row is not drawn again. */
  put(messages: readonly Message[]): void {
    for (const message of messages) {
      this.bySeq.set(message.seq, replaceEqualDeep(this.get(message.seq), message));
      this.newestSeq = Math.max(this.newestSeq, message.seq);
    }
  }

  /** Up to `lastSeq`, only `messages` remain. */
  replace(messages: readonly Message[], lastSeq: number): void {
    const fresh = new Set(messages.map(({ seq }) => seq));
    for (const seq of this.bySeq.keys()) {
      if (seq <= lastSeq && !fresh.has(seq)) this.bySeq.delete(seq);
    }
    this.put(messages);
  }

  /** The longest stretch without a gap that holds `seq`, oldest first. */
  runAround(seq: number): Message[] {
    if (!this.get(seq)) return [];
    let first = seq;
    while (this.get(first - 1)) first -= 1;

    const run = [];
    for (let next = this.get(first); next; next = this.get(next.seq + 1)) run.push(next);
    return run;
  }
}
