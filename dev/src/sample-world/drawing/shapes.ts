import sharp from 'sharp';

export type Point = readonly [x: number, y: number];

const SVG_DPI = 72;

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

/** A `#rrggbb` colour at a strength from 0 to 1. */
export const faded = (colour: string, strength: number) =>
  colour + Buffer.of(Math.round(strength * 255)).toString('hex');

export const box = ([x, y]: Point, [width, height]: Point, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const dot = ([x, y]: Point, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const line = (points: Point[], colour: string, width: number) =>
  `<polyline points="${points.join(' ')}" fill="none" stroke="${colour}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

/** Places one of Lucide's icons, which are 24 units wide. */
export const glyph = (symbol: string, [x, y]: Point, size: number, colour: string) =>
  `<g color="${colour}" transform="translate(${x} ${y}) scale(${size / 24})">${symbol}</g>`;

export const lowered = (by: number, shapes: string[]) =>
  `<g transform="translate(0 ${by})">${shapes.join('')}</g>`;

export function rasterise([width, height]: Point, scale: number, shapes: string[]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg), { density: SVG_DPI * scale });
}
