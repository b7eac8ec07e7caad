import { Injectable } from '@nestjs/common';
import type { Endpoint } from '@turnabout/shared';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { ApiError } from '../http/api.error';
import type { ImageKind } from './image.files';
import { type PreparedImage, prepareImage } from './prepare-image';
import { type FileRule, type Form, nameOfFile, readForm } from './read-form';
import { Spool } from './spool';

export interface Upload {
  /** The form's text parts, unchecked. */
  fields: Form['fields'];
  /** The costly step. It wants at least one file, and each a whole JPEG, PNG or WebP. */
  prepare: (kind: ImageKind) => Promise<PreparedImage[]>;
}

// Node has four threads for images and files together. One stays free for the files.
const IMAGES_AT_ONCE = 3;

@Injectable()
export class ImageIntake {
  private readonly inTurn = pLimit(IMAGES_AT_ONCE);

  /** Reads an endpoint's multipart form, and lends it to `use`. */
  async receive<Result>(
    request: FastifyRequest,
    { files: rule }: Required<Pick<Endpoint, 'files'>>,
    use: (upload: Upload) => Promise<Result>,
  ): Promise<Result> {
    const spool = new Spool();
    try {
      const { fields, files } = await readForm(request, rule, spool);
      return await use({ fields, prepare: (kind) => this.prepare(files, kind, rule) });
    } finally {
      await spool.close();
    }
  }

  private async prepare(files: Form['files'], kind: ImageKind, rule: FileRule) {
    const { field } = rule;
    if (files.length === 0) throw ApiError.badField(field, 'Add at least one image.');
    const outcomes = await Promise.allSettled(
      files.map((read, index) => {
        const name = nameOfFile(rule, index);
        return this.inTurn(async () => prepareImage(await read(), kind, { field, name }));
      }),
    );
    return outcomes.map((outcome) => {
      if (outcome.status === 'rejected') throw outcome.reason;
      return outcome.value;
    });
  }
}
