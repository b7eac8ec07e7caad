import { fullDaysSince, TEST_DAYS, TESTERS_NEEDED } from '@turnabout/shared';
import { useWindowDimensions, View } from 'react-native';
import { icons, makeStyles, useLargeText } from '@/theme';
import { Avatar, Icon, Text, Touchable } from '../../atoms';
import { describeTester, type Tester } from './testers';

const SEAT = 36;
const WIDTH_FOR_SIX = 354;

type Props = { testers: Tester[]; now: Date; onOpen: (id: string) => void; onFill: () => void };

const captionOf = ({ standing, since, partner }: Tester, now: Date) => {
  if (standing === 'joining' || since === null)
    return { text: 'joining', tone: 'tertiary' } as const;
  const days = fullDaysSince(since, now);
  const usualTone = days >= TEST_DAYS ? 'good' : 'secondary';
  return { text: `${days} d`, tone: partner?.isQuiet ? 'warning' : usualTone } as const;
};

/** Twelve places and any spares, each with its tester's days so far. */
export const SeatGrid = ({ testers, now, onOpen, onFill }: Props) => {
  const styles = useStyles();
  const isTight = useWindowDimensions().width < WIDTH_FOR_SIX;
  const seat = [styles.seat, (useLargeText() || isTight) && styles.wideSeat];
  const emptyCount = Math.max(0, TESTERS_NEEDED - testers.length);

  return (
    <View style={styles.grid}>
      {testers.map((tester) => {
        const { text, tone } = captionOf(tester, now);
        const isQuiet = tester.partner?.isQuiet;
        return (
          <Touchable key={tester.id} onPress={() => onOpen(tester.id)} style={seat}>
            <View
              role="img"
              aria-label={`${tester.name}${isQuiet ? ', gone quiet' : ''}. ${describeTester(tester, now)}.`}
            >
              <Avatar name={tester.name} size={SEAT} />
              {isQuiet ? (
                <View style={styles.flag}>
                  <Icon icon={icons.hourglass} size={10} tone="warning" />
                </View>
              ) : null}
              {tester.standing === 'joining' && !isQuiet ? (
                <View style={[styles.flag, styles.joiningFlag]}>
                  <Icon icon={icons.clock} size={10} tone="secondary" />
                </View>
              ) : null}
            </View>
            <Text variant="caption" tone={tone} capped>
              {text}
            </Text>
          </Touchable>
        );
      })}
      {Array.from({ length: emptyCount }, (_, index) =>
        index === 0 ? (
          <Touchable
            key={index}
            aria-label="Other ways to find testers"
            onPress={onFill}
            style={seat}
          >
            <View style={[styles.empty, styles.next]}>
              <Icon icon={icons.plus} size={16} tone="accent" />
            </View>
          </Touchable>
        ) : (
          <View key={index} style={seat}>
            <View style={styles.empty} />
          </View>
        ),
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  seat: { width: '16.66%', minHeight: sizes.touch, alignItems: 'center', borderRadius: radius.sm },
  wideSeat: { width: '25%' },
  flag: {
    position: 'absolute',
    right: -space.sm,
    bottom: -space.xxs,
    padding: space.xxs,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.card,
    backgroundColor: colors.warningTint,
  },
  joiningFlag: { backgroundColor: colors.muted },
  empty: {
    width: SEAT,
    height: SEAT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: SEAT / 2,
    borderColor: colors.textTertiary,
  },
  next: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
