import { countOf, TESTERS_NEEDED, type OwnApp } from '@turnabout/shared';
import { Badge, Card, Row, SegmentedProgress, Text } from '../../atoms';

type Props = { app: OwnApp };

export const TesterTally = ({ app: { testerCount, pendingCount } }: Props) => {
  const toFind = TESTERS_NEEDED - testerCount;
  return (
    <Card>
      <Row spread wrap>
        <Text variant="title">{`${testerCount} of ${TESTERS_NEEDED} testers`}</Text>
        {toFind > 0 ? <Badge label={`${toFind} to find`} tone="warning" /> : null}
      </Row>
      <SegmentedProgress label="Testers" value={testerCount} max={TESTERS_NEEDED} />
      {pendingCount > 0 ? (
        <Text variant="small" tone="secondary">
          {`${countOf(pendingCount, 'request')} not answered yet.`}
        </Text>
      ) : null}
    </Card>
  );
};
