import { type Glyph, makeStyles, useLargeText } from '@/theme';
import { Icon, Row, Text, Touchable } from '../../atoms';

type Props = { tools: readonly { label: string; icon: Glyph; onPress: () => void }[] };

export const ToolTiles = ({ tools }: Props) => {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Row wrap align="stretch">
      {tools.map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={onPress} style={[styles.tile, largeText && styles.half]}>
          <Icon icon={icon} tone="accent" />
          <Text variant="caption" weight="semibold" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 60,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.muted,
  },
  half: { flexBasis: '40%' },
}));
