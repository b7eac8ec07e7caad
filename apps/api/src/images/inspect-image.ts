import { MAX_IMAGE_PIXELS } from '@turnabout/shared';
import sharp from 'sharp';
import { ApiError } from '../http/api.error';

/** Where a refusal points, and what it calls the file: "The second file". */
export interface Subject {
  field: string;
  name: string;
}

// Checked here, before any decoder sees the file, so that only three of them ever run.
const ACCEPTED = /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

const OTHER_KINDS: [RegExp, string][] = [
  [/^%PDF/, 'a PDF'],
  [/^GIF8/, 'a GIF'],
  [/^.{4}ftypavi[fs]/s, 'an AVIF image'],
  [/^.{4}ftyp(?:hei|hev|mif1|msf1)/s, 'a HEIC image'],
];

const refuse = ({ field, name }: Subject, fault: string) =>
  ApiError.badField(field, `${name} ${fault}`);

export const damaged = (subject: Subject) =>
  refuse(subject, 'is damaged or cut off. Save it again, or choose another image.');

/** Judges a file by its header alone, and gives the size of the picture when it is upright. */
export async function inspectImage(bytes: Buffer, subject: Subject) {
  if (bytes.length === 0) throw refuse(subject, 'is empty. Choose the image again.');

  const start = bytes.toString('latin1', 0, 16);
  if (!ACCEPTED.test(start)) {
    const kind = OTHER_KINDS.find(([signature]) => signature.test(start))?.[1];
    throw refuse(subject, `is ${kind ? `${kind}, ` : ''}not a JPEG, PNG or WebP image.`);
  }

  const { autoOrient: size } = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(damaged(subject)));

  if (size.width * size.height > MAX_IMAGE_PIXELS) {
    const limit = `The limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels.`;
    const message = `${subject.name} is too large, at ${size.width} × ${size.height} pixels. ${limit}`;
    throw ApiError.tooLarge(message, { [subject.field]: message });
  }
  return size;
}
