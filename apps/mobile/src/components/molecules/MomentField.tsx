import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { calendarDate, clockTime, serverNow } from '@/time';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

export type MomentFieldProps = FieldProps & {
  mode: 'date' | 'time';
  value: Date;
  latest?: Date;
  onChange: (value: Date) => void;
};

/** Opens Android's own calendar or clock face. */
export const MomentField = ({ mode, value, latest, onChange, ...field }: MomentFieldProps) => (
  <SelectField
    {...field}
    value={mode === 'time' ? clockTime(value) : calendarDate(value, serverNow())}
    onPress={() =>
      DateTimePickerAndroid.open({
        mode,
        value,
        maximumDate: latest,
        onValueChange: (_, picked) => onChange(picked),
      })
    }
  />
);
