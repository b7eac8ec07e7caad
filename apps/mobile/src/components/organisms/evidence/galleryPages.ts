import type { EvidencePicture } from '@turnabout/shared';

// Heights are in picture widths. No phone's screen is as tall as the first.
const TALLEST_WHOLE = 2.7;
const PART_HEIGHT = 1.6;
const OVERLAP = 0.15;
const MOST_PARTS = 30;

export type GalleryPage = {
  picture: EvidencePicture;
  pictureIndex: number;
  part: number;
  partCount: number;
  top: number;
  height: number;
};

/** A scrolling screenshot would be a sliver, so it becomes several pages that overlap a little. */
export const galleryPages = (pictures: readonly EvidencePicture[]): GalleryPage[] =>
  pictures.flatMap((picture, pictureIndex) => {
    const whole = picture.height / picture.width;
    const needed = Math.ceil((whole - OVERLAP) / (PART_HEIGHT - OVERLAP));
    const partCount = whole <= TALLEST_WHOLE ? 1 : Math.min(needed, MOST_PARTS);
    const height = partCount === 1 ? whole : Math.max(PART_HEIGHT, whole / partCount);
    const stride = (whole - height) / Math.max(partCount - 1, 1);
    return Array.from({ length: partCount }, (_, part) => {
      return { picture, pictureIndex, part, partCount, top: part * stride, height };
    });
  });
