import { z } from 'zod';
import { clearDraft, type DraftKind, readDraft, saveDraft } from '@/offline';
import { type Picked, pickPictures, recoverPictures } from '@/pictures';

const WANTED = { limit: 1, shortSide: 1024 };

/** Still there at the next start if Android closed the app behind the picker. */
const openPicker: DraftKind<true> = { name: 'icon-picker', version: 1, schema: z.literal(true) };

export const pickIcon = async (draftId: string): Promise<Picked> => {
  // Not awaited: a browser opens its picker only straight after the tap.
  void saveDraft(openPicker, draftId, true);
  const picked = await pickPictures(WANTED);
  await clearDraft(openPicker, draftId);
  return picked;
};

export const recoverIcon = async (draftId: string): Promise<Picked | undefined> => {
  if (!readDraft(openPicker, draftId)) return undefined;
  await clearDraft(openPicker, draftId);
  return recoverPictures(WANTED);
};
