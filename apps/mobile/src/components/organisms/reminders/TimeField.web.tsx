import dayjs from 'dayjs';
import { radius, sizes, space, typography, useTheme } from '@/theme';
import { Field } from '../../molecules';
import type { TimeFieldProps } from './TimeField';

/** The browser's own time input. It reports nothing while a time is half typed. */
export const TimeField = ({ value, onChange, ...field }: TimeFieldProps) => {
  const { colors, scheme } = useTheme();
  const text = dayjs(value).format('HH:mm');
  return (
    <Field {...field}>
      <input
        type="time"
        required
        aria-label={field.label}
        defaultValue={text}
        onChange={({ target }) => {
          if (target.value)
            onChange(new Date(`${dayjs(value).format('YYYY-MM-DD')}T${target.value}`));
        }}
        onBlur={({ target }) => {
          target.value = text;
        }}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: sizes.touch,
          padding: space.md,
          border: `1px solid ${colors.line}`,
          borderRadius: radius.md,
          outlineColor: colors.accent,
          background: colors.card,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
    </Field>
  );
};
