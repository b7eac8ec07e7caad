import type { Category, TesterNeeds } from '@turnabout/shared';
import type { Some } from '../chance';
import type { Look } from '../drawing/look';
import type { Handle } from './people';

export interface SampleApp extends Look {
  owner: Handle;
  listedDaysAgo: number;
  category: Category;
  description: string;
  instructions?: string;
  needs?: TesterNeeds;
  /** Testers join a Google Group, and are not added to an email list. */
  usesGroup?: true;
  /** Listed without its icon, so that the app shows initials. */
  lacksIcon?: true;
  /** What testers write beside their screenshots of it. */
  notes: Some<string>;
}
