import { SaveFormat } from 'expo-image-manipulator';

/** Safari cannot write WebP. */
export const TRANSPARENT_FORMAT: SaveFormat = SaveFormat.PNG;
