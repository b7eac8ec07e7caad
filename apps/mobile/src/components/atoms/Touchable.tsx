import { createContext, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { pressKeys } from './pressKeys';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Lets a child that takes the touch for a long-press hand a plain tap back. */
export const SurroundingPress = createContext<
  Pick<PressableProps, 'onPress' | 'onPressIn' | 'onPressOut'>
>({});

/** The base of everything that is tapped. One that holds buttons takes `role="link"`. */
export const Touchable = ({
  role = 'button',
  onPress,
  disabled,
  style,
  children,
  ...rest
}: Props) => {
  const styles = useStyles();
  const [pressed, setPressed] = useState(false);
  const press = {
    onPress: disabled ? undefined : () => onPress?.(),
    onPressIn: () => setPressed(true),
    onPressOut: () => setPressed(false),
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={[styles.area, style, pressed && !disabled && styles.pressed]}
      {...press}
      {...pressKeys(role, press.onPress)}
      {...rest}
    >
      <SurroundingPress value={press}>{children}</SurroundingPress>
    </Pressable>
  );
};

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  area: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    borderRadius: radius.md,
    // Colours the ring that a browser draws for keyboard focus.
    outlineColor: colors.accent,
  },
  pressed: { opacity: 0.65 },
}));
