import type { AppLabel, Day } from '@turnabout/shared';
import type { ReactNode } from 'react';
import { AppIcon, Card } from '../../atoms';
import { DayGrid, NameRow } from '../../molecules';

const WORDS = {
  mine: { overline: 'You test', grid: 'Your days' },
  partner: { overline: 'Your partner tests', grid: 'Your partner’s days' },
};

type Props = {
  side: keyof typeof WORDS;
  app: AppLabel;
  days: Day[];
  onOpenDay: (dayNumber: number) => void;
  trailing?: ReactNode;
  /** Comes before the days. */
  lead?: ReactNode;
  children?: ReactNode;
};

/** One member's 14 days as the other's tester. */
export const SideCard = ({ side, app, days, onOpenDay, trailing, lead, children }: Props) => (
  <Card>
    <NameRow
      leading={<AppIcon name={app.name} uri={app.iconUrl} size={38} />}
      overline={WORDS[side].overline}
      name={app.name}
      trailing={trailing}
    />
    {lead}
    <DayGrid label={WORDS[side].grid} days={days} onOpenDay={onOpenDay} />
    {children}
  </Card>
);
