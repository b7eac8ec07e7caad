import { RefreshControl } from 'react-native';
import { useTheme } from '@/theme';
import { useSinglePress } from '../atoms';

/** The control spins only for a pull, never for a refresh in the background. */
export const usePullToRefresh = (onRefresh?: () => unknown) => {
  const { colors } = useTheme();
  const { press, running } = useSinglePress(() => onRefresh?.());
  return onRefresh ? (
    <RefreshControl
      refreshing={running}
      onRefresh={press}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  ) : undefined;
};
