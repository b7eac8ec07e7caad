import { HOUR_MS, todayEndsAt } from '@turnabout/shared';
import type { ReactNode } from 'react';
import { icons } from '@/theme';
import { clockTime, endsAt, timeLeft, useNow } from '@/time';
import { Callout, Note } from '../../molecules';

/** Getting into a closed test can take hours, so less than this risks a missed first day. */
const SHORT_DAY_MS = 12 * HOUR_MS;

type Props = { whenShort: ReactNode };

const useDayOne = () => {
  const now = useNow();
  const end = todayEndsAt(now);
  return { now, end, isShort: end.getTime() - now.getTime() < SHORT_DAY_MS };
};

/** How much of day 1 a swap would have if it were accepted now. */
export const DayOneNotice = ({ whenShort }: Props) => {
  const { now, end, isShort } = useDayOne();
  const deadline = `Accept now and day 1 ${endsAt(end, now)}.`;
  return isShort ? (
    <>
      <Callout tone="warning" icon={icons.hourglass} title="Day 1 would be short">
        {`${deadline} You would both owe a screenshot by then. Accept after ${clockTime(end)} for a full day.`}
      </Callout>
      {whenShort}
    </>
  ) : (
    <Note icon={icons.clock}>{deadline}</Note>
  );
};

/** Repeats the warning beside an Accept button that may be far from it. */
export const ShortDayNote = () => {
  const { now, end, isShort } = useDayOne();
  return isShort ? (
    <Note icon={icons.hourglass} tone="warning">
      {`Day 1 would end in ${timeLeft(end, now)}.`}
    </Note>
  ) : null;
};
