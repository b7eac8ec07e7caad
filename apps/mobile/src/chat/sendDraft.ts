import { messageTextField } from '@turnabout/shared';
import { randomUUID } from 'expo-crypto';
import { messageOf } from '@/api';
import { showToast } from '@/components/molecules';
import { outbox } from '@/offline';
import { chat } from './deviceChat';
import { editMessageDraft, NO_DRAFT, readMessageDraft } from './messageDraft';

/** Moves a conversation's draft into the outbox. If that cannot be saved, the draft comes back. */
export const sendDraft = async (partnershipId: string): Promise<void> => {
  const draft = readMessageDraft(partnershipId);
  const text = messageTextField.safeParse(draft.text).data;
  if (text === undefined) return;

  const saving = outbox.add(chat.queuedMessage, {
    ...draft,
    text,
    partnershipId,
    clientId: randomUUID(),
  });
  // Cleared at once: the next letter, or a second tap, may come before the save ends.
  editMessageDraft(partnershipId, NO_DRAFT);
  await saving.catch((error: unknown) => {
    editMessageDraft(partnershipId, {
      ...draft,
      text: draft.text + readMessageDraft(partnershipId).text,
    });
    showToast({ message: messageOf(error), tone: 'danger' });
  });
};
