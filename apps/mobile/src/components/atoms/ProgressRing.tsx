import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useLargeText, useTheme } from '@/theme';
import { fractionOf, progressRole, type ProgressProps } from './progress';
import { Text } from './Text';

const STROKE = 5;

/** For a tinted card: its track is the page's colour. */
export const ProgressRing = (progress: ProgressProps) => {
  const { colors } = useTheme();
  const size = useLargeText() ? 68 : 56;
  const centre = size / 2;
  const ring = {
    cx: centre,
    cy: centre,
    r: centre - STROKE / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  const length = 2 * Math.PI * ring.r;
  const fraction = fractionOf(progress.value, progress.max);
  return (
    <View {...progressRole(progress)}>
      <Svg width={size} height={size}>
        <Circle {...ring} stroke={colors.page} />
        {fraction > 0 ? (
          <Circle
            {...ring}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[length * fraction, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        ) : null}
      </Svg>
      <View style={styles.centre}>
        <Text variant="caption" weight="semibold" tone="accent" capped>
          {progress.value}/{progress.max}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
