import { ICON_SIDE } from '@turnabout/shared';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { CropArea, SizedPicture } from '@/components/organisms/listing';

export const measure = async (uri: string): Promise<SizedPicture> => {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const { width, height } = image;
  image.release();
  return { uri, width, height };
};

/** Gives a data URI, since a draft must outlast a browser's blob and a phone's cache file. */
export const cutIcon = async (uri: string, area: CropArea): Promise<string> => {
  // Android refuses an area that reaches past the picture by a fraction of a pixel.
  const side = Math.max(1, Math.floor(Math.min(area.width, area.height)));
  const originX = Math.max(0, Math.floor(area.originX));
  const originY = Math.max(0, Math.floor(area.originY));

  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context
      .crop({ originX, originY, width: side, height: side })
      .resize({ width: ICON_SIDE, height: ICON_SIDE })
      .renderAsync();
    const { base64 = '' } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    image.release();
    return `data:image/png;base64,${base64}`;
  } finally {
    context.release();
  }
};
