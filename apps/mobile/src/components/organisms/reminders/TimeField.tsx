import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clockTime } from '@/time';
import { SelectField } from '../../molecules';
import type { FieldProps } from '../../molecules/Field';

export type TimeFieldProps = FieldProps & { value: Date; onChange: (value: Date) => void };

/** Opens Android's own clock face. */
export const TimeField = ({ value, onChange, ...field }: TimeFieldProps) => (
  <SelectField
    {...field}
    value={clockTime(value)}
    onPress={() =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value,
        onValueChange: (_, picked) => onChange(picked),
      })
    }
  />
);
