import type { imageKind } from '../db/schema';

export type ImageKind = (typeof imageKind.enumValues)[number];

export const IMAGE_SIZES = ['full', 'thumbnail'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

export const fileKey = (id: string, size: ImageSize): string => `${id}.${size}`;
