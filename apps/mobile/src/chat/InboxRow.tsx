import type { Conversation } from '@turnabout/shared';
import { router } from 'expo-router';
import { memo } from 'react';
import { ConversationRow } from '@/components/organisms/chat';
import { useMessageDraft } from './messageDraft';
import { useIsPartnerTyping, useUnsentMessages } from './useConversation';

type Props = { conversation: Conversation; now: Date };

export const InboxRow = memo(function InboxRow({ conversation, now }: Props) {
  const id = conversation.partnershipId;
  const unsent = useUnsentMessages(id).at(-1);
  return (
    <ConversationRow
      conversation={conversation}
      now={now}
      draft={useMessageDraft(id).text.trim()}
      unsent={unsent && { text: unsent.payload.text, isRefused: unsent.refusal !== null }}
      isTyping={useIsPartnerTyping(id)}
      onPress={() => router.push(`/chat/${id}`)}
    />
  );
});
