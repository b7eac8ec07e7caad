import type { Clock } from '@turnabout/api';

/** What every sample knows. */
export interface Facts {
  clock: Clock;
  /** What the history left waiting stays so, for the guest account to show. */
  isNew: (at: string) => boolean;
  /** Whether the world plays this user. It does not play the guest account. */
  isPlayed: (userId: string) => boolean;
}
