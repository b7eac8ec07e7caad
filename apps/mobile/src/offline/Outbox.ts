import { createStore } from 'zustand/vanilla';
import { ApiError, isRefusal } from '../api/ApiError';
import { backoffMs } from '../platform/backoff';
import type { KeyValueStore } from '../platform/keyValueStore';
import { laneHeads, type OutboxEntry, type OutboxKind, type Refusal } from './outboxEntry';
import { OutboxShelf } from './OutboxShelf';
import { takeTurns } from '../platform/takeTurns';

type Surroundings = {
  storage: KeyValueStore;
  now: () => number;
  newId: () => string;
};

type Lane = {
  failures: number;
  sendingId?: string;
  pause?: ReturnType<typeof setTimeout>;
};

/** Lasts from `open` to `close`. A send that ends after its own run has closed changes nothing. */
type Run = {
  userId: string;
  kinds: ReadonlyMap<string, OutboxKind>;
  lanes: Map<string, Lane>;
};

/** What the user has done and the server has not yet confirmed. It is saved first, then sent. */
export class Outbox {
  /** The open user's entries, oldest first. */
  readonly entries = createStore<readonly OutboxEntry[]>(() => []);

  private readonly shelf: OutboxShelf;
  private readonly inTurn = takeTurns();
  private run?: Run;

  constructor(private readonly surroundings: Surroundings) {
    this.shelf = new OutboxShelf(surroundings.storage);
  }

  open(userId: string, kinds: readonly OutboxKind[]): Promise<void> {
    this.close();
    this.run = { userId, kinds: new Map(kinds.map((kind) => [kind.name, kind])), lanes: new Map() };
    return this.reload();
  }

  /** Stops sending. Entries stay saved for the same user's next `open`. */
  close(): void {
    for (const lane of this.run?.lanes.values() ?? []) clearTimeout(lane.pause);
    this.run = undefined;
    this.entries.setState([], true);
  }

  /** Reads the saved entries again, as when another browser tab has changed them. */
  reload(): Promise<void> {
    return this.change((_, { userId, kinds }) => this.shelf.list(userId, kinds));
  }

  /** Resolves with the entry's id once it is saved. `holdMs` leaves time for Undo. */
  async add<Payload>(
    kind: OutboxKind<Payload>,
    payload: Payload,
    { holdMs = 0 } = {},
  ): Promise<string> {
    const id = this.surroundings.newId();
    await this.change(async (entries, { userId, kinds }) => {
      if (!kinds.has(kind.name)) throw new Error(`The outbox was not opened with ${kind.name}.`);
      const now = this.surroundings.now();
      const entry: OutboxEntry = {
        version: 1,
        id,
        userId,
        kind: kind.name,
        lane: kind.lane(payload),
        payload: kind.payload.parse(payload),
        queuedAt: Math.max(now, (entries.at(-1)?.queuedAt ?? 0) + 1),
        notBefore: holdMs > 0 ? now + holdMs : 0,
        refusal: null,
      };
      await this.shelf.put(entry);
      return [...entries, entry];
    });
    return id;
  }

  /** Undo and Discard. Resolves with false when the entry is already on its way, or gone. */
  async discard(id: string): Promise<boolean> {
    let isDiscarded = false;
    await this.change(async (entries, { lanes }) => {
      const entry = entries.find((each) => each.id === id);
      if (!entry || lanes.get(entry.lane)?.sendingId === id) return entries;
      isDiscarded = true;
      return this.without(entries, entry);
    });
    this.wake();
    return isDiscarded;
  }

  /** Puts a refused entry back in its lane. */
  retry(id: string): Promise<void> {
    return this.change((entries) => this.withRefusal(entries, id, null));
  }

  /** What a sign-out would throw away. */
  lostAtSignOut(): OutboxEntry[] {
    return this.entries
      .getState()
      .filter((entry) => !this.run?.kinds.get(entry.kind)?.outlivesSignOut);
  }

  eraseForSignOut(): Promise<void> {
    return this.change(async (entries) => {
      const lost = this.lostAtSignOut();
      await Promise.all(lost.map((entry) => this.shelf.remove(entry)));
      return entries.filter((entry) => !lost.includes(entry));
    });
  }

  /** Cuts every backoff short, as when the connection returns. */
  wake(): void {
    for (const lane of this.run?.lanes.values() ?? []) {
      clearTimeout(lane.pause);
      lane.pause = undefined;
    }
    this.advance();
  }

  /** Every change is saved before it is shown, and none overlaps another. */
  private change(
    apply: (entries: readonly OutboxEntry[], run: Run) => Promise<readonly OutboxEntry[]>,
    run = this.run,
  ): Promise<void> {
    return this.inTurn(async () => {
      if (!run || run !== this.run) throw ApiError.signedOut();
      const entries = await apply(this.entries.getState(), run);
      if (run !== this.run) return;
      this.entries.setState(entries, true);
      this.advance();
    });
  }

  private advance(): void {
    const { run } = this;
    if (!run) return;
    for (const head of laneHeads(this.entries.getState())) {
      const lane = run.lanes.get(head.lane) ?? { failures: 0 };
      run.lanes.set(head.lane, lane);
      if (lane.sendingId !== undefined || lane.pause !== undefined) continue;

      const heldMs = head.notBefore - this.surroundings.now();
      if (heldMs > 0) this.pause(lane, heldMs);
      else void this.attempt(run, lane, head);
    }
  }

  private pause(lane: Lane, ms: number): void {
    lane.pause = setTimeout(() => {
      lane.pause = undefined;
      this.advance();
    }, ms);
  }

  private async attempt(run: Run, lane: Lane, entry: OutboxEntry): Promise<void> {
    const kind = run.kinds.get(entry.kind);
    lane.sendingId = entry.id;
    try {
      // It may just have been undone, here or in another tab.
      const isWanted = await this.inTurn(() => this.shelf.has(entry));
      if (run !== this.run) return;
      const refusal = isWanted ? await refusalOf(kind?.send(entry.payload)) : null;
      await this.change(async (entries) => {
        const rest = await (refusal && !kind?.onRefused
          ? this.withRefusal(entries, entry.id, refusal)
          : this.without(entries, entry));
        run.lanes.delete(entry.lane);
        return rest;
      }, run);
      if (refusal) kind?.onRefused?.(entry.payload, refusal);
    } catch {
      lane.sendingId = undefined;
      lane.failures += 1;
      if (run === this.run) this.pause(lane, backoffMs(lane.failures));
    }
  }

  private async without(entries: readonly OutboxEntry[], entry: OutboxEntry) {
    await this.shelf.remove(entry);
    return entries.filter(({ id }) => id !== entry.id);
  }

  private async withRefusal(entries: readonly OutboxEntry[], id: string, refusal: Refusal | null) {
    const changed = entries.map((entry) => (entry.id === id ? { ...entry, refusal } : entry));
    const entry = changed.find((each) => each.id === id);
    if (entry) await this.shelf.put(entry);
    return changed;
  }
}

/** Null when the send went through. A passing failure is thrown on. */
const refusalOf = async (sending: Promise<unknown> | undefined): Promise<Refusal | null> => {
  try {
    await sending;
    return null;
  } catch (error) {
    if (isRefusal(error)) return { code: error.code, message: error.message };
    throw error;
  }
};
