import type { Day } from '@turnabout/shared';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, Text, Touchable } from '../atoms';
import { DAY_LOOKS } from './dayLooks';

type Props = Day & { onPress?: () => void };

export const DayCell = ({ dayNumber, state, onPress }: Props) => {
  const styles = useStyles();
  const { tints } = useTheme();
  const { label, tone, icon } = DAY_LOOKS[state];
  const frame = { 'aria-label': `Day ${dayNumber}, ${label.toLowerCase()}`, style: styles.area };
  const face = (
    <View
      style={[styles.cell, state === 'today' ? styles.today : { backgroundColor: tints[tone] }]}
    >
      <Text variant="caption" weight="semibold" tone={tone} capped>
        {dayNumber}
      </Text>
      {icon ? <Icon icon={icon} size={13} tone={tone} /> : null}
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...frame}>
      {face}
    </Touchable>
  ) : (
    <View accessible role="img" {...frame}>
      {face}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  // Seven share a line, so on a narrow phone a cell is less wide than a touch area should be.
  area: { flex: 1, minWidth: 0, minHeight: sizes.touch, padding: space.xxs },
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  today: { borderWidth: 2, borderColor: colors.accent },
}));
