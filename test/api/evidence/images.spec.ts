import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { newPicture, sendEvidence } from '../../support/evidence';
import { serverForFile } from '../../support/server';
import { activeSwap } from '../../support/swaps';

const server = await serverForFile();
let id, tester, owner;

beforeEach(async () => {
  ({ id, requester: tester, recipient: owner } = await activeSwap(server));
});

const RED = [200, 60, 50];
const GREY = [120, 120, 120];
const flat = ([r, g, b], { width = 40, height = 80, alpha = 1 } = {}) =>
  sharp({ create: { width, height, channels: 4, background: { r, g, b, alpha } } });

async function storedCopyOf(bytes: Buffer) {
  const { screenshots } = await sendEvidence(tester, id, { images: [bytes] });
  const image = sharp((await owner.get(screenshots[0].url)).body);
  const corner = await image
    .clone()
    .extract({ left: 0, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { ...(await image.metadata()), corner: [...corner], described: screenshots[0] };
}

const distance = (from: number[], to: number[]) =>
  Math.max(...to.map((value, channel) => Math.abs(value - from[channel])));

describe('an ordinary image keeps its colours', () => {
  const animation = async () => {
    const frames = await Promise.all([RED, GREY].map((colour) => flat(colour).png().toBuffer()));
    return sharp(frames, { join: { animated: true } }).webp();
  };

  it.each([
    ['a JPEG named .png', () => flat(RED).jpeg(), RED],
    ['a progressive JPEG', () => flat(RED).jpeg({ progressive: true }), RED],
    [
      'a CMYK JPEG',
      () => flat(RED).removeAlpha().withIccProfile('cmyk').toColourspace('cmyk').jpeg(),
      RED,
    ],
    ['a grey JPEG', () => flat(GREY).toColourspace('b-w').jpeg(), GREY],
    ['a wide-gamut PNG', () => flat(RED).withIccProfile('p3').png(), RED],
    ['a 16-bit PNG', () => flat(RED).toColourspace('rgb16').png(), RED],
    ['a 16-bit grey PNG', () => flat(GREY).toColourspace('grey16').png(), GREY],
    ['a palette PNG', () => flat(RED).png({ palette: true, colours: 2 }), RED],
    ['an interlaced PNG', () => flat(RED).png({ progressive: true }), RED],
    ['a transparent PNG, on white', () => flat(RED, { alpha: 0 }).png(), [255, 255, 255]],
    [
      'a transparent grey PNG',
      () => flat(GREY, { alpha: 0 }).toColourspace('b-w').png(),
      [255, 255, 255],
    ],
    ['a WebP', () => flat(RED).webp(), RED],
    ['an animated WebP, by its first frame', animation, RED],
  ])('%s', async (_kind, draw, colour) => {
    const stored = await storedCopyOf(await (await draw()).toBuffer());
    expect(stored).toMatchObject({ width: 40, height: 80, space: 'srgb' });
    // Wide enough for the trip through printing inks, which cannot mix every colour.
    expect(distance(stored.corner, colour)).toBeLessThan(20);
  });
});

it('turns a photo upright and drops its metadata', async () => {
  const mark = { input: await flat(RED, { width: 16, height: 16 }).png().toBuffer() };
  const photo = flat(GREY, { width: 2400, height: 1200 })
    .composite([{ ...mark, gravity: 'southwest' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });

  const stored = await storedCopyOf(await photo.jpeg().toBuffer());

  expect(stored).toMatchObject({ width: 1080, height: 2160 });
  expect(distance(stored.corner, RED)).toBeLessThan(12);
  expect([stored.exif, stored.icc, stored.xmp, stored.orientation].filter(Boolean)).toEqual([]);
});

it.each([
  [1440, 3200, 1080, 2400],
  [3200, 1440, 2400, 1080],
  [1080, 20_000, 1080, 20_000],
  [20, 131_000, 10, 65_500],
  [1, 1, 1, 1],
  [9000, 1, 9000, 1],
])('stores %i × %i pixels as %i × %i', async (fromWidth, fromHeight, width, height) => {
  const picture = flat(RED, { width: fromWidth, height: fromHeight });
  const stored = await storedCopyOf(await picture.png().toBuffer());
  expect(stored).toMatchObject({ width, height, described: { width, height } });
});

it('keeps three images in order, each with a thumbnail', async () => {
  const widths = [900, 300, 600];
  const images = await Promise.all(
    widths.map((width) => newPicture().resize(width).png().toBuffer()),
  );
  const { screenshots } = await sendEvidence(tester, id, { images });

  expect(screenshots.map(({ width }) => width)).toEqual(widths);
  const thumbnail = await owner.get(screenshots[0].thumbnailUrl);
  expect(await sharp(thumbnail.body).metadata()).toMatchObject({ width: 240, height: 480 });
});
