import { textLength } from '@turnabout/shared';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { icons, space, typography } from '@/theme';
import { Icon, Input } from '../atoms';
import { Field, type FieldProps } from './Field';

type Props = FieldProps &
  Omit<ComponentProps<typeof Input>, 'invalid'> & {
    value: string;
    /** Shows a live counter. Text past the limit is kept, so that a paste is never cut silently. */
    limit?: number;
    /** Shows a tick, for a value whose form is easy to get wrong. */
    valid?: boolean;
  };

export const FormField = ({
  label,
  hint,
  error,
  warning,
  limit,
  valid,
  style,
  ...input
}: Props) => (
  <Field
    label={label}
    hint={hint}
    error={error}
    warning={warning}
    counter={limit ? { length: textLength(input.value), limit } : undefined}
  >
    <Input
      aria-label={label}
      invalid={Boolean(error)}
      trailing={
        valid && !error && !warning ? (
          <Icon icon={icons.circleCheck} tone="good" label="Looks right" />
        ) : null
      }
      style={[input.multiline && styles.multiline, style]}
      {...input}
    />
  </Field>
);

const styles = StyleSheet.create({
  multiline: { minHeight: typography.body.lineHeight * 4 + space.xl },
});
