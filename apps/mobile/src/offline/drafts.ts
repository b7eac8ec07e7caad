import { useMemo } from 'react';
import type { ZodType } from 'zod';
import { create } from 'zustand';
import { durableStore } from './durableStore';
import { entriesUnder, parseJson, removeUnder } from '@/platform/keyValueStore';
import { takeTurns } from '@/platform/takeTurns';

export const DRAFT_PREFIX = 'draft:';

export type DraftKind<Value> = {
  name: string;
  /** Raise it when a saved value would still pass the schema but mean something else. */
  version: number;
  /** Describes what may be half-typed, so it is looser than the form's own schema. */
  schema: ZodType<Value>;
};

type Drafts = {
  /** Where the open user's drafts are saved. With nobody signed in, nothing is. */
  prefix: string | null;
  texts: ReadonlyMap<string, string>;
};

const useDrafts = create<Drafts>(() => ({ prefix: null, texts: new Map() }));
const inTurn = takeTurns();

const slotOf = ({ name, version }: DraftKind<unknown>, id: string) => `${name}:${version}:${id}`;

const write = async (slot: string, text: string | undefined): Promise<void> => {
  const { prefix, texts } = useDrafts.getState();
  if (prefix === null || texts.get(slot) === text) return;

  const changed = new Map(texts);
  if (text === undefined) changed.delete(slot);
  else changed.set(slot, text);
  useDrafts.setState({ texts: changed });

  const key = prefix + slot;
  // On a full device the draft still lasts for as long as the app runs.
  await inTurn(() =>
    text === undefined ? durableStore.removeItem(key) : durableStore.setItem(key, text),
  ).catch(() => undefined);
};

/** `id` tells drafts of one kind apart: a conversation's id, say, or "new". */
export const readDraft = <Value>(kind: DraftKind<Value>, id: string): Value | undefined =>
  parseJson(kind.schema, useDrafts.getState().texts.get(slotOf(kind, id)));

export const saveDraft = <Value>(kind: DraftKind<Value>, id: string, value: Value): Promise<void> =>
  write(slotOf(kind, id), JSON.stringify(value));

export const clearDraft = (kind: DraftKind<unknown>, id: string): Promise<void> =>
  write(slotOf(kind, id), undefined);

/** Follows a draft as it changes. The form that writes it wants `readDraft`, once. */
export const useDraft = <Value>(kind: DraftKind<Value>, id: string): Value | undefined => {
  const text = useDrafts(({ texts }) => texts.get(slotOf(kind, id)));
  return useMemo(() => parseJson(kind.schema, text), [kind, text]);
};

export const useHasDraft = (kind: DraftKind<unknown>, id: string): boolean =>
  useDrafts(({ texts }) => texts.has(slotOf(kind, id)));

export const useDraftCount = (): number => useDrafts(({ texts }) => texts.size);

/** Drafts are all read before the first screen, so that a form can start from its own at once. */
export const openDrafts = async (userId: string): Promise<void> => {
  const prefix = `${DRAFT_PREFIX}${userId}:`;
  const saved = await inTurn(() => entriesUnder(durableStore, prefix)).catch(() => []);
  const texts = new Map(saved.map(([key, text]) => [key.slice(prefix.length), text]));
  useDrafts.setState({ prefix, texts });
};

export const closeDrafts = (): void => {
  useDrafts.setState(useDrafts.getInitialState());
};

export const eraseDrafts = async (): Promise<void> => {
  const { prefix } = useDrafts.getState();
  closeDrafts();
  if (prefix !== null) await inTurn(() => removeUnder(durableStore, prefix));
};
