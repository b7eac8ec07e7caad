import { View } from 'react-native';
import { makeStyles, useTheme, type Glyph, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: Glyph };

export const Badge = ({ label, tone = 'neutral', icon }: Props) => {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
        {icon ? <Icon icon={icon} size={12} tone={tone} /> : null}
        <Text variant="caption" weight="semibold" tone={tone} capped>
          {label}
        </Text>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ radius, space }) => ({
  // Keeps the badge as wide as its label in a column, and centred in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
  },
}));
