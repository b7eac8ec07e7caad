import { type Readiness, TEST_DAYS, TESTERS_NEEDED } from '@turnabout/shared';
import { calendarDate, clockTime } from '@/time';
import { Text } from '../../atoms';
import { hasDayCome } from './testers';

type Props = { readiness: Readiness; now: Date };

const leadOf = (readiness: Readiness, now: Date): string => {
  if (hasDayCome(readiness, now)) return `${TESTERS_NEEDED} testers reached ${TEST_DAYS} days on`;
  if (readiness.earliestApplyAt) return 'If they all stay, you can apply on';
  const missing = TESTERS_NEEDED - readiness.testerCount;
  return `If ${missing} more ${missing === 1 ? 'opts' : 'opt'} in today, you could apply on`;
};

/** The day to apply for production, as things stand. */
export const Outlook = ({ readiness, now }: Props) => {
  const { projectedApplyAt, earliestApplyAt, releasedAt } = readiness;
  if (releasedAt) {
    return (
      <Text variant="small" tone="secondary">
        You released your testers on {calendarDate(releasedAt, now)}. The count is an estimate: the
        Play Console decides.
      </Text>
    );
  }
  const isAwaited = earliestApplyAt !== null && !hasDayCome(readiness, now);
  return (
    <Text variant="small" tone="secondary">
      {leadOf(readiness, now)}{' '}
      <Text weight="semibold" tone="primary">
        {calendarDate(projectedApplyAt, now)}
      </Text>
      {isAwaited ? `, after ${clockTime(projectedApplyAt)}` : null}. This is an estimate: the Play
      Console decides.
    </Text>
  );
};
