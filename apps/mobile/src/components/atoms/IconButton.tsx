import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, type Glyph, type InkTone } from '@/theme';
import { CountBubble, shortCount } from './CountBubble';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

type Props = {
  icon: Glyph;
  label: string;
  onPress: () => unknown;
  /** `floating` is a small disc that sits over a picture or a list. */
  variant?: 'plain' | 'filled' | 'floating';
  tone?: InkTone;
  /** How many new things wait behind it. */
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'filled' ? 'onAccent' : 'primary',
  count = 0,
  disabled = false,
  style,
}: Props) => {
  const styles = useStyles();
  const { press } = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${shortCount(count)} new` : label}
      disabled={disabled}
      onPress={press}
      style={[styles.area, style]}
    >
      <View style={[styles.disc, styles[variant], disabled && styles.disabled]}>
        <Icon icon={icon} size={variant === 'floating' ? 18 : 22} tone={tone} />
      </View>
      <CountBubble count={count} style={styles.count} />
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radius, shadows, sizes, space }) => ({
  area: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  plain: {},
  filled: { width: sizes.touch, height: sizes.touch, backgroundColor: colors.accent },
  floating: {
    width: space.xxl,
    height: space.xxl,
    backgroundColor: colors.raised,
    boxShadow: shadows.low,
  },
  disabled: { opacity: 0.4 },
  count: { position: 'absolute', top: space.xs, left: '50%' },
}));
