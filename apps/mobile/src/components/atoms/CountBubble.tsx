import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './Text';

const MOST_SHOWN = 99;

export const shortCount = (count: number) => (count > MOST_SHOWN ? `${MOST_SHOWN}+` : `${count}`);

type Props = { count: number; style?: StyleProp<ViewStyle> };

/** Draws nothing at zero. The control around it says what is counted. */
export const CountBubble = ({ count, style }: Props) => {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.bubble, style]}>
      <Text variant="caption" weight="semibold" tone="onAccent" capped numberOfLines={1}>
        {shortCount(count)}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  bubble: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
