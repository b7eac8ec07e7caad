import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { icons, space } from '@/theme';
import { Column, Row, Text } from '../atoms';
import type { Action } from './action';
import { Callout } from './Callout';
import { Note } from './Note';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  /** A value that is allowed but probably a mistake, and the one tap that would mend it. */
  warning?: { message: string; fix?: Action };
};

type Props = FieldProps & { counter?: { length: number; limit: number }; children: ReactNode };

/** The label above any control, and the hint, error or warning below it. */
export const Field = ({ label, hint, error, warning, counter, children }: Props) => (
  <Column style={styles.field}>
    <Row spread align="flex-end">
      <Text variant="label">{label}</Text>
      {counter ? (
        <Text
          variant="caption"
          tone={counter.length > counter.limit ? 'danger' : 'tertiary'}
          style={styles.counter}
        >
          {counter.length}/{counter.limit}
        </Text>
      ) : null}
    </Row>
    {children}
    {error ? (
      <Note role="alert" icon={icons.circleAlert} tone="danger">
        {error}
      </Note>
    ) : null}
    {warning && !error ? (
      <Callout tone="warning" icon={icons.triangleAlert} action={warning.fix}>
        {warning.message}
      </Callout>
    ) : null}
    {hint && !error && !warning ? (
      <Text variant="caption" tone="tertiary">
        {hint}
      </Text>
    ) : null}
  </Column>
);

const styles = StyleSheet.create({
  field: { gap: space.xs + space.xxs },
  counter: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
