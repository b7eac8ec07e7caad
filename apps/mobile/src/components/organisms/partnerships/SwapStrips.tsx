import { countDays, EVIDENCE_STATES, type Day, type Partnership } from '@turnabout/shared';
import { StyleSheet } from 'react-native';
import { useLargeText } from '@/theme';
import { Column, Row, Text } from '../../atoms';
import { DayStrip } from '../../molecules';

type Props = { swap: Pick<Partnership, 'myDays' | 'partnerDays'> };

const Strip = ({ who, days, tally }: { who: string; days: Day[]; tally: string }) => {
  const stacked = useLargeText();
  const strip = <DayStrip label={who} days={days} />;
  return (
    <Column>
      <Row spread wrap={stacked}>
        <Text variant="caption" tone="secondary" style={styles.who}>
          {who}
        </Text>
        {stacked ? null : <Column fill>{strip}</Column>}
        <Text variant="caption" tone="secondary" align="right" style={styles.tally}>
          {tally}
        </Text>
      </Row>
      {stacked ? strip : null}
    </Column>
  );
};

export const SwapStrips = ({ swap: { myDays, partnerDays } }: Props) => (
  <Column gap="xs">
    <Strip who="You" days={myDays} tally={`${countDays(myDays, ...EVIDENCE_STATES)} submitted`} />
    <Strip
      who="Partner"
      days={partnerDays}
      tally={`${countDays(partnerDays, 'approved')} approved`}
    />
  </Column>
);

const styles = StyleSheet.create({
  who: { minWidth: 46 },
  tally: { minWidth: 78 },
});
