import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCode } from '../logging/error-code';
import { ImageStore, type StoredImage } from './image.store';

const PLAIN_FILE_NAME = /^\w{2}[\w.-]*$/;

const partialOf = (file: string) => `${file}.partial`;

export class FolderImageStore extends ImageStore {
  constructor(private readonly folder: string) {
    super();
  }

  async write(key: string, bytes: Buffer): Promise<void> {
    const file = this.fileOf(key);
    const partial = partialOf(file);
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    try {
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, file);
    } catch (error) {
      await rm(partial, { force: true });
      throw error;
    }
  }

  async read(key: string): Promise<StoredImage | null> {
    try {
      const file = await open(this.fileOf(key));
      const { size } = await file.stat();
      return { stream: file.createReadStream(), size };
    } catch (error) {
      if (errorCode(error) === 'ENOENT') return null;
      throw error;
    }
  }

  async remove(key: string): Promise<void> {
    const file = this.fileOf(key);
    await Promise.all([file, partialOf(file)].map((path) => rm(path, { force: true })));
  }

  /** Spread by the key's first two characters, so that no one folder grows huge. */
  private fileOf(key: string): string {
    if (!PLAIN_FILE_NAME.test(key)) throw new Error(`"${key}" is not an image key`);
    return join(this.folder, key.slice(0, 2), key);
  }
}
