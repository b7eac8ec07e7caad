import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Glyph, type Tone } from '@/theme';
import { Card, Icon, Row, Text } from '../../atoms';

type Props = {
  tone: Tone;
  icon: Glyph;
  title: string;
  message: string;
  /** Pill buttons. */
  children?: ReactNode;
};

/** Like a `Callout`, for inside a card and with more than one way to answer. */
export const Prompt = ({ tone, icon, title, message, children }: Props) => (
  <Card tone={tone} style={styles.prompt}>
    <Row>
      <Icon icon={icon} size={16} tone={tone} />
      <Text variant="label" tone={tone}>
        {title}
      </Text>
    </Row>
    <Text variant="small" selectable>
      {message}
    </Text>
    {Children.toArray(children).length > 0 ? (
      <Row wrap style={styles.answers}>
        {children}
      </Row>
    ) : null}
  </Card>
);

const styles = StyleSheet.create({
  prompt: { gap: space.xs, padding: space.md, borderRadius: radius.md },
  answers: { marginTop: space.sm, rowGap: space.md },
});
