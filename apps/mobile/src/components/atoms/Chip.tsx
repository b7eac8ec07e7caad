import { View } from 'react-native';
import { makeStyles, type Glyph } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon?: Glyph;
  /** Set for one choice among several; left out for a chip that just acts. */
  selected?: boolean;
  onPress: () => void;
};

export const Chip = ({ label, icon, selected, onPress }: Props) => {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.area}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon icon={icon} size={16} tone={tone} /> : null}
        <Text variant="small" weight="medium" tone={tone} selectable={false}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  area: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: (sizes.touch - sizes.pill) / 2,
    borderRadius: radius.xl,
    outlineOffset: -2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    minHeight: sizes.pill,
    paddingHorizontal: space.md + space.xxs,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
