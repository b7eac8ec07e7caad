import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { progressRole, type ProgressProps } from './progress';

/** One segment for each thing counted, such as 12 testers. */
export const SegmentedProgress = (progress: ProgressProps) => {
  const styles = useStyles();
  return (
    <View {...progressRole(progress)} style={styles.track}>
      {Array.from({ length: progress.max }, (_, index) => (
        <View key={index} style={[styles.segment, index < progress.value && styles.done]} />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: { flexDirection: 'row', flexGrow: 1, minWidth: 120, gap: space.xxs },
  segment: { flex: 1, height: 7, borderRadius: radius.round, backgroundColor: colors.line },
  done: { backgroundColor: colors.accent },
}));
