import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles, typography, useTheme } from '@/theme';

type Props = TextInputProps & {
  ref?: Ref<TextInput>;
  variant?: 'outline' | 'filled';
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Styles the box; `style` goes to the text inside it. */
  boxStyle?: StyleProp<ViewStyle>;
};

export const Input = ({
  variant = 'outline',
  invalid = false,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        styles[variant],
        focused && styles.focused,
        invalid && styles.invalid,
        boxStyle,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        style={[styles.text, rest.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.md },
  outline: { borderColor: colors.line, backgroundColor: colors.card },
  filled: { borderColor: colors.muted, backgroundColor: colors.muted },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  text: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: space.md,
    color: colors.text,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { verticalAlign: 'top' },
  leading: { paddingLeft: space.md },
  trailing: { paddingRight: space.md },
}));
