import { HOUR_MS, todayEndsAt } from '@turnabout/shared';
import { useState } from 'react';
import { Button } from '@/components/atoms';
import { FactRow, MomentField, Note, RowGroup, Sheet } from '@/components/molecules';
import { clockTime, timeLeft, useNow } from '@/time';
import { choose, useChoices } from './choices';
import { dailyReminderAt, lastCallAt } from './times';

/** Android may hold a reminder back for about this long. */
const SAFE_MARGIN_MS = HOUR_MS;

type Props = { onClose: () => void };

export const ReminderTimeSheet = ({ onClose }: Props) => {
  const [time, setTime] = useState(useChoices(({ choices }) => choices.time));
  const dayEnd = todayEndsAt(useNow()).getTime();
  const at = dailyReminderAt(dayEnd, time);
  const left = timeLeft(dayEnd, at);
  const tooLate = { message: `That leaves only ${left}, and a reminder can come late.` };

  const save = () => {
    choose({ time });
    onClose();
  };

  return (
    <Sheet
      visible
      title="Daily reminder"
      onClose={onClose}
      footer={<Button label="Save" onPress={save} />}
    >
      <MomentField
        mode="time"
        label="Remind me at"
        hint={`That leaves you ${left} to send your evidence.`}
        warning={dayEnd - at <= SAFE_MARGIN_MS ? tooLate : undefined}
        value={new Date(at)}
        onChange={(picked) => setTime({ hour: picked.getHours(), minute: picked.getMinutes() })}
      />
      <RowGroup>
        <FactRow label="Last call" value={clockTime(lastCallAt(dayEnd))} />
        <FactRow label="Testing day ends" value={clockTime(dayEnd)} />
      </RowGroup>
      <Note>No reminder comes once the day’s evidence is in.</Note>
    </Sheet>
  );
};
