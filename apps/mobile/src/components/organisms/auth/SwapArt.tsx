import { TEST_DAYS, type Day, type DayState } from '@turnabout/shared';
import { View } from 'react-native';
import { icons, makeStyles } from '@/theme';
import { Column, Icon, Row } from '../../atoms';
import { DayGrid } from '../../molecules';
import { ArtTile } from './ArtTile';
import { drawnApps } from './drawnApps';

const TODAY = 10;

const stateOn = (dayNumber: number): DayState => {
  if (dayNumber >= TODAY) return dayNumber === TODAY ? 'today' : 'upcoming';
  return dayNumber === TODAY - 1 ? 'submitted' : 'approved';
};

const DAYS = Array.from({ length: TEST_DAYS }, (_, index): Day => ({
  dayNumber: index + 1,
  state: stateOn(index + 1),
}));

export const SwapArt = () => (
  <Column gap="lg" align="center">
    <Row>
      <ArtTile {...drawnApps.mine} size={84} />
      <Icon icon={icons.arrowLeftRight} size={28} tone="secondary" />
      <ArtTile {...drawnApps.yours} size={84} />
    </Row>
    <View style={useStyles().days}>
      <DayGrid label="Days" days={DAYS} />
    </View>
  </Column>
);

const useStyles = makeStyles(({ colors, radius, space }) => ({
  days: {
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
}));
