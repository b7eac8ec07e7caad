import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FormField } from './FormField';

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormField>,
  'value' | 'valid' | 'error' | 'onBlur' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  tickWhenValid?: boolean;
};

/** A `FormField` bound to react-hook-form. Its own `onChangeText` runs after the form's. */
export const ControlledField = <Values extends FieldValues, Output>({
  control,
  name,
  tickWhenValid = false,
  onChangeText,
  ...rest
}: Props<Values, Output>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = typeof value === 'string' ? value : '';
  return (
    <FormField
      ref={ref}
      value={text}
      error={fieldState.error?.message}
      valid={tickWhenValid ? text !== '' : false}
      onBlur={onBlur}
      onChangeText={(next) => {
        onChange(next);
        onChangeText?.(next);
      }}
      {...rest}
    />
  );
};
