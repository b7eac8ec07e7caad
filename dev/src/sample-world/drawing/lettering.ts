import { readFileSync } from 'node:fs';
import { create, type Font, type Glyph } from 'fontkit';

interface Style {
  size: number;
  fill: string;
  isBold?: boolean;
  align?: keyof typeof SHIFTS;
}

const SHIFTS = { start: 0, middle: 0.5, end: 1 };

function openFont(file: string): Font {
  const font = create(readFileSync(require.resolve(`@expo-google-fonts/inter/${file}`)));
  if ('fonts' in font) throw new Error(`${file} holds more than one font.`);
  return font;
}

const REGULAR = openFont('400Regular/Inter_400Regular.ttf');
const BOLD = openFont('600SemiBold/Inter_600SemiBold.ttf');

const outlines = new WeakMap<Glyph, string>();

function outlineOf(glyph: Glyph): string {
  const outline = outlines.get(glyph) ?? glyph.path.toSVG();
  outlines.set(glyph, outline);
  return outline;
}

export const canLetter = (text: string) => REGULAR.glyphsForString(text).every(({ id }) => id > 0);

/** Text as outlines, which look the same whatever fonts the machine has. `y` is the baseline. */
export function letter(text: string, x: number, y: number, style: Style): string {
  const font = style.isBold ? BOLD : REGULAR;
  const scale = style.size / font.unitsPerEm;
  let width = 0;
  let paths = '';
  for (const glyph of font.glyphsForString(text)) {
    paths += `<path transform="translate(${width})" d="${outlineOf(glyph)}"/>`;
    width += glyph.advanceWidth;
  }
  const left = x - width * scale * SHIFTS[style.align ?? 'start'];
  return `<g fill="${style.fill}" transform="matrix(${scale} 0 0 ${-scale} ${left} ${y})">${paths}</g>`;
}
