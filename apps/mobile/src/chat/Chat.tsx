import type { Conversation } from '@turnabout/shared';
import { SwapStrip, ThreadSkeleton } from '@/components/organisms/chat';
import { ChatPage } from '@/components/templates';
import { ConnectionBanner } from '@/offline';
import { usePartnership } from '@/partnerships';
import { openSwap } from '@/partnerships/routes';
import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { SelectionActions, SelectionHeader } from './SelectionBars';
import { ThreadList } from './ThreadList';
import { useEvidenceReply } from './useEvidenceReply';
import { useReadMarking } from './useReadMarking';
import { useSelection } from './useSelection';
import { useThreadRows } from './useThreadRows';
import { useThreadScroll } from './useThreadScroll';
import { useThreadView } from './useThreadView';

type Props = {
  conversation: Conversation;
  isSettled: boolean;
  updatedAt: number;
  /** The message to open at. */
  seq?: number;
  replyToEvidence?: string;
};

export const Chat = ({ conversation, isSettled, updatedAt, seq, replyToEvidence }: Props) => {
  const { partnershipId, partner, myApp, partnerApp, readOnly, unreadCount } = conversation;
  const { swap } = usePartnership(partnershipId);
  const { thread, view, unread } = useThreadView(conversation, isSettled, seq);
  const rows = useThreadRows(conversation, view, unread);
  const selection = useSelection(rows);
  const { list, highlightedSeq, goToMessage, goToNewest } = useThreadScroll(thread, view, seq);
  const markRead = useReadMarking(conversation, isSettled);
  useEvidenceReply(partnershipId, readOnly ? undefined : replyToEvidence);

  const selected = selection.messages && { messages: selection.messages, onDone: selection.end };
  const lacksMessages = view.messages.length === 0 && view.hasNewer;
  const isLoading = lacksMessages && !view.failure && !rows.some(({ type }) => type === 'message');

  return (
    <ChatPage
      header={
        selected ? (
          <SelectionHeader {...selected} />
        ) : (
          <ChatHeader conversation={conversation} onSelect={selection.begin} />
        )
      }
      strip={
        <SwapStrip
          conversation={conversation}
          swap={swap}
          onPress={() => openSwap(partnershipId)}
        />
      }
      banner={<ConnectionBanner updatedAt={updatedAt} />}
      footer={
        selected ? (
          <SelectionActions {...selected} readOnly={readOnly} />
        ) : (
          <ChatComposer conversation={conversation} onSent={goToNewest} />
        )
      }
    >
      {view.landing && !isLoading ? (
        <ThreadList
          // A list finds its opening place only when it mounts.
          key={`${view.landing.turn} ${String(lacksMessages)}`}
          ref={list}
          thread={thread}
          view={view}
          rows={rows}
          setting={{
            partnershipId,
            partner,
            myApp,
            partnerApp,
            readOnly,
            onToggle: selection.toggle,
            onGoToMessage: goToMessage,
          }}
          selectedKeys={selection.keys}
          highlightedSeq={highlightedSeq}
          unreadCount={unreadCount}
          onGoToNewest={goToNewest}
          onViewableItemsChanged={markRead}
        />
      ) : (
        <ThreadSkeleton />
      )}
    </ChatPage>
  );
};
