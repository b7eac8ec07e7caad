import dayjs from 'dayjs';
import { radius, sizes, space, typography, useTheme } from '@/theme';
import { Field } from './Field';
import type { MomentFieldProps } from './MomentField';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The browser's own date or time input. It reports nothing while one is half typed. */
export const MomentField = ({ mode, value, latest, onChange, ...field }: MomentFieldProps) => {
  const { colors, scheme } = useTheme();
  const parts = {
    date: dayjs(value).format(FORMATS.date),
    time: dayjs(value).format(FORMATS.time),
  };
  const text = parts[mode];
  return (
    <Field {...field}>
      <input
        type={mode}
        max={latest ? dayjs(latest).format(FORMATS[mode]) : undefined}
        required
        aria-label={field.label}
        defaultValue={text}
        onChange={({ target }) => {
          const typed = { ...parts, [mode]: target.value };
          if (target.value) onChange(new Date(`${typed.date}T${typed.time}`));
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
