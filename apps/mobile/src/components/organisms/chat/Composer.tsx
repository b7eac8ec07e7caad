import {
  MAX_LENGTH,
  MESSAGE_TAGS,
  messageTextField,
  showsSomething,
  textLength,
  type Conversation,
  type Message,
} from '@turnabout/shared';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { icons, radius, sizes, space } from '@/theme';
import { Chip, Column, IconButton, Input, Row, Text } from '../../atoms';
import { Note } from '../../molecules';
import { composerField } from './composerField';
import { QuoteBlock } from './QuoteBlock';
import { TAG_LOOKS } from './tagLooks';

const COUNT_FROM = MAX_LENGTH.message - 200;
const TALLEST_FIELD = 150;

export type MessageDraft = Pick<Message, 'text' | 'tag' | 'quote'>;

type Props = {
  draft: MessageDraft;
  partner: Conversation['partner'];
  onChange: (change: Partial<MessageDraft>) => void;
  onSend: () => void;
};

export const Composer = ({ draft: { text, tag, quote }, partner, onChange, onSend }: Props) => {
  const field = useRef<TextInput>(null);
  const [asksForTag, setAsksForTag] = useState(false);
  const showsTags = asksForTag || tag !== null;
  const length = textLength(text);
  const fault = messageTextField.safeParse(text).error?.issues[0]?.message;
  const shownFault = showsSomething(text) ? fault : undefined;

  useLayoutEffect(() => composerField.fitToText(field.current), [text]);
  useEffect(() => {
    if (quote?.id) field.current?.focus();
  }, [quote?.id]);

  const send = () => {
    if (fault) return;
    onSend();
    setAsksForTag(false);
    field.current?.focus();
  };

  return (
    <Column gap="xs" style={styles.composer}>
      {quote ? (
        <Row style={styles.inset}>
          <Column fill>
            <QuoteBlock quote={quote} partner={partner} />
          </Column>
          <IconButton
            icon={icons.x}
            label="Cancel reply"
            tone="secondary"
            onPress={() => onChange({ quote: null })}
          />
        </Row>
      ) : null}
      {showsTags ? (
        <Row wrap role="radiogroup" aria-label="Tag" style={[styles.inset, styles.tags]}>
          {MESSAGE_TAGS.map((each) => (
            <Chip
              key={each}
              label={TAG_LOOKS[each].label}
              icon={TAG_LOOKS[each].icon}
              selected={each === tag}
              onPress={() => {
                onChange({ tag: each === tag ? null : each });
                field.current?.focus();
              }}
            />
          ))}
        </Row>
      ) : null}
      {shownFault || length >= COUNT_FROM ? (
        <Row wrap spread style={styles.inset}>
          {shownFault ? (
            <Note role="alert" icon={icons.circleAlert} tone="danger">
              {shownFault}
            </Note>
          ) : (
            <Text variant="caption" tone="tertiary" style={styles.counter}>
              {length}/{MAX_LENGTH.message}
            </Text>
          )}
        </Row>
      ) : null}
      <Row gap="xxs" align="flex-end">
        <IconButton
          icon={icons.tag}
          label={showsTags ? 'Use no tag' : 'Add a tag'}
          tone={showsTags ? 'accent' : 'secondary'}
          onPress={() => {
            setAsksForTag(!showsTags);
            onChange({ tag: null });
          }}
        />
        <Input
          ref={field}
          aria-label="Message"
          placeholder="Message"
          variant="filled"
          multiline
          invalid={shownFault !== undefined}
          value={text}
          onChangeText={(typed) => onChange({ text: typed })}
          onKeyPress={(event) => {
            if (!composerField.isSendKey(event)) return;
            event.preventDefault();
            send();
          }}
          boxStyle={styles.box}
          style={styles.text}
          {...composerField.props}
        />
        <IconButton
          icon={icons.arrowUp}
          label="Send"
          variant="filled"
          disabled={fault !== undefined}
          onPress={send}
        />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  composer: { marginLeft: -space.md },
  inset: { paddingLeft: space.md },
  tags: { rowGap: 0, marginTop: -space.xs },
  counter: { marginLeft: 'auto' },
  box: { flex: 1, marginRight: space.xs + space.xxs, borderRadius: radius.xl + 2 },
  text: {
    minHeight: sizes.touch - 2,
    maxHeight: TALLEST_FIELD,
    paddingHorizontal: space.lg,
  },
});
