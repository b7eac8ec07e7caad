import type { DayState, Partnership } from '@turnabout/shared';
import type { ComponentProps } from 'react';
import { icons } from '@/theme';
import { Badge } from '../../atoms';

type Look = ComponentProps<typeof Badge>;

const LOOKS: Partial<Record<DayState | Partnership['status'], Look>> = {
  today: { label: 'Due today', tone: 'warning' },
  rejected: { label: 'Rejected · due today', tone: 'danger', icon: icons.rotateCcw },
  submitted: { label: 'Sent', tone: 'good', icon: icons.check },
  approved: { label: 'Approved', tone: 'good', icon: icons.checkCheck },
  completed: { label: 'Completed', tone: 'good', icon: icons.circleCheck },
  ended: { label: 'Ended', icon: icons.doorOpen },
};

type Props = { swap: Pick<Partnership, 'status' | 'dayNumber' | 'myDays'> };

/** Where my evidence for today stands or, once the swap is over, how it finished. */
export const TodayBadge = ({ swap: { status, dayNumber, myDays } }: Props) => {
  const today = myDays.find((day) => day.dayNumber === dayNumber);
  const look = LOOKS[status === 'active' && today ? today.state : status];
  return look ? <Badge {...look} /> : null;
};
