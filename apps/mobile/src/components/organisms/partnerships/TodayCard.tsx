import { countOf, todayEndsAt } from '@turnabout/shared';
import { icons, useLargeText } from '@/theme';
import { clockTime, endsAt, timeLeft, useNow } from '@/time';
import { Button, Card, Column, Icon, ProgressRing, Row, Text } from '../../atoms';
import { ButtonRow } from '../../molecules';

export type TodayCounts = {
  toTest: number;
  toReview: number;
  toAdd: number;
  done: number;
  /** Partners' proofs for today that have not come yet. */
  expected: number;
};

type Props = {
  counts: TodayCounts;
  onTest: () => void;
  onReview: () => void;
  onAddTesters: () => void;
};

const AllDone = ({ expected, now }: { expected: number; now: Date }) => (
  <Card tone="good" testID="today">
    <Row gap="md">
      <Column fill gap="xxs">
        <Text role="heading" aria-level={2} variant="title">
          {expected > 0 ? 'All done for now' : 'All done for today'}
        </Text>
        <Text variant="small" tone="secondary">
          {expected > 0 ? `${countOf(expected, 'more proof')} may come in to review. ` : null}
          The next day starts at {clockTime(todayEndsAt(now))}, in {timeLeft(todayEndsAt(now), now)}
          .
        </Text>
      </Column>
      {useLargeText() ? null : <Icon icon={icons.circleCheck} size={40} tone="good" />}
    </Row>
  </Card>
);

export const TodayCard = ({ counts, onTest, onReview, onAddTesters }: Props) => {
  const now = useNow();
  const largeText = useLargeText();
  const { toTest, toReview, toAdd, done, expected } = counts;
  const left = toTest + toReview + toAdd;
  if (left === 0) return <AllDone expected={expected} now={now} />;

  const tasks = [
    { count: toTest, label: `Test ${countOf(toTest, 'app')}`, icon: icons.camera, onPress: onTest },
    { count: toReview, label: `Review ${toReview}`, icon: icons.checkCheck, onPress: onReview },
    {
      count: toAdd,
      label: `Add ${countOf(toAdd, 'tester')}`,
      icon: icons.userPlus,
      onPress: onAddTesters,
    },
  ].filter(({ count }) => count > 0);

  return (
    <Card tone="accent" testID="today">
      <Row gap="md">
        <Column fill gap="xxs">
          <Text role="heading" aria-level={2} variant={largeText ? 'strong' : 'title'}>
            {countOf(left, 'thing')} today
          </Text>
          <Text variant="small" tone="secondary">
            The day {endsAt(todayEndsAt(now), now)}
          </Text>
        </Column>
        {largeText ? null : <ProgressRing label="Done today" value={done} max={done + left} />}
      </Row>
      <ButtonRow>
        {tasks.map(({ label, icon, onPress }, index) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant={index === 0 ? 'primary' : 'onTint'}
            onPress={onPress}
          />
        ))}
      </ButtonRow>
    </Card>
  );
};
