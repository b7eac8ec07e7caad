import {
  countOf,
  type Readiness,
  SPARE_TESTERS,
  TEST_DAYS,
  TESTERS_NEEDED,
} from '@turnabout/shared';
import { icons } from '@/theme';
import { Badge, Card, Column, Row, Text } from '../../atoms';
import { Note } from '../../molecules';
import { Outlook } from './Outlook';
import { SeatGrid } from './SeatGrid';
import { hasDayCome, isWoundUp, testersOf } from './testers';

type Facts = { readiness: Readiness; now: Date };

type Props = Facts & {
  pendingCount: number;
  onOpenTester: (id: string) => void;
  onFill: () => void;
};

const countSpares = ({ expectedCount }: Readiness) => expectedCount - TESTERS_NEEDED;

const Verdict = ({ readiness, now }: Facts) => {
  if (isWoundUp(readiness)) return <Badge label="Released" />;
  if (hasDayCome(readiness, now))
    return <Badge label={`${TEST_DAYS} days done`} tone="good" icon={icons.check} />;
  if (readiness.toFindCount > 0)
    return <Badge label={`${readiness.toFindCount} to find`} tone="warning" />;
  const spares = countSpares(readiness);
  return <Badge label={spares > 0 ? `${spares} to spare` : 'Just enough'} tone="good" />;
};

export const ReadinessCard = ({ readiness, now, pendingCount, onOpenTester, onFill }: Props) => {
  const { testerCount, quietCount, joiningCount, toFindCount } = readiness;
  const asides = [
    quietCount > 0 && `${quietCount} gone quiet, to replace`,
    joiningCount > 0 && `${joiningCount} getting in`,
    pendingCount > 0 && `${countOf(pendingCount, 'request')} pending`,
  ].filter(Boolean);
  const seated = testersOf(readiness).filter(({ standing }) =>
    ['counting', 'joining'].includes(standing),
  );
  const isUnderWay = !isWoundUp(readiness) && !hasDayCome(readiness, now);
  const isNearlyThere = toFindCount <= TESTERS_NEEDED / 2;

  return (
    <Card testID="readiness">
      <Column gap="xxs">
        <Row spread wrap>
          <Text role="heading" aria-level={2} variant="title">
            {`${testerCount} of ${TESTERS_NEEDED} testers`}
          </Text>
          <Verdict readiness={readiness} now={now} />
        </Row>
        {asides.length > 0 ? (
          <Text variant="small" tone="secondary">
            {asides.join(' · ')}
          </Text>
        ) : null}
      </Column>
      <SeatGrid testers={seated} now={now} onOpen={onOpenTester} onFill={onFill} />
      <Outlook readiness={readiness} now={now} />
      {isUnderWay && isNearlyThere && countSpares(readiness) < SPARE_TESTERS ? (
        <Note icon={icons.userPlus}>
          {`Aim for ${TESTERS_NEEDED + SPARE_TESTERS}: a replacement needs ${TEST_DAYS} days of their own.`}
        </Note>
      ) : null}
    </Card>
  );
};
