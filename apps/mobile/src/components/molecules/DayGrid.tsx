import { EVIDENCE_STATES, type Day } from '@turnabout/shared';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { DayCell } from './DayCell';

const WEEK = 7;

type Props = {
  /** Whose days these are. It is spoken, not shown. */
  label: string;
  days: readonly Day[];
  /** Offered only on days that have evidence. */
  onOpenDay?: (dayNumber: number) => void;
};

const hasEvidence = (day: Day) => EVIDENCE_STATES.some((state) => state === day.state);

export const DayGrid = ({ label, days, onOpenDay }: Props) => (
  <View role="group" aria-label={label} style={styles.grid}>
    {[days.slice(0, WEEK), days.slice(WEEK)].map((week, index) => (
      <View key={index} style={styles.week}>
        {week.map((day) => (
          <DayCell
            key={day.dayNumber}
            {...day}
            onPress={onOpenDay && hasEvidence(day) ? () => onOpenDay(day.dayNumber) : undefined}
          />
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { margin: -space.xxs },
  week: { flexDirection: 'row' },
});
