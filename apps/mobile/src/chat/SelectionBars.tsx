import { countOf, mayTag, type Conversation, type MessageTag } from '@turnabout/shared';
import { useState } from 'react';
import { messageOf } from '@/api';
import { Button } from '@/components/atoms';
import { ButtonRow, showToast } from '@/components/molecules';
import { SelectionHint, TagSheet } from '@/components/organisms/chat';
import { PageHeader } from '@/components/templates';
import { copyText } from '@/handoff';
import { outbox } from '@/offline';
import { icons } from '@/theme';
import { queuedTag } from './deviceChat';
import { replyTo } from './ThreadLine';
import type { MessageRow } from './threadRows';

type Props = { messages: readonly MessageRow[]; onDone: () => void };

export const SelectionHeader = ({ messages, onDone }: Props) => {
  const copy = async () => {
    const texts = messages.map(({ text }) => text).join('\n');
    if (await copyText(texts, `${countOf(messages.length, 'message')} copied.`)) onDone();
  };
  return (
    <PageHeader
      title={`${messages.length} selected`}
      onClose={onDone}
      aside={
        messages.length > 0 ? (
          <Button label="Copy" icon={icons.copy} size="pill" onPress={copy} />
        ) : null
      }
    />
  );
};

/** Takes the composer's place while messages are selected. */
export const SelectionActions = ({
  messages,
  onDone,
  readOnly,
}: Props & Pick<Conversation, 'readOnly'>) => {
  const [isTagging, setIsTagging] = useState(false);
  const [first] = messages;
  const answerable = messages.length === 1 && !readOnly ? first?.stored : undefined;
  const taggable = messages.flatMap(({ stored, isMine }) =>
    stored && mayTag(readOnly, isMine) ? [stored] : [],
  );
  const canTag = first !== undefined && taggable.length === messages.length;

  const tagAll = async (tag: MessageTag | null) => {
    onDone();
    await Promise.all(
      taggable.map(({ id, partnershipId }) => outbox.add(queuedTag, { id, partnershipId, tag })),
    ).catch((error: unknown) => showToast({ message: messageOf(error), tone: 'danger' }));
  };

  if (!canTag) return <SelectionHint />;
  return (
    <>
      <ButtonRow>
        {answerable ? (
          <Button
            label="Reply"
            icon={icons.reply}
            variant="tonal"
            onPress={() => {
              replyTo(answerable);
              onDone();
            }}
          />
        ) : null}
        <Button label="Tag" icon={icons.tag} variant="tonal" onPress={() => setIsTagging(true)} />
      </ButtonRow>
      <TagSheet
        visible={isTagging}
        value={messages.every(({ tag }) => tag === first.tag) ? first.tag : undefined}
        onChoose={(tag) => void tagAll(tag)}
        onClose={() => setIsTagging(false)}
      />
    </>
  );
};
