import { View } from 'react-native';
import { makeStyles } from '@/theme';

type Props = { count: number; index: number };

export const PageDots = ({ count, index }: Props) => {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${index + 1} of ${count}`} style={styles.dots}>
      {Array.from({ length: count }, (_, position) => (
        <View key={position} style={[styles.dot, position === index && styles.current]} />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.textTertiary },
  current: { width: 20, backgroundColor: colors.accent },
}));
