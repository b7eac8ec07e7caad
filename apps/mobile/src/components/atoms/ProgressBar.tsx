import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { fractionOf, progressRole, type ProgressProps } from './progress';

export const ProgressBar = (progress: ProgressProps) => {
  const styles = useStyles();
  return (
    <View {...progressRole(progress)} style={styles.track}>
      <View
        style={[styles.done, { width: `${fractionOf(progress.value, progress.max) * 100}%` }]}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.line },
  done: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
}));
