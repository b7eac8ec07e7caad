import { Injectable } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../http/api.error';
import { fileKey, type ImageKind, type ImageSize } from './image.files';
import { ImageStore } from './image.store';
import { blameStorage } from './storage.error';

const HEADERS = {
  icon: {
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=604800, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  },
  // A browser's copy answers only to the token that fetched it, so it ends with the sign-in.
  screenshot: {
    'content-type': 'image/jpeg',
    'cache-control': 'private, max-age=900',
    vary: 'Authorization',
  },
} satisfies Record<ImageKind, object>;

@Injectable()
export class ImageSender {
  constructor(private readonly files: ImageStore) {}

  /** The caller has checked who may see it. */
  async send(reply: FastifyReply, kind: ImageKind, id: string, size: ImageSize = 'full') {
    const file = await this.files.read(fileKey(id, size)).catch(blameStorage);
    if (!file) throw ApiError.notFound();
    await reply.headers(HEADERS[kind]).header('content-length', file.size).send(file.stream);
  }
}
