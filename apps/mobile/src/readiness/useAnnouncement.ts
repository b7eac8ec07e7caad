import { zodResolver } from '@hookform/resolvers/zod';
import { announcementSchema, MAX_LENGTH } from '@turnabout/shared';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { api } from '@/api';
import { clearDraft, readDraft, saveDraft, type DraftKind } from '@/offline';

const draftSchema = z.object({ text: z.string(), clientId: z.string() });
const announcementDraft: DraftKind<z.output<typeof draftSchema>> = {
  name: 'announcement',
  version: 1,
  schema: draftSchema,
};

/**
 * A message to all of an app's testers. It is kept with its clientId until it has gone out, so
 * sending the same words again after a failure reaches nobody twice.
 */
export const useAnnouncement = (appId: string, purpose: 'news' | 'thanks', suggestion = '') => {
  const draftId = `${purpose} ${appId}`;
  const [defaultValues] = useState(
    () => readDraft(announcementDraft, draftId) ?? { text: suggestion, clientId: randomUUID() },
  );
  const form = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues,
    mode: 'onChange',
  });

  const keep = (text: string) => {
    const clientId = randomUUID();
    form.setValue('clientId', clientId);
    void (text
      ? saveDraft(announcementDraft, draftId, { text, clientId })
      : clearDraft(announcementDraft, draftId));
  };

  const send = (afterwards: (sentCount: number) => unknown) =>
    form.handleSubmit(async (body) => {
      await saveDraft(announcementDraft, draftId, body);
      const { sentCount } = await api.tellTesters({ params: { id: appId }, body });
      await afterwards(sentCount);
      await clearDraft(announcementDraft, draftId);
    })();

  const field = {
    control: form.control,
    name: 'text',
    limit: MAX_LENGTH.message,
    multiline: true,
    onChangeText: keep,
  } as const;
  return { field, send };
};
