import { z } from 'zod';
import { clearDraft, type DraftKind } from '@/offline';
import { typedValuesSchema } from './values';

/** The drafts' id for an app that does not exist yet. */
export const NEW_APP = 'new';

/** Holds only what was changed, so that an old draft cannot undo an edit made elsewhere. */
export const fieldsDraft = {
  name: 'listing',
  version: 1,
  schema: z.object({ clientId: z.string(), changes: typedValuesSchema.partial() }),
} satisfies DraftKind<unknown>;

/** A picture as a data URI, or null to remove the icon. It is too large to save at each letter. */
export const iconDraft: DraftKind<string | null> = {
  name: 'listing-icon',
  version: 1,
  schema: z.string().nullable(),
};

export const clearListingDrafts = (id: string) =>
  Promise.all([clearDraft(fieldsDraft, id), clearDraft(iconDraft, id)]);
