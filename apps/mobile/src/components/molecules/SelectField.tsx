import { icons, makeStyles } from '@/theme';
import { Icon, Text, Touchable } from '../atoms';
import { Field, type FieldProps } from './Field';

type Props = FieldProps & { value?: string; placeholder?: string; onPress: () => void };

/** Looks like an input, and opens a sheet of choices. */
export const SelectField = ({ value, placeholder = 'Choose', onPress, ...field }: Props) => {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, field.error ? styles.invalid : null]}
      >
        <Text tone={value ? 'primary' : 'tertiary'}>{value ?? placeholder}</Text>
        <Icon icon={icons.chevronDown} />
      </Touchable>
    </Field>
  );
};

const useStyles = makeStyles(({ colors, sizes, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: sizes.touch + 2,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
}));
