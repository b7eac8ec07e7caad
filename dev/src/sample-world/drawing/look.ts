import { LayoutGrid } from 'lucide-static';
import { Chance, type Some } from '../chance';
import type { Figure } from './figures';
import { canLetter } from './lettering';

/** How an app is drawn. Its texts may hold `{time}`, `{weekday}` or a range such as `{2-9}`. */
export interface Look {
  name: string;
  /** For a name that is too long, or is not in a script that can be lettered. */
  screenName?: string;
  colour: string;
  /** A Lucide icon's markup. */
  symbol: string;
  figure: Figure;
  titles: Some<string>;
  caption: string;
  rows: Record<string, string>;
}

/** A look for a visitor's app, of which only the name is known. */
export function lookFor({ name, packageName }: { name: string; packageName: string }): Look {
  const chance = new Chance(packageName);
  return {
    name: canLetter(name) ? name : packageName,
    colour: chance.pick(['#2563eb', '#0f766e', '#7c3aed', '#c2410c', '#be185d']),
    symbol: LayoutGrid,
    figure: chance.pick<Figure>(['wave', 'bars', 'dial']),
    titles: ['Overview', 'Today', 'This week', 'Activity'],
    caption: 'Updated {2-20} min ago',
    rows: { Recent: '{3-24}', Favourites: '{1-9}', Shared: '{0-6}', 'Last backup': '{weekday}' },
  };
}
