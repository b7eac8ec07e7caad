import type { MessageTag } from '@turnabout/shared';
import type { AppKey } from '../cast/apps';
import type { Handle } from '../cast/people';

export interface Part {
  app: AppKey;
  /**
   * How this app's owner tests the other one, with a letter for each day:
   * - `a` approved
   * - `s` sent, and not reviewed
   * - `c` the same, with a copy of the screenshot from two days before
   * - `r` rejected
   * - `f` rejected, and then fixed and approved
   * - `-` nothing sent
   */
  days: string;
  /** They opt in without a promise to stay. */
  isUnsure?: true;
}

export interface Remark {
  day: number;
  from: Handle;
  text: string;
  tag?: MessageTag;
  /** Quotes the remark before it. */
  quotes?: true;
  staysUnread?: true;
}

export interface SwapScript {
  asker: Part;
  asked: Part;
  startedDaysAgo: number;
  /** When the two sit down each day, in minutes after midnight UTC. */
  sitting?: number;
  note?: string;
  talk?: Remark[];
  leaving?: { day: number; who: Handle; reason: string };
}
