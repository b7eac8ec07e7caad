import type { DayState } from '@turnabout/shared';
import { icons, type Glyph, type Tone } from '@/theme';

/** Each state has a word and a shape as well as a colour. */
export const DAY_LOOKS: Record<DayState, { label: string; tone: Tone; icon?: Glyph }> = {
  upcoming: { label: 'Upcoming', tone: 'neutral' },
  today: { label: 'Today', tone: 'accent' },
  submitted: { label: 'Submitted', tone: 'accent', icon: icons.clock },
  approved: { label: 'Approved', tone: 'good', icon: icons.check },
  rejected: { label: 'Rejected', tone: 'warning', icon: icons.rotateCcw },
  missed: { label: 'Missed', tone: 'danger', icon: icons.x },
  closed: { label: 'Closed', tone: 'neutral', icon: icons.minus },
};

export const DAY_OUTCOMES = ['approved', 'submitted', 'rejected', 'missed'] as const;
