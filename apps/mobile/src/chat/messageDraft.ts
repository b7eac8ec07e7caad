import { messageSchema } from '@turnabout/shared';
import type { MessageDraft } from '@/components/organisms/chat';
import { clearDraft, readDraft, saveDraft, useDraft, type DraftKind } from '@/offline';

const kind: DraftKind<MessageDraft> = {
  name: 'message',
  version: 1,
  schema: messageSchema.pick({ text: true, tag: true, quote: true }),
};

export const NO_DRAFT: MessageDraft = { text: '', tag: null, quote: null };

export const useMessageDraft = (id: string): MessageDraft => useDraft(kind, id) ?? NO_DRAFT;

export const readMessageDraft = (id: string): MessageDraft => readDraft(kind, id) ?? NO_DRAFT;

export const editMessageDraft = (id: string, change: Partial<MessageDraft>): void => {
  const draft = { ...readMessageDraft(id), ...change };
  const isEmpty = draft.text === '' && !draft.tag && !draft.quote;
  void (isEmpty ? clearDraft(kind, id) : saveDraft(kind, id, draft));
};
