import type { Conversation, Message, Quote } from '@turnabout/shared';
import { View } from 'react-native';
import { icons, makeStyles } from '@/theme';
import { Badge, Icon, Row, Touchable } from '../../atoms';
import { MessageText } from './MessageText';
import { QuoteBlock } from './QuoteBlock';
import { TAG_LOOKS } from './tagLooks';

export type Bubble = Pick<Message, 'text' | 'tag' | 'quote'> & {
  isMine: boolean;
  /** It follows another from the same person. */
  continues: boolean;
  unsent?: 'sending' | 'refused';
};

type Props = {
  bubble: Bubble;
  partner: Conversation['partner'];
  onOpenQuote: (quote: Quote) => void;
  onOpenLink: (link: string) => void;
};

export const MessageBubble = ({ bubble, partner, onOpenQuote, onOpenLink }: Props) => {
  const styles = useStyles();
  const { text, tag, quote, isMine, continues, unsent } = bubble;
  const joint = isMine ? styles.mineContinued : styles.theirsContinued;
  return (
    <Row align="flex-end" style={isMine ? styles.right : null}>
      {unsent ? (
        <View style={styles.mark}>
          {unsent === 'refused' ? (
            <Icon icon={icons.circleAlert} size={16} tone="danger" />
          ) : (
            <Icon icon={icons.clock} size={14} tone="tertiary" />
          )}
        </View>
      ) : null}
      <View
        testID="message"
        style={[styles.bubble, isMine ? styles.mine : styles.theirs, continues && joint]}
      >
        {tag ? <Badge {...TAG_LOOKS[tag]} /> : null}
        {quote ? (
          <Touchable role="link" onPress={() => onOpenQuote(quote)} style={styles.quote}>
            <QuoteBlock quote={quote} partner={partner} onAccent={isMine} />
          </Touchable>
        ) : null}
        <MessageText text={text} isMine={isMine} onOpenLink={onOpenLink} />
      </View>
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  right: { justifyContent: 'flex-end' },
  mark: { paddingBottom: space.xs },
  bubble: {
    flexShrink: 1,
    maxWidth: '84%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 1,
    borderRadius: radius.lg + 2,
  },
  mine: { backgroundColor: colors.accent, borderBottomRightRadius: space.xs },
  theirs: { backgroundColor: colors.muted, borderBottomLeftRadius: space.xs },
  mineContinued: { borderTopRightRadius: space.xs },
  theirsContinued: { borderTopLeftRadius: space.xs },
  quote: { justifyContent: 'center', marginVertical: -space.xs },
}));
