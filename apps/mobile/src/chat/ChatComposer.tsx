import { showsSomething, type Conversation } from '@turnabout/shared';
import { useEffect } from 'react';
import { Composer, ReadOnlyNotice } from '@/components/organisms/chat';
import { copyText } from '@/handoff';
import { chat } from './deviceChat';
import { editMessageDraft, NO_DRAFT, useMessageDraft } from './messageDraft';
import { sendDraft } from './sendDraft';

type Props = { conversation: Conversation; onSent: () => void };

/** It alone follows the draft, so typing draws nothing else. */
export const ChatComposer = ({ conversation, onSent }: Props) => {
  const { partnershipId: id, partner, readOnly } = conversation;
  const draft = useMessageDraft(id);

  // Of a draft that can no longer be sent, only the user's own words are worth keeping.
  useEffect(() => {
    if (readOnly) editMessageDraft(id, { tag: null, quote: null });
  }, [id, readOnly]);

  if (readOnly) {
    const copyDraft = async () => {
      if (await copyText(draft.text)) editMessageDraft(id, NO_DRAFT);
    };
    return (
      <ReadOnlyNotice
        reason={readOnly}
        onCopyDraft={showsSomething(draft.text) ? copyDraft : undefined}
      />
    );
  }
  return (
    <Composer
      draft={draft}
      partner={partner}
      onChange={(change) => {
        editMessageDraft(id, change);
        if (change.text) chat.typing.announce(id);
      }}
      onSend={() => void sendDraft(id).then(onSent)}
    />
  );
};
