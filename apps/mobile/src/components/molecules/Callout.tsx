import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useLargeText, type Glyph, type Tone } from '@/theme';
import { Button, Card, Column, Icon, Row, Text } from '../atoms';
import type { Action } from './action';

type Props = {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  action?: Action;
  /** Words, which may hold a nested `Text`. */
  children?: ReactNode;
};

/** A tinted box: a tip, a warning, or someone's quoted note. */
export const Callout = ({ tone = 'neutral', icon, title, action, children }: Props) => {
  const calm = tone === 'neutral' || tone === 'accent';
  const largeText = useLargeText();
  return (
    <Card tone={tone} style={[styles.callout, !action && styles.plain]}>
      <Row gap="md" style={[styles.message, largeText && styles.ownLine]}>
        {icon && !largeText ? <Icon icon={icon} tone={tone} /> : null}
        <Column fill>
          {title ? (
            <Text variant="strong" tone={calm ? 'primary' : tone}>
              {title}
            </Text>
          ) : null}
          {children ? (
            <Text variant="small" align="auto" tone={calm ? 'secondary' : tone}>
              {children}
            </Text>
          ) : null}
        </Column>
      </Row>
      {action ? <Button size="pill" {...action} /> : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  plain: { borderRadius: radius.md },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  ownLine: { flexBasis: '100%' },
});
