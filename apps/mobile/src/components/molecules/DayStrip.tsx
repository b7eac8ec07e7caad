import { countDays, type Day } from '@turnabout/shared';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from '../atoms';
import { DAY_LOOKS, DAY_OUTCOMES } from './dayLooks';

const MARK_SIZE = 11;

type Props = {
  /** Whose days these are. It is spoken, not shown. */
  label: string;
  days: readonly Day[];
};

const summaryOf = (days: readonly Day[]) =>
  DAY_OUTCOMES.filter((state) => countDays(days, state) > 0)
    .map((state) => `${countDays(days, state)} ${state}`)
    .join(', ') || 'nothing yet';

/** The 14 days in one thin line. A day that went wrong shows its icon in place of a bar. */
export const DayStrip = ({ label, days }: Props) => {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${label}: ${summaryOf(days)}`} style={styles.strip}>
      {days.map(({ dayNumber, state }) => {
        const { icon, tone } = DAY_LOOKS[state];
        const wentWrong = state === 'missed' || state === 'rejected';
        return (
          <View key={dayNumber} style={[styles.day, wentWrong ? styles.mark : styles[state]]}>
            {wentWrong && icon ? <Icon icon={icon} size={MARK_SIZE} tone={tone} /> : null}
          </View>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  strip: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', minWidth: 112, gap: space.xxs },
  day: {
    flex: 1,
    height: 7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  mark: { flex: 1.3 },
  upcoming: { backgroundColor: colors.line },
  closed: { height: 2, backgroundColor: colors.line },
  today: { borderWidth: 1, borderColor: colors.accent },
  submitted: { backgroundColor: colors.accent },
  approved: { backgroundColor: colors.good },
}));
