import { MAX_IMAGE_PIXELS } from '@turnabout/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { TRANSPARENT_FORMAT } from './transparentFormat';
import type { LocalFile } from '@/platform/localFile';

export type LocalPicture = LocalFile & { width: number; height: number };

const SERVER_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const SMALL_FILE_BYTES = 1024 * 1024;
const WEBP_LONGEST_SIDE = 16_383;

const shrink = async (uri: string, shortSide: number) => {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own figures can be those of a photo before it is turned upright.
    const whole = await context.renderAsync();
    const { width, height } = whole;
    if (Math.min(width, height) <= shortSide) return whole;
    whole.release();
    const size = width < height ? { width: shortSide } : { height: shortSide };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
};

const redraw = async ({ uri, mimeType }: ImagePickerAsset, shortSide: number) => {
  const image = await shrink(uri, shortSide);
  try {
    const isTooLong = Math.max(image.width, image.height) > WEBP_LONGEST_SIDE;
    const format = mimeType === 'image/jpeg' || isTooLong ? SaveFormat.JPEG : TRANSPARENT_FORMAT;
    const saved = await image.saveAsync({ format, compress: 0.9 });
    const { width, height } = saved;
    return { uri: saved.uri, name: 'picture', type: `image/${format}`, width, height };
  } finally {
    image.release();
  }
};

/** Gives a file that the server takes, or a sentence on why this one will not do. */
export const fitForUpload = async (
  asset: ImagePickerAsset,
  shortSide: number,
): Promise<LocalPicture | { problem: string }> => {
  const { uri, width, height, mimeType: type = '', fileSize = Infinity, fileName } = asset;
  const refuse = (fault: string) => ({
    problem: `${fileName ? `“${fileName}”` : 'That file'} ${fault}`,
  });

  if (fileSize === 0) return refuse('is empty.');
  if (width * height > MAX_IMAGE_PIXELS) {
    return refuse(`is too large. The limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels.`);
  }
  const isSmall = width > 0 && Math.min(width, height) <= shortSide && fileSize <= SMALL_FILE_BYTES;
  if (isSmall && SERVER_TYPES.includes(type)) return { uri, name: 'picture', type, width, height };

  return redraw(asset, shortSide).catch(() =>
    refuse('is damaged, or is not a JPEG, PNG or WebP image.'),
  );
};
