import { StyleSheet } from 'react-native';
import { space, useLargeText, type Glyph, type Tone } from '@/theme';
import { Button, Column, Text } from '../atoms';
import type { Action } from './action';
import { Emblem } from './Emblem';

type Props = {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next step. */
  action?: Action;
  secondaryAction?: Action;
};

export const EmptyState = ({ icon, tone, title, message, action, secondaryAction }: Props) => {
  const largeText = useLargeText();
  return (
    <Column gap="lg" align="center" style={styles.state}>
      {largeText ? null : <Emblem icon={icon} tone={tone} />}
      <Column gap="sm" style={styles.words}>
        <Text variant={largeText ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      <Column gap="xs" style={styles.actions}>
        {action ? <Button {...action} /> : null}
        {secondaryAction ? <Button variant="text" {...secondaryAction} /> : null}
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xl },
  words: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: space.xs },
});
