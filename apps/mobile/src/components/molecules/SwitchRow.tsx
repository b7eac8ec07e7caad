import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { durations, fixedColors, makeStyles, useReducedMotion } from '@/theme';
import { Touchable } from '../atoms';
import { RowLabel } from './RowLabel';
import { rowStyles } from './rowStyles';

const THUMB = 20;
const TRAVEL = 18;
const RIM = 3;

type Props = { label: string; detail?: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch. */
export const SwitchRow = ({ label, detail, value, onChange }: Props) => {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : durations.quick;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowLabel label={label} detail={detail} />
      <View style={[styles.track, value && styles.on]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration,
            },
          ]}
        />
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    width: THUMB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radius.round,
    backgroundColor: colors.textTertiary,
  },
  on: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: fixedColors.white,
  },
}));
