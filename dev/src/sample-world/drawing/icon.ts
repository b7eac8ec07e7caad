import type { Look } from './look';
import { box, glyph, rasterise } from './shapes';

/** A full square, since the app rounds the corners. */
export const drawIcon = ({ colour, symbol }: Look): Promise<Buffer> =>
  rasterise([256, 256], 1, [box([0, 0], [256, 256], colour), glyph(symbol, [60, 60], 136, 'white')])
    .png()
    .toBuffer();
