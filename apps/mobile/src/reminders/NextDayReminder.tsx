import { todayEndsAt, utcDateOf } from '@turnabout/shared';
import { RowGroup, SwitchRow } from '@/components/molecules';
import { PermissionCallout, tray } from '@/notifications';
import { clockTime, useNow } from '@/time';
import { choose, useChoices } from './choices';
import { offerNotifications } from './offerNotifications';
import { dayStartReminderAt } from './times';

/** For a late accept: offers a reminder when the next testing day starts. */
export const NextDayReminder = () => {
  const dayStart = todayEndsAt(useNow()).getTime();
  const date = utcDateOf(dayStart);
  const isOn = useChoices(({ choices }) => choices.dayStartOn === date);
  const time = clockTime(dayStartReminderAt(dayStart));

  const change = (wanted: boolean) => {
    choose({ dayStartOn: wanted ? date : null });
    if (wanted) offerNotifications();
  };

  return (
    <>
      <RowGroup>
        <SwitchRow
          label="Remind me when the next day starts"
          detail={tray.worksWhenClosed ? `At ${time}` : `At ${time}, if this page is still open`}
          value={isOn}
          onChange={change}
        />
      </RowGroup>
      {isOn ? <PermissionCallout /> : null}
    </>
  );
};
