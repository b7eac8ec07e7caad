import { Readable } from 'node:stream';
import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import { type Environment, ImageStore, type StoredImage } from '@turnabout/api';
import { readS3Settings, type S3Settings } from './s3.settings';

const CALL_TIMEOUT_MS = 10_000;

/** It covers the retries and the body too. Left alone, the client would wait for ever. */
const deadline = () => ({ abortSignal: AbortSignal.timeout(CALL_TIMEOUT_MS) });

class S3ImageStore extends ImageStore {
  private readonly s3: S3;

  constructor(private readonly settings: S3Settings) {
    super();
    this.s3 = new S3({
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      credentials: {
        accessKeyId: settings.S3_ACCESS_KEY_ID,
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
      },
      // Many compatible stores have neither a host name for each bucket nor the newer checksums.
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    });
  }

  async write(key: string, bytes: Buffer): Promise<void> {
    await this.s3.putObject({ ...this.objectOf(key), Body: bytes }, deadline());
  }

  async read(key: string): Promise<StoredImage | null> {
    try {
      const { Body } = await this.s3.getObject(this.objectOf(key), deadline());
      // Taken whole, or fifty slow phones would hold every connection that the client has.
      const bytes = await Body?.transformToByteArray();
      return bytes ? { stream: Readable.from([bytes]), size: bytes.length } : null;
    } catch (error) {
      if (error instanceof NoSuchKey) return null;
      throw error;
    }
  }

  async remove(key: string): Promise<void> {
    await this.s3.deleteObject(this.objectOf(key), deadline());
  }

  /** Laid out like the image folder, so that a plain copy moves the images either way. */
  private objectOf(key: string) {
    return { Bucket: this.settings.S3_BUCKET, Key: `${key.slice(0, 2)}/${key}` };
  }
}

export function createImageStore(environment: Environment): ImageStore {
  return new S3ImageStore(readS3Settings(environment));
}
