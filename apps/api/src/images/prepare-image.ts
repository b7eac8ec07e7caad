import { createHash } from 'node:crypto';
import { ICON_SIDE, SCREENSHOT_SHORT_SIDE } from '@turnabout/shared';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import type { ImageKind, ImageSize } from './image.files';
import { damaged, inspectImage, type Subject } from './inspect-image';

export interface PreparedImage {
  kind: ImageKind;
  width: number;
  height: number;
  pixelHash: string;
  files: { size: ImageSize; bytes: Buffer }[];
}

const JPEG_LONGEST_SIDE = 65_500;
const THUMBNAIL_BOX = { width: 240, height: 2400 };
const HUGE_PIXELS = 13_000_000;

// An interlaced image is decoded whole, which for a huge one takes hundreds of megabytes.
const oneAtATime = pLimit(1);

// No image is decoded twice, so libvips's cache would only hold memory.
sharp.cache(false);

const asIcon = (image: Sharp) => image.resize(ICON_SIDE, ICON_SIDE).webp({ quality: 90 });

const asScreenshot = (image: Sharp, isPortrait: boolean) =>
  image
    .flatten({ background: 'white' })
    .resize({
      width: isPortrait ? SCREENSHOT_SHORT_SIDE : JPEG_LONGEST_SIDE,
      height: isPortrait ? JPEG_LONGEST_SIDE : SCREENSHOT_SHORT_SIDE,
      fit: 'inside',
      withoutEnlargement: true,
    })
    // Full colour detail keeps small text sharp. Optimised coding would hold every pixel at once.
    .jpeg({ quality: 85, chromaSubsampling: '4:4:4', optimiseCoding: false });

const thumbnailOf = (full: Buffer) =>
  sharp(full)
    .resize({ ...THUMBNAIL_BOX, fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();

/** Draws an upload afresh: upright, in sRGB, within bounds, and with none of its metadata. */
export async function prepareImage(
  bytes: Buffer,
  kind: ImageKind,
  subject: Subject,
): Promise<PreparedImage> {
  const { width, height } = await inspectImage(bytes, subject);
  // Some phones write JPEGs with harmless faults, which the default level would refuse.
  const upright = sharp(bytes, { autoOrient: true, failOn: 'error' });
  const output = kind === 'icon' ? asIcon(upright) : asScreenshot(upright, width <= height);
  const draw = () =>
    output.toBuffer({ resolveWithObject: true }).catch(() => Promise.reject(damaged(subject)));
  const { data, info } = await (width * height > HUGE_PIXELS ? oneAtATime(draw) : draw());

  const files: PreparedImage['files'] = [{ size: 'full', bytes: data }];
  if (kind === 'screenshot') files.push({ size: 'thumbnail', bytes: await thumbnailOf(data) });

  // The new file depends on nothing but the pixels, so its hash stands for theirs.
  const pixelHash = createHash('sha256').update(data).digest('base64url');
  return { kind, width: info.width, height: info.height, pixelHash, files };
}
