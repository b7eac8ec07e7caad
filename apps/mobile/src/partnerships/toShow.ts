import type { AppLabel, Instant, Partnership } from '@turnabout/shared';
import { imageUrl } from '@/api';
import { atTime } from './atTime';

const withIcon = <App extends AppLabel>(app: App): App => ({
  ...app,
  iconUrl: app.iconUrl && imageUrl(app.iconUrl),
});

/** A partnership as components take it: on today's day, and with icon addresses that load. */
export const toShow = (swap: Partnership, now: Instant): Partnership => ({
  ...atTime(swap, now),
  myApp: withIcon(swap.myApp),
  partnerApp: withIcon(swap.partnerApp),
});
