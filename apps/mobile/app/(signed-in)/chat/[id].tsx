import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { Chat } from '@/chat/Chat';
import { ChatPending } from '@/chat/ChatPending';
import { useConversation } from '@/chat/useConversation';

const seqParam = z.coerce.number().int().positive();

export default function ChatScreen() {
  const { id, seq, replyToEvidence } = useLocalSearchParams<{
    id: string;
    seq?: string;
    replyToEvidence?: string;
  }>();
  const { conversation, error, refetch, ...state } = useConversation(id);
  if (!conversation) return <ChatPending error={error} onRetry={refetch} />;
  return (
    <Chat
      key={id}
      conversation={conversation}
      seq={seqParam.safeParse(seq).data}
      replyToEvidence={replyToEvidence}
      {...state}
    />
  );
}
