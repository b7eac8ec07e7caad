import { useState } from 'react';
import { Column } from '@/components/atoms';
import { MenuRow, Note, RowGroup, SwitchRow } from '@/components/molecules';
import { askPermission, tray } from '@/notifications';
import { clockTime, useNow } from '@/time';
import { choose, useChoices } from './choices';
import { ReminderTimeSheet } from './ReminderTimeSheet';
import { onDateOf } from './times';

const switchDaily = (isDaily: boolean) => {
  choose({ isDaily });
  if (isDaily) void askPermission();
};

export const ReminderSettings = () => {
  const { isDaily, time } = useChoices(({ choices }) => choices);
  const now = useNow().getTime();
  const [isPicking, setPicking] = useState(false);
  return (
    <Column gap="sm">
      <RowGroup title="On this device">
        <SwitchRow
          label="Daily reminder"
          detail="Until the day’s testing is done"
          value={isDaily}
          onChange={switchDaily}
        />
        {isDaily ? (
          <MenuRow
            label="Reminder time"
            value={clockTime(onDateOf(now, time))}
            onPress={() => setPicking(true)}
          />
        ) : null}
      </RowGroup>
      {tray.worksWhenClosed ? null : (
        <Note>
          In a browser, notifications and reminders show only while this page is open. The Android
          app reminds you even when it is closed.
        </Note>
      )}
      {isPicking ? <ReminderTimeSheet onClose={() => setPicking(false)} /> : null}
    </Column>
  );
};
