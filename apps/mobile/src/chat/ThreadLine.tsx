import type { Conversation, Message, Quote } from '@turnabout/shared';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import {
  ChatIntro,
  DayDivider,
  MessageBubble,
  MessageFrame,
  Openers,
  RefusalNote,
  StampLine,
  SwapEventLine,
  UnreadLine,
} from '@/components/organisms/chat';
import { openLink } from '@/handoff';
import { outbox } from '@/offline';
import { openDay, openSwap } from '@/partnerships/routes';
import { editMessageDraft } from './messageDraft';
import type { ThreadRow } from './threadRows';

/** What every row shares. None of it changes when a message arrives. */
export type ThreadSetting = Pick<
  Conversation,
  'partnershipId' | 'partner' | 'myApp' | 'partnerApp' | 'readOnly'
> & {
  onToggle: (key: string) => void;
  onGoToMessage: (seq: number) => void;
};

type Props = {
  row: ThreadRow;
  setting: ThreadSetting;
  isSelected?: boolean;
  isHighlighted: boolean;
};

export const replyTo = ({ partnershipId, id, senderId, text, seq }: Message): void =>
  editMessageDraft(partnershipId, {
    quote: { kind: 'message', id, authorId: senderId, text, seq },
  });

const Line = ({ row, setting, isSelected, isHighlighted }: Props) => {
  const { partnershipId: id, partner, readOnly } = setting;
  const openQuote = (quote: Quote) => {
    if (quote.kind === 'message') setting.onGoToMessage(quote.seq);
    else openDay(id, quote.authorId === partner.id ? 'partner' : 'mine', quote.dayNumber);
  };

  switch (row.type) {
    case 'intro':
      return <ChatIntro partner={partner} isWritable={!readOnly} />;
    case 'openers':
      return <Openers apps={setting} onChoose={(text) => editMessageDraft(id, { text })} />;
    case 'day':
      return <DayDivider at={row.at} />;
    case 'unread':
      return <UnreadLine count={row.count} />;
    case 'event': {
      const { kind, label, side, dayNumber } = row;
      const open = () => (side && dayNumber ? openDay(id, side, dayNumber) : openSwap(id));
      return <SwapEventLine kind={kind} label={label} onPress={open} />;
    }
    case 'stamp':
      return <StampLine at={row.at} delivery={row.delivery} />;
    case 'refusal':
      return (
        <RefusalNote
          text={row.text}
          reason={row.reason}
          onRetry={() => outbox.retry(row.entryId)}
          onDiscard={() => outbox.discard(row.entryId)}
        />
      );
    case 'message': {
      const { key, text, isMine, stored } = row;
      return (
        <MessageFrame
          label={`${isMine ? 'You' : partner.displayName}: ${text}`}
          isMine={isMine}
          isSelected={isSelected}
          isHighlighted={isHighlighted}
          onToggle={() => setting.onToggle(key)}
          onReply={stored && !readOnly ? () => replyTo(stored) : undefined}
        >
          <MessageBubble
            bubble={row}
            partner={partner}
            onOpenQuote={openQuote}
            onOpenLink={openLink}
          />
        </MessageFrame>
      );
    }
  }
};

export const ThreadLine = memo(
  Line,
  (before, after) =>
    before.isSelected === after.isSelected &&
    before.isHighlighted === after.isHighlighted &&
    shallow(before.row, after.row) &&
    shallow(before.setting, after.setting),
);
