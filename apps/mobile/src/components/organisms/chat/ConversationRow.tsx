import type { Conversation, Instant } from '@turnabout/shared';
import { StyleSheet, View } from 'react-native';
import { icons, type InkTone } from '@/theme';
import { shortStamp } from '@/time';
import { Column, CountBubble, Icon, Name, Row, shortCount, Text } from '../../atoms';
import { PartnerRow } from './PartnerRow';
import { TAG_LOOKS } from './tagLooks';

type Props = {
  conversation: Conversation;
  now: Instant;
  draft?: string;
  /** The last message that the server does not have. */
  unsent?: { text: string; isRefused: boolean };
  isTyping: boolean;
  onPress: () => void;
};

type Preview = {
  lead?: string;
  leadTone?: InkTone;
  text: string;
  tag?: keyof typeof TAG_LOOKS | null;
};

const previewOf = ({ conversation, draft, unsent, isTyping }: Props): Preview => {
  const { lastMessage, partner, unreadCount, readOnly } = conversation;
  if (isTyping) return { lead: 'typing…', leadTone: 'accent', text: '' };
  if (unsent) return { lead: 'You: ', text: unsent.text };
  if (draft && unreadCount === 0) return { lead: 'Draft: ', leadTone: 'warning', text: draft };
  if (!lastMessage) return { text: readOnly ? 'No messages' : 'No messages yet. Say hello.' };
  const { senderId, text, tag } = lastMessage;
  return { lead: senderId === partner.id ? undefined : 'You: ', text, tag };
};

const cornerOf = ({
  conversation,
  unsent,
  now,
}: Props): { corner: string; cornerTone?: InkTone } => {
  if (unsent)
    return unsent.isRefused ? { corner: 'Not sent', cornerTone: 'danger' } : { corner: 'Sending' };
  return {
    corner: shortStamp(conversation.lastActivityAt, now),
    cornerTone: conversation.unreadCount > 0 ? 'accent' : undefined,
  };
};

export const ConversationRow = (props: Props) => {
  const { partner, partnerApp, myApp, unreadCount, readOnly } = props.conversation;
  const { lead, leadTone, text, tag } = previewOf(props);
  const isUnread = unreadCount > 0;
  return (
    <PartnerRow name={partner.displayName} onPress={props.onPress} {...cornerOf(props)}>
      <Row gap="xs">
        <Name variant="caption" tone="tertiary">
          {partnerApp.name}
        </Name>
        <View style={styles.myApp}>
          <Name variant="caption" tone="tertiary">{`for ${myApp.name}`}</Name>
        </View>
      </Row>
      <Row gap="xs">
        {tag ? <Icon {...TAG_LOOKS[tag]} size={14} /> : null}
        <Column fill>
          <Text
            variant="small"
            tone={isUnread ? 'primary' : 'secondary'}
            weight={isUnread ? 'medium' : undefined}
            numberOfLines={1}
          >
            {lead ? <Text tone={leadTone}>{lead}</Text> : null}
            {text.replace(/\s+/g, ' ')}
          </Text>
        </Column>
        {readOnly ? <Icon icon={icons.lock} size={14} tone="tertiary" label="Read-only" /> : null}
        {isUnread ? (
          <View accessible role="img" aria-label={`${shortCount(unreadCount)} unread`}>
            <CountBubble count={unreadCount} />
          </View>
        ) : null}
      </Row>
    </PartnerRow>
  );
};

const styles = StyleSheet.create({
  myApp: { maxWidth: '55%' },
});
