import { z, type ZodType } from 'zod';

export const OUTBOX_PREFIX = 'outbox:';

export const savedEntrySchema = z.object({
  version: z.literal(1),
  id: z.string(),
  userId: z.string(),
  kind: z.string(),
  lane: z.string(),
  payload: z.unknown(),
  /** Rises with each entry, even if the clock does not, so it also gives their order. */
  queuedAt: z.number(),
  /** Until then the entry is held back, and can be undone. */
  notBefore: z.number(),
  /** Why the server refused it. Such an entry waits for Retry or Discard, outside its lane. */
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});

export type OutboxEntry<Payload = unknown> = Omit<z.infer<typeof savedEntrySchema>, 'payload'> & {
  payload: Payload;
};

export type Refusal = NonNullable<OutboxEntry['refusal']>;

/** One sort of thing that a feature queues. */
export type OutboxKind<Payload = unknown> = {
  /** Saved with each entry, so it must not change between releases. */
  name: string;
  /** Checks a saved payload. It must go on accepting what earlier releases saved. */
  payload: ZodType<Payload>;
  /** Entries that share a lane, of whatever kind, are sent one at a time and in order. */
  lane(payload: Payload): string;
  /** Resolves once the server has it and the cache shows it. It must be safe to repeat. */
  send(payload: Payload): Promise<unknown>;
  /** With this, a refused entry is reported here and dropped, instead of being set aside. */
  onRefused?(payload: Payload, refusal: Refusal): void;
  /** Kept through a sign-out, for the same user's next sign-in. */
  outlivesSignOut?: boolean;
};

export const entriesOfKind = <Payload>(
  entries: readonly OutboxEntry[],
  kind: OutboxKind<Payload>,
): OutboxEntry<Payload>[] =>
  entries.filter((entry): entry is OutboxEntry<Payload> => entry.kind === kind.name);

/** The entry at the front of each lane. */
export const laneHeads = (entries: readonly OutboxEntry[]): OutboxEntry[] => {
  const heads = new Map<string, OutboxEntry>();
  for (const entry of entries) {
    if (!entry.refusal && !heads.has(entry.lane)) heads.set(entry.lane, entry);
  }
  return [...heads.values()];
};
