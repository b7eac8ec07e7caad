import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useLargeText, type Glyph, type InkTone } from '@/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

const INKS = {
  primary: 'onAccent',
  tonal: 'accent',
  onTint: 'accent',
  outline: 'primary',
  danger: 'danger',
  text: 'accent',
} satisfies Record<string, InkTone>;

type Props = {
  label: string;
  /** While a promise that it returns is pending, the button is busy. */
  onPress: () => unknown;
  variant?: keyof typeof INKS;
  size?: 'full' | 'pill';
  icon?: Glyph;
  trailingIcon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** Tells apart buttons that share a label, as in a list. It must contain the label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'full',
  icon,
  trailingIcon,
  busy = false,
  disabled = false,
  'aria-label': spoken = label,
  style,
}: Props) => {
  const styles = useStyles();
  const { press, running } = useSinglePress(onPress);
  const working = busy || running;
  const pill = size === 'pill';
  const inline = pill && variant === 'text';
  const tone = disabled ? 'tertiary' : INKS[variant];
  const iconSize = pill ? 16 : 18;
  const leadingIcon = useLargeText() ? undefined : icon;
  return (
    <Touchable
      aria-label={spoken}
      aria-busy={working}
      disabled={disabled}
      onPress={working ? undefined : press}
      style={[pill && styles.pillArea, inline && styles.inlineArea, style]}
    >
      <View
        style={[
          styles[size],
          styles[variant],
          inline && styles.inline,
          disabled && variant !== 'text' && styles.disabled,
        ]}
      >
        <View style={[styles.content, pill && styles.pillContent, working && styles.hidden]}>
          {leadingIcon ? <Icon icon={leadingIcon} size={iconSize} tone={tone} /> : null}
          <Text variant={pill ? 'label' : 'strong'} tone={tone} align="center" selectable={false}>
            {label}
          </Text>
          {trailingIcon ? <Icon icon={trailingIcon} size={iconSize} tone={tone} /> : null}
        </View>
        {working ? (
          <View aria-hidden style={styles.spinner}>
            <Spinner tone={tone} />
          </View>
        ) : null}
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  // The touch area overhangs what is drawn, so a small button takes only the room that it shows.
  pillArea: {
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: (sizes.pill - sizes.touch) / 2,
    paddingVertical: (sizes.touch - sizes.pill) / 2,
    borderRadius: radius.xl,
  },
  inlineArea: { marginVertical: -space.md, paddingVertical: space.md, borderRadius: radius.sm },
  full: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  pill: {
    justifyContent: 'center',
    minHeight: sizes.pill,
    paddingHorizontal: space.md + space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
  inline: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  primary: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentTint },
  onTint: { backgroundColor: colors.page },
  outline: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  danger: { backgroundColor: colors.dangerTint },
  text: {},
  disabled: { backgroundColor: colors.line },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  pillContent: { gap: space.xs + space.xxs },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
