import {
  countDays,
  isDue,
  TEST_DAYS,
  type Conversation,
  type Partnership,
} from '@turnabout/shared';
import { icons, makeStyles } from '@/theme';
import { Badge, Icon, Row, Text, Touchable } from '../../atoms';
import { AppPair } from '../../molecules';
import { TodayBadge } from '../partnerships/TodayBadge';

type Props = { conversation: Conversation; swap?: Partnership; onPress: () => void };

export const SwapStrip = ({ conversation: { myApp, partnerApp }, swap, onPress }: Props) => {
  const styles = useStyles();
  const isMyTurn = swap?.status === 'active' && isDue(swap.myDays, swap.dayNumber);
  const toReview = swap && !isMyTurn ? countDays(swap.partnerDays, 'submitted') : 0;
  return (
    <Touchable role="link" onPress={onPress} style={styles.strip}>
      <AppPair
        mine={{ name: myApp.name, uri: myApp.iconUrl }}
        theirs={{ name: partnerApp.name, uri: partnerApp.iconUrl }}
        size={26}
      />
      <Row wrap spread gap="xs" style={styles.words}>
        <Text variant="small" tone="secondary" capped>
          {swap?.dayNumber ? `Day ${swap.dayNumber} of ${TEST_DAYS}` : 'Partnership'}
        </Text>
        {toReview > 0 ? <Badge label={`${toReview} to review`} tone="accent" /> : null}
        {swap && toReview === 0 ? <TodayBadge swap={swap} /> : null}
      </Row>
      <Icon icon={icons.chevronRight} size={16} tone="tertiary" />
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: 0,
    outlineOffset: -2,
    backgroundColor: colors.muted,
  },
  words: { flex: 1, paddingLeft: space.xs },
}));
