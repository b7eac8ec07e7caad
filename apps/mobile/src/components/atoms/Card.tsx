import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Touchable } from './Touchable';

type Props = {
  /** Fills the card with a tint in place of its border. */
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** With `onPress` it is a link named by its content, since a button may not hold buttons. */
export const Card = ({ tone, onPress, style, ...rest }: Props) => {
  const styles = useStyles();
  const { tints } = useTheme();
  const look = [
    styles.card,
    tone && { backgroundColor: tints[tone], borderColor: tints[tone] },
    style,
  ];
  return onPress ? (
    <Touchable role="link" onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
}));
