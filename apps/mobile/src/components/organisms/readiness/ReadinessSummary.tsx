import { type OwnApp, type Readiness, TESTERS_NEEDED } from '@turnabout/shared';
import type { ComponentProps } from 'react';
import { icons } from '@/theme';
import { calendarDate } from '@/time';
import { AppIcon, Badge, Card, Icon, Text } from '../../atoms';
import { NameRow } from '../../molecules';
import { hasDayCome } from './testers';

const getStatusBadge = (readiness: Readiness, now: Date): ComponentProps<typeof Badge> => {
  const { toFindCount, joiningCount, earliestApplyAt, partners } = readiness;
  if (hasDayCome(readiness, now)) return { label: 'Time to apply', tone: 'good' };
  if (toFindCount > 0) return { label: `${toFindCount} to find`, tone: 'warning' };

  // `toFindCount` already accounts for testers who declined to stay.
  const undecided = partners.filter((tester) => tester.isAtRisk && !tester.hasDeclinedToStay);
  if (undecided.length > 0) return { label: `${undecided.length} may leave`, tone: 'warning' };
  if (earliestApplyAt) return { label: `Apply around ${calendarDate(earliestApplyAt, now)}` };
  return { label: `${joiningCount} getting in` };
};

type Props = { app: OwnApp; readiness: Readiness; now: Date; onPress: () => void };

/** A compact `ReadinessCard`: the tester count and the most urgent status. */
export const ReadinessSummary = ({ app, readiness, now, onPress }: Props) => (
  <Card testID="readiness-summary" onPress={onPress}>
    <NameRow
      leading={<AppIcon name={app.name} uri={app.iconUrl} size={40} />}
      name={app.name}
      trailing={<Icon icon={icons.chevronRight} size={16} tone="tertiary" />}
    >
      <Text variant="small" tone="secondary">
        {`${readiness.testerCount} of ${TESTERS_NEEDED} testers`}
      </Text>
      <Badge {...getStatusBadge(readiness, now)} />
    </NameRow>
  </Card>
);
