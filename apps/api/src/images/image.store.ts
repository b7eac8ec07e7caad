import type { Readable } from 'node:stream';

export interface StoredImage {
  stream: Readable;
  size: number;
}

/** Keeps image files by key. A key is a plain file name that the server made up, and writes once. */
export abstract class ImageStore {
  /** A reader sees the whole image or none of it. */
  abstract write(key: string, bytes: Buffer): Promise<void>;

  abstract read(key: string): Promise<StoredImage | null>;

  /** Removing an image that is not there succeeds. */
  abstract remove(key: string): Promise<void>;
}
