import { View } from 'react-native';
import { icons, makeStyles } from '@/theme';
import { Badge, Row, Text } from '../../atoms';
import { ArtTile } from './ArtTile';
import { drawnApps } from './drawnApps';

const SCREENSHOTS = [
  { tilt: -8, bars: [22, 38, 52, 34] },
  { tilt: 0, bars: [30, 58, 42, 66] },
  { tilt: 8, bars: [54, 36, 24, 44] },
];

export const ProofArt = () => {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.fan}>
        {SCREENSHOTS.map(({ tilt, bars }) => (
          <View
            key={tilt}
            style={[
              styles.screenshot,
              { transform: [{ translateY: Math.abs(tilt) * 2 }, { rotate: `${tilt}deg` }] },
            ]}
          >
            <ArtTile {...drawnApps.yours} size={28} />
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.chart}>
              {bars.map((height) => (
                <View key={height} style={[styles.bar, { height }]} />
              ))}
            </View>
          </View>
        ))}
      </View>
      <Row spread style={styles.verdict}>
        <Text variant="strong" capped>
          Day 6 of 14
        </Text>
        <Badge label="Approved" tone="good" icon={icons.check} />
      </Row>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, shadows, space }) => ({
  fan: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
  },
  screenshot: {
    flex: 1,
    height: 184,
    gap: space.xs + space.xxs,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: shadows.low,
  },
  line: { height: 6, borderRadius: radius.round, backgroundColor: colors.line },
  shortLine: { width: '60%' },
  chart: { height: 72, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  bar: { flex: 1, borderRadius: space.xs, backgroundColor: drawnApps.yours.color, opacity: 0.75 },
  verdict: {
    marginTop: -space.xl,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.raised,
    boxShadow: shadows.low,
  },
}));
