import { reliabilityOf, type DayTally } from '@turnabout/shared';
import { StyleSheet } from 'react-native';
import { icons, space, type Tone } from '@/theme';
import { Badge, Touchable } from '../atoms';

const GOOD_FROM = 85;
const FAIR_FROM = 50;

type Props = {
  record: DayTally;
  /** Opens the explanation of the figure. */
  onPress?: () => void;
};

const toneOf = (percent: number | null): Tone => {
  if (percent === null) return 'accent';
  if (percent >= GOOD_FROM) return 'good';
  return percent >= FAIR_FROM ? 'warning' : 'danger';
};

export const ReliabilityBadge = ({ record, onPress }: Props) => {
  const { percent, label } = reliabilityOf(record);
  const badge = (
    <Badge
      label={label}
      tone={toneOf(percent)}
      icon={percent === null ? icons.sparkles : icons.shieldCheck}
    />
  );
  if (!onPress) return badge;
  return (
    <Touchable aria-label={`Reliability: ${label}`} onPress={onPress} style={styles.area}>
      {badge}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  area: { justifyContent: 'center', maxWidth: '100%', marginVertical: -space.md },
});
