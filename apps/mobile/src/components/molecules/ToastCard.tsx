import { View } from 'react-native';
import { icons, makeStyles, useLargeText, type Glyph, type Tone } from '@/theme';
import { Button, Icon, Text, Touchable } from '../atoms';
import { hideToast, type ToastContent } from './toast';

const ICONS: Partial<Record<Tone, Glyph>> = {
  accent: icons.bell,
  good: icons.circleCheck,
  warning: icons.triangleAlert,
  danger: icons.circleAlert,
};

export const ToastCard = ({ title, message, tone = 'neutral', action, onPress }: ToastContent) => {
  const styles = useStyles();
  const icon = useLargeText() ? undefined : ICONS[tone];
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={tone} /> : null}
      <View style={styles.words}>
        {title ? (
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" weight={title ? 'regular' : 'medium'}>
          {message}
        </Text>
      </View>
    </>
  );
  const closeAnd = (act: () => unknown) => () => {
    hideToast();
    return act();
  };
  return (
    <View role="alert" style={[styles.card, !action && !onPress && styles.untouchable]}>
      {onPress ? (
        <Touchable role="link" onPress={closeAnd(onPress)} style={styles.link}>
          {content}
          <Icon icon={icons.chevronRight} size={16} tone="tertiary" />
        </Touchable>
      ) : (
        content
      )}
      {action ? (
        <Button {...action} variant="text" size="pill" onPress={closeAnd(action.onPress)} />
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
  // It takes in the card's padding, so that all of the toast answers a tap.
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.lg,
    marginVertical: -space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flex: 1 },
}));
