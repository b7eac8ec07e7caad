import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, sizes, type Glyph } from '@/theme';
import { CountBubble, Icon, shortCount, Text, Touchable } from '../atoms';

type Props<Key> = {
  tabs: readonly { key: Key; label: string; icon: Glyph; count?: number }[];
  activeKey: Key;
  onSelect: (key: Key) => void;
};

export const TabBar = <Key extends string>({ tabs, activeKey, onSelect }: Props<Key>) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const wide = useWindowDimensions().width > sizes.column;
  return (
    <View role="navigation" style={styles.ground}>
      <View role="tablist" style={[styles.bar, wide && styles.framed, { paddingBottom: bottom }]}>
        {tabs.map(({ key, label, icon, count = 0 }) => {
          const active = key === activeKey;
          const tone = active ? 'accent' : 'secondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              aria-label={count > 0 ? `${label}, ${shortCount(count)} waiting` : label}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <Icon icon={icon} size={22} tone={tone} />
              <Text
                variant="caption"
                weight={active ? 'semibold' : 'medium'}
                tone={tone}
                capped
                numberOfLines={1}
                style={styles.label}
              >
                {label}
              </Text>
              <CountBubble count={count} style={styles.count} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, space }) => ({
  ground: { alignItems: 'center', backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.column,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  framed: { borderLeftWidth: 1, borderRightWidth: 1 },
  tab: {
    flexGrow: 1,
    minWidth: '16%',
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm + space.xxs,
  },
  label: { letterSpacing: -0.2 },
  count: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xxs },
}));
