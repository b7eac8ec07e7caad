import type { ReactNode } from 'react';
import { View } from 'react-native';
import { icons, makeStyles, radius, space } from '@/theme';
import { Column, Icon, Row, Text } from '../../atoms';

type Props = {
  number: number;
  state: 'done' | 'current' | 'later';
  title: string;
  /** Shown while this is the current step. */
  detail: string;
  /** Pill buttons. */
  children?: ReactNode;
};

export const Step = ({ number, state, title, detail, children }: Props) => {
  const styles = useStyles();
  const isCurrent = state === 'current';
  return (
    <Row role="listitem" gap="md" align="flex-start">
      <View style={[styles.marker, styles[state]]}>
        {state === 'done' ? (
          <Icon icon={icons.check} size={14} tone="good" label="Done" />
        ) : (
          <Text
            variant="caption"
            weight="semibold"
            tone={isCurrent ? 'onAccent' : 'secondary'}
            capped
          >
            {number}
          </Text>
        )}
      </View>
      <Column fill gap="xxs" style={styles.words}>
        <Text variant={isCurrent ? 'strong' : 'body'} tone={isCurrent ? 'primary' : 'secondary'}>
          {title}
        </Text>
        {isCurrent ? (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
        {isCurrent ? (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  marker: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.goodTint },
  current: { backgroundColor: colors.accent },
  later: { backgroundColor: colors.muted },
  words: { paddingTop: 1 },
  actions: { marginTop: space.sm, marginBottom: space.xs, rowGap: space.md },
}));
