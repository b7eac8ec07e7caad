import { entriesUnder, parseJson, type KeyValueStore } from '../platform/keyValueStore';
import { OUTBOX_PREFIX, savedEntrySchema, type OutboxEntry, type OutboxKind } from './outboxEntry';

const keyOf = ({ userId, id }: OutboxEntry) => `${OUTBOX_PREFIX}${userId}:${id}`;

/** The outbox on disk. Each entry has its own key, so two browser tabs never overwrite each other. */
export class OutboxShelf {
  constructor(private readonly store: KeyValueStore) {}

  /** Oldest first. An entry that this release cannot read is left where it is. */
  async list(userId: string, kinds: ReadonlyMap<string, OutboxKind>): Promise<OutboxEntry[]> {
    const saved = await entriesUnder(this.store, `${OUTBOX_PREFIX}${userId}:`);
    return saved
      .flatMap(([, text]) => {
        const entry = parseJson(savedEntrySchema, text);
        const payload = entry && kinds.get(entry.kind)?.payload.safeParse(entry.payload);
        return entry && payload?.success ? [{ ...entry, payload: payload.data }] : [];
      })
      .sort((a, b) => a.queuedAt - b.queuedAt || (a.id < b.id ? -1 : 1));
  }

  async has(entry: OutboxEntry): Promise<boolean> {
    return (await this.store.getItem(keyOf(entry))) !== null;
  }

  put(entry: OutboxEntry): Promise<void> {
    return this.store.setItem(keyOf(entry), JSON.stringify(entry));
  }

  remove(entry: OutboxEntry): Promise<void> {
    return this.store.removeItem(keyOf(entry));
  }
}
