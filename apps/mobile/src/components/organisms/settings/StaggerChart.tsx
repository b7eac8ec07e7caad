import { TEST_DAYS, TESTERS_NEEDED } from '@turnabout/shared';
import { View } from 'react-native';
import { icons, makeStyles } from '@/theme';
import { Badge, Card, Column, Row, Text } from '../../atoms';

const LAST_JOINS_AFTER = 8;

const TESTERS = [
  { label: 'Your first tester', joinsAfter: 0 },
  { label: 'One who joins later', joinsAfter: LAST_JOINS_AFTER / 2 },
  { label: `Your ${TESTERS_NEEDED}th tester`, joinsAfter: LAST_JOINS_AFTER },
];

/** Shows why early testers have to stay: the days that count are the last tester's. */
export const StaggerChart = () => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Earlier testers stay opted in until the ${TESTERS_NEEDED}th has done ${TEST_DAYS} days. Then you can apply.`}
    >
      <Card style={styles.chart}>
        {TESTERS.map(({ label, joinsAfter }) => (
          <Column key={label} gap="xs">
            <Text variant="caption" tone="tertiary">
              {label}
            </Text>
            <View style={styles.track}>
              <View style={{ flex: joinsAfter }} />
              <View style={[styles.bar, styles.testing]}>
                <Text capped variant="caption" weight="semibold" tone="onAccent">
                  {TEST_DAYS} days
                </Text>
              </View>
              {joinsAfter < LAST_JOINS_AFTER ? (
                <View style={[styles.bar, styles.staying, { flex: LAST_JOINS_AFTER - joinsAfter }]}>
                  <Text capped variant="caption" tone="accent" numberOfLines={1}>
                    stays
                  </Text>
                </View>
              ) : null}
            </View>
          </Column>
        ))}
        <Row style={styles.finish}>
          <Badge label="You can apply" tone="good" icon={icons.flag} />
        </Row>
      </Card>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  chart: { gap: space.sm, marginVertical: space.xs },
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.muted,
  },
  bar: { alignItems: 'center', paddingVertical: space.xs },
  testing: { flex: TEST_DAYS, backgroundColor: colors.accent },
  staying: { backgroundColor: colors.accentTint },
  finish: { justifyContent: 'flex-end' },
}));
