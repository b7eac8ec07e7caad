import { View } from 'react-native';
import { icons, makeStyles, useLargeText, type Glyph, type Tone } from '@/theme';
import { Button, Icon, Text } from '../atoms';
import { hideToast, type ToastContent } from './toast';

const ICONS: Partial<Record<Tone, Glyph>> = {
  accent: icons.bell,
  good: icons.circleCheck,
  warning: icons.triangleAlert,
  danger: icons.circleAlert,
};

export const ToastCard = ({ title, message, tone = 'neutral', action }: ToastContent) => {
  const styles = useStyles();
  const icon = useLargeText() ? undefined : ICONS[tone];
  return (
    <View role="alert" style={[styles.card, !action && styles.untouchable]}>
      {icon ? <Icon icon={icon} tone={tone} /> : null}
      <View style={styles.words}>
        {title ? (
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" weight={title ? 'regular' : 'medium'}>
          {message}
        </Text>
      </View>
      {action ? (
        <Button
          {...action}
          variant="text"
          size="pill"
          onPress={() => {
            hideToast();
            return action.onPress();
          }}
        />
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, shadows, sizes, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: sizes.column - space.xxl,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.raised,
    boxShadow: shadows.high,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flex: 1 },
}));
