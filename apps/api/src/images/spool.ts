import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A form's files wait here, on disk, so that many slow uploads cannot fill the memory. */
export class Spool {
  private readonly files: FileHandle[] = [];

  /** Resolves to a function that reads the bytes back. */
  async add(chunks: AsyncIterable<Buffer>): Promise<() => Promise<Buffer>> {
    const path = join(tmpdir(), `turnabout-upload-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600);
    this.files.push(file);
    // Without a name, the file lasts only while it is open, so a crash leaves nothing.
    await unlink(path);
    await writeFile(file, chunks);

    return async () => {
      const { size } = await file.stat();
      const { buffer } = await file.read({ buffer: Buffer.alloc(size), position: 0 });
      return buffer;
    };
  }

  async close(): Promise<void> {
    await Promise.all(this.files.map((file) => file.close()));
  }
}
