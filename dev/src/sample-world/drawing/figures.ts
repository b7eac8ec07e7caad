import type { Chance } from '../chance';
import { letter } from './lettering';
import { box, dot, faded, line, type Point, times } from './shapes';

export const WIDTH = 360;
export const FIGURE_HEIGHT = 210;

type Draw = (colour: string, chance: Chance) => string[];

const wave: Draw = (colour, chance) => {
  const [phase, length, swell] = [
    chance.between(0, 60),
    chance.between(28, 44),
    chance.between(30, 52),
  ];
  const at = (x: number): Point => [x, 105 + swell * Math.sin(phase + x / length)];
  const crest = times(WIDTH / 4 + 1, (index) => at(index * 4));
  const now = at(chance.between(70, 290));
  return [
    `<polygon points="0,${FIGURE_HEIGHT} ${crest.join(' ')} ${WIDTH},${FIGURE_HEIGHT}" fill="${faded(colour, 0.25)}"/>`,
    line(crest, colour, 3),
    line([now, [now[0], FIGURE_HEIGHT]], faded(colour, 0.5), 1.5),
    dot(now, 9, 'white'),
    dot(now, 6, colour),
  ];
};

const bars: Draw = (colour, chance) => {
  const chosen = chance.between(0, 6);
  return ['M', 'T', 'W', 'T', 'F', 'S', 'S'].flatMap((day, index) => {
    const [x, height] = [26 + index * 46, chance.between(30, 150)];
    return [
      box([x, 180 - height], [32, height], faded(colour, index === chosen ? 1 : 0.3), 8),
      letter(day, x + 16, 200, { size: 12, fill: colour, align: 'middle' }),
    ];
  });
};

const dial: Draw = (colour, chance) => {
  const share = chance.between(20, 92);
  const arc = (percent: number) =>
    times(percent + 1, (step): Point => {
      const angle = (step / 100) * 2 * Math.PI;
      return [180 + 78 * Math.sin(angle), 114 - 78 * Math.cos(angle)];
    });
  return [
    line(arc(100), faded(colour, 0.18), 16),
    line(arc(share), colour, 16),
    letter(`${share}%`, 180, 127, { size: 36, fill: colour, isBold: true, align: 'middle' }),
  ];
};

const tiles: Draw = (colour, chance) =>
  times(28, (index) => {
    const corner: Point = [17 + (index % 7) * 47.5, 22 + Math.floor(index / 7) * 47.5];
    return box(corner, [41, 41], faded(colour, chance.pick([0.1, 0.1, 0.35, 0.65, 1])), 10);
  });

const trail = (chance: Chance) =>
  times(6, (index): Point => [35 + index * 54 + chance.between(0, 20), chance.between(35, 175)]);

const map: Draw = (colour, chance) => {
  const stray = () => chance.between(-22, 22);
  const stops = trail(chance);
  return [
    ...times(3, (index) =>
      box([20 + index * 120, chance.between(10, 140)], [70, 56], '#cfe8cf', 14),
    ),
    ...times(6, (index) =>
      line(
        [
          [30 + index * 60 + stray(), 3],
          [30 + index * 60 + stray(), FIGURE_HEIGHT],
        ],
        'white',
        6,
      ),
    ),
    ...times(3, (index) =>
      line(
        [
          [0, 45 + index * 60 + stray()],
          [WIDTH, 45 + index * 60 + stray()],
        ],
        'white',
        6,
      ),
    ),
    line(stops, colour, 5),
    ...stops.flatMap((stop) => [dot(stop, 7, colour), dot(stop, 3.5, 'white')]),
  ];
};

const sky: Draw = (_colour, chance) => {
  const anywhere = (): Point => [
    chance.between(4, WIDTH - 4),
    chance.between(4, FIGURE_HEIGHT - 4),
  ];
  const bright = trail(chance);
  return [
    box([0, 0], [WIDTH, FIGURE_HEIGHT], '#0b1026'),
    ...times(50, () => dot(anywhere(), chance.between(5, 13) / 10, '#c7d2fe')),
    line(bright, '#6f7bb8', 1),
    ...bright.map((star) =>
      dot(star, chance.between(3, 7), chance.pick(['white', '#fde68a', '#93c5fd'])),
    ),
  ];
};

/** What fills the middle of a screen. */
export const FIGURES = { wave, bars, dial, tiles, map, sky };

export type Figure = keyof typeof FIGURES;
