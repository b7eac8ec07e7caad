import { isDue, todayEndsAt, wasNudgedToday, type Partnership } from '@turnabout/shared';
import { Button, Column, Text } from '@/components/atoms';
import { Note } from '@/components/molecules';
import { icons } from '@/theme';
import { endsAt, useNow } from '@/time';
import { openDay, openSubmit } from './routes';

type Props = { swap: Partnership; isMainAction: boolean };

export const TodaysEvidence = ({
  swap: { id, myDays, myProgress, dayNumber },
  isMainAction,
}: Props) => {
  const now = useNow();
  const today = myDays.find((day) => day.dayNumber === dayNumber);
  if (!today) return null;
  if (!isDue(myDays, dayNumber)) {
    return (
      <Button
        label="See today’s evidence"
        icon={icons.images}
        variant="outline"
        onPress={() => openDay(id, 'mine', today.dayNumber)}
      />
    );
  }
  return (
    <Column gap="sm">
      {today.state === 'rejected' ? (
        <Note icon={icons.rotateCcw} tone="warning">
          Today’s evidence was rejected. You can send it again.
        </Note>
      ) : null}
      {wasNudgedToday(myProgress, now) ? (
        <Note icon={icons.bell} tone="warning">
          Your partner nudged you today.
        </Note>
      ) : null}
      <Button
        label="Submit today’s evidence"
        icon={icons.camera}
        variant={isMainAction ? 'primary' : 'tonal'}
        onPress={() => openSubmit([id])}
      />
      <Text variant="caption" tone="tertiary" align="center">
        Day {today.dayNumber} {endsAt(todayEndsAt(now), now)}
      </Text>
    </Column>
  );
};
