import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text, Touchable } from '../atoms';

type Props<Value> = {
  /** What is being chosen. It is spoken, not shown. */
  label: string;
  /** Tabs switch what the page shows; radios answer a question in a form. */
  kind?: 'tab' | 'radio';
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends string>({
  label,
  kind = 'tab',
  options,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useStyles();
  return (
    <View role={kind === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const state = kind === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
        return (
          <Touchable
            key={option.value}
            role={kind}
            {...state}
            onPress={() => onChange(option.value)}
            style={styles.area}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="label"
                tone={chosen ? 'primary' : 'secondary'}
                align="center"
                selectable={false}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, shadows, space }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.muted },
  area: { flex: 1, padding: space.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.sm },
  chosen: { backgroundColor: colors.raised, boxShadow: shadows.low },
}));
