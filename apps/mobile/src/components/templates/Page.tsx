import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, sizes, useTheme } from '@/theme';

type Props = { children: ReactNode };

/** The ground of every screen: one centred column, clear of the top and side system bars. */
export const Page = ({ children }: Props) => {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const wide = useWindowDimensions().width > sizes.column;
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={[styles.column, wide && styles.framed]}>
        {children}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column },
  framed: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.line },
}));
