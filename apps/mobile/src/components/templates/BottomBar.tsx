import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme';

type Props = { children?: ReactNode };

/** Owns a page's bottom inset, with or without anything to show above it. */
export const BottomBar = ({ children }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.ground, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {children ? <View style={styles.bar}>{children}</View> : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors, space }) => ({
  ground: { backgroundColor: colors.page },
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
