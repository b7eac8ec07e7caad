import { zodResolver } from '@hookform/resolvers/zod';
import { newRequestSchema } from '@turnabout/shared';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { clearDraft, readDraft, saveDraft, type DraftKind } from '@/offline';

const noteSchema = newRequestSchema.pick({ note: true });
const noteDraft: DraftKind<string> = { name: 'request-note', version: 1, schema: z.string() };

/** The note to one app's owner. It is kept until it is sent, so closing the sheet loses nothing. */
export const useRequestNote = (appId: string) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: readDraft(noteDraft, appId) ?? '' },
    mode: 'onChange',
  });
  const keep = (text: string) =>
    void (text ? saveDraft(noteDraft, appId, text) : clearDraft(noteDraft, appId));
  const submit = (send: (note?: string | null) => Promise<void>) =>
    handleSubmit(async ({ note }) => {
      await send(note);
      keep('');
    })();
  return { control, keep, submit };
};
