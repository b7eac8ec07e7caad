import { View } from 'react-native';
import { icons, makeStyles } from '@/theme';
import { AppIcon, Icon, Text, Touchable } from '../../atoms';

type Props = { uri: string | null; onPress: () => void };

const SIDE = 74;

export const IconSlot = ({ uri, onPress }: Props) => {
  const styles = useStyles();
  return uri ? (
    <Touchable aria-label="Change icon" onPress={onPress}>
      <AppIcon name="" uri={uri} size={SIDE} />
      <View style={styles.pencil}>
        <Icon icon={icons.pencil} size={12} />
      </View>
    </Touchable>
  ) : (
    <Touchable onPress={onPress} style={styles.empty}>
      <Icon icon={icons.imagePlus} size={22} tone="secondary" />
      <Text variant="caption" tone="secondary" selectable={false} capped>
        Add icon
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radius, shadows, space }) => ({
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    width: SIDE,
    height: SIDE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textTertiary,
    borderRadius: radius.lg,
    backgroundColor: colors.muted,
  },
  pencil: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: space.xs + space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    boxShadow: shadows.low,
  },
}));
