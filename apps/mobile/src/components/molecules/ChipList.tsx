import { ScrollView, StyleSheet } from 'react-native';
import { sizes, space, type Glyph } from '@/theme';
import { Chip } from '../atoms';

type Props<Value> = {
  /** What is being chosen. It is spoken, not shown. */
  label: string;
  options: readonly { value: Value; label: string; icon?: Glyph }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One line of chips that scrolls out to the page's edges. */
export const ChipList = <Value,>({ label, options, value, onChange }: Props<Value>) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.list}
    contentContainerStyle={styles.chips}
  >
    {options.map((option) => (
      <Chip
        key={option.label}
        label={option.label}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.lg,
    marginVertical: (sizes.pill - sizes.touch) / 2,
  },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
