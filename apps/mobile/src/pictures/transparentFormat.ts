import { SaveFormat } from 'expo-image-manipulator';

export const TRANSPARENT_FORMAT: SaveFormat = SaveFormat.WEBP;
