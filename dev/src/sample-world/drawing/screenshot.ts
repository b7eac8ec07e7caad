import {
  BatteryMedium,
  Camera,
  ChartColumn,
  EllipsisVertical,
  House,
  Mail,
  MessageCircle,
  Phone,
  Search,
  Settings,
  Wifi,
} from 'lucide-static';
import type { Chance, Some } from '../chance';
import { FIGURE_HEIGHT, FIGURES, WIDTH } from './figures';
import { letter } from './lettering';
import type { Look } from './look';
import { box, dot, faded, glyph, lowered, rasterise } from './shapes';

export interface Shot {
  look: Look;
  chance: Chance;
  takenAt: Date;
  /** Pixels to a point. */
  scale: number;
  /** The phone's home screen with the app's icon on it, which proves no testing. */
  showsLauncher?: boolean;
}

const HEIGHT = 760;
const HEADER_HEIGHT = 176;
const LONGEST_NAME = 24;
const INK = '#1c2330';
const GREY = '#667085';
const WEEKDAYS: Some<string> = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Sunday'];

const clockFace = (at: Date) => at.toISOString().slice(11, 16);

const fillIn = (text: string, chance: Chance) =>
  text
    .replaceAll('{time}', '{10-21}:{10-59}')
    .replaceAll('{weekday}', () => chance.pick(WEEKDAYS))
    .replace(/\{(\d+)-(\d+)\}/g, (_, min, max) => String(chance.between(Number(min), Number(max))));

function nameOn({ name, screenName = name }: Look): string {
  return screenName.length > LONGEST_NAME ? `${screenName.slice(0, LONGEST_NAME)}…` : screenName;
}

const statusBar = (takenAt: Date) => [
  letter(clockFace(takenAt), 20, 23, { size: 13, fill: 'white', isBold: true }),
  glyph(Wifi, [298, 10], 16, 'white'),
  glyph(BatteryMedium, [322, 9], 19, 'white'),
];

const header = (look: Look, chance: Chance) => [
  box([0, 0], [WIDTH, HEADER_HEIGHT], look.colour),
  glyph(look.symbol, [20, 48], 22, 'white'),
  letter(nameOn(look), 52, 65, { size: 17, fill: 'white', isBold: true }),
  glyph(EllipsisVertical, [322, 49], 20, 'white'),
  letter(fillIn(chance.pick(look.titles), chance), 20, 124, {
    size: 28,
    fill: 'white',
    isBold: true,
  }),
  letter(fillIn(look.caption, chance), 20, 152, { size: 17, fill: 'white' }),
];

const rows = (look: Look, chance: Chance) =>
  Object.entries(look.rows).map(([label, value], index) =>
    lowered(index * 70, [
      box([16, 0], [WIDTH - 32, 60], 'white', 14),
      letter(label, 32, 36, { size: 16, fill: INK }),
      letter(fillIn(value, chance), WIDTH - 32, 36, {
        size: 16,
        fill: look.colour,
        isBold: true,
        align: 'end',
      }),
    ]),
  );

const tabBar = ({ colour }: Look) => [
  box([0, 0], [WIDTH, 72], 'white'),
  box([17, 12], [56, 32], faded(colour, 0.16), 16),
  ...[House, ChartColumn, Search, Settings].map((symbol, index) =>
    glyph(symbol, [34 + index * 90, 17], 22, index === 0 ? colour : GREY),
  ),
  box([130, 60], [100, 4], INK, 2),
];

const appScreen = ({ look, chance }: Shot) => [
  box([0, 0], [WIDTH, HEIGHT], 'white'),
  box([0, 0], [WIDTH, HEIGHT], faded(look.colour, 0.08)),
  lowered(HEADER_HEIGHT, FIGURES[look.figure](look.colour, chance)),
  ...header(look, chance),
  lowered(HEADER_HEIGHT + FIGURE_HEIGHT + 16, rows(look, chance)),
  lowered(HEIGHT - 72, tabBar(look)),
];

const launcher = ({ look, takenAt }: Shot) => [
  box([0, 0], [WIDTH, HEIGHT], '#27304d'),
  dot([320, 640], 260, '#36426b'),
  dot([20, 780], 220, '#4a5891'),
  letter(clockFace(takenAt), 28, 150, { size: 60, fill: 'white' }),
  dot([141, 540], 28, look.colour),
  glyph(look.symbol, [126, 525], 30, 'white'),
  letter(nameOn(look), 141, 588, { size: 12, fill: 'white', align: 'middle' }),
  ...[Phone, MessageCircle, Mail, Camera].flatMap((symbol, index) => [
    dot([63 + index * 78, 680], 28, 'white'),
    glyph(symbol, [50 + index * 78, 667], 26, '#36426b'),
  ]),
];

export function drawScreenshot(shot: Shot): Promise<Buffer> {
  const screen = shot.showsLauncher ? launcher(shot) : appScreen(shot);
  return rasterise([WIDTH, HEIGHT], shot.scale, [...screen, ...statusBar(shot.takenAt)])
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}
