import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { clearDraft, type DraftKind, readDraft, saveDraft } from '@/offline';

const shotSchema = z.object({
  uri: z.string(),
  name: z.string(),
  type: z.string(),
  /** Set once the server has said that it has seen this picture. */
  reuse: z.string().optional(),
});

const draftSchema = z.object({
  /** Lasts as long as the draft, so that a retry cannot submit twice, even after a restart. */
  clientId: z.string(),
  dayNumber: z.int(),
  note: z.string(),
  shots: z.array(shotSchema),
});
export type EvidenceDraft = z.output<typeof draftSchema>;

/** One for each partnership. */
export const evidenceDraft: DraftKind<EvidenceDraft> = {
  name: 'evidence',
  version: 1,
  schema: draftSchema,
};

/** Starts the draft on `today` if there is none, and clears it when nothing is left in it. */
export const changeDraft = (
  partnershipId: string,
  today: number,
  change: (draft: EvidenceDraft) => Partial<EvidenceDraft>,
): Promise<void> => {
  const blank = { clientId: randomUUID(), dayNumber: today, note: '', shots: [] };
  const before = readDraft(evidenceDraft, partnershipId) ?? blank;
  const after = { ...before, ...change(before) };
  return after.note === '' && after.shots.length === 0
    ? clearDraft(evidenceDraft, partnershipId)
    : saveDraft(evidenceDraft, partnershipId, after);
};

const visitSchema = z.object({ partnershipId: z.string(), dayNumber: z.int(), href: z.string() });
type Visit = z.output<typeof visitSchema>;

const visit: DraftKind<Visit> = { name: 'picker-visit', version: 1, schema: visitSchema };

/** Saved while the picker is open, since Android may close the app behind it. */
export const pickerVisit = {
  read: () => readDraft(visit, 'evidence'),
  begin: (from: Visit) => saveDraft(visit, 'evidence', from),
  end: () => clearDraft(visit, 'evidence'),
};
