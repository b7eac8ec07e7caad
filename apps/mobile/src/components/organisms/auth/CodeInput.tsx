import { SIGN_IN_CODE_DIGITS } from '@turnabout/shared';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { makeStyles, typography } from '@/theme';
import { Text } from '../../atoms';

type Props = {
  label: string;
  value: string;
  invalid: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/** A box for each digit. One unseen field lies over them, so that paste and autofill work. */
export const CodeInput = ({ label, value, invalid, onChangeText, onSubmit }: Props) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const nextPlace = Math.min(value.length, SIGN_IN_CODE_DIGITS - 1);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_DIGITS }, (_, place) => (
          <View
            key={place}
            style={[
              styles.box,
              place === SIGN_IN_CODE_DIGITS / 2 && styles.secondHalf,
              isFocused && place === nextPlace && styles.next,
              invalid && styles.invalid,
            ]}
          >
            <Text variant="title" capped>
              {value[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        selectionColor="transparent"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.field}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  boxes: { flexDirection: 'row', gap: space.xs + space.xxs },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 54,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.sm + space.xxs,
    backgroundColor: colors.card,
  },
  secondHalf: { marginLeft: space.sm },
  next: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  field: {
    ...typography.lead,
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    // At zero, Android's screen reader and autofill would pass the field by.
    opacity: 0.02,
  },
}));
