import type { LastActive } from '@turnabout/shared';

export const LAST_ACTIVE_LABELS: Record<LastActive, string> = {
  today: 'Active today',
  this_week: 'Active this week',
  last_week: 'Active last week',
  earlier: 'Away for weeks',
};
