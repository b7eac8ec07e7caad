import type { MultipartFile } from '@fastify/multipart';
import { type Endpoint, MAX_IMAGE_BYTES } from '@turnabout/shared';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api.error';
import type { Spool } from './spool';
import { StorageError } from './storage.error';

export type FileRule = NonNullable<Endpoint['files']>;

export interface Form {
  fields: Record<string, unknown>;
  files: (() => Promise<Buffer>)[];
}

const LIMITS = { fileSize: MAX_IMAGE_BYTES, fieldSize: 16 * 1024, fields: 10, parts: 20 };

const ORDINALS = ['first', 'second', 'third'];

/** How a refusal refers to one of the form's files. */
export const nameOfFile = ({ max }: FileRule, index: number): string =>
  max === 1 ? 'The file' : `The ${ORDINALS[index] ?? 'last'} file`;

/** Refuses at the first part that is past a limit, without waiting for the rest. */
export async function readForm(
  request: FastifyRequest,
  rule: FileRule,
  spool: Spool,
): Promise<Form> {
  const form: Form = { fields: {}, files: [] };
  try {
    for await (const part of request.isMultipart() ? request.parts({ limits: LIMITS }) : []) {
      if (part.type === 'file') {
        requireRoom(rule, part, form.files.length);
        form.files.push(
          await spool.add(withinSizeLimit(part, nameOfFile(rule, form.files.length))),
        );
      } else {
        if (part.valueTruncated) throw ApiError.badField(part.fieldname, 'This is far too long.');
        form.fields[part.fieldname] = part.value;
      }
    }
  } catch (error) {
    // Most clients hear no answer until they have finished sending.
    request.raw.unpipe().resume();
    if (error instanceof ApiError) throw error;
    throw isDiskFault(error) ? new StorageError(error) : brokenForm();
  }
  return form;
}

function requireRoom({ field, max }: FileRule, part: MultipartFile, taken: number): void {
  if (part.fieldname !== field) {
    throw ApiError.badField(field, `Send each image in a form field named “${field}”.`);
  }
  if (taken === max) {
    throw ApiError.badField(field, `That is too many images. Send at most ${max}.`);
  }
}

function withinSizeLimit({ file, fieldname }: MultipartFile, name: string): AsyncIterable<Buffer> {
  const message = `${name} is too large. The limit is ${MAX_IMAGE_BYTES / 1024 ** 2} MB each.`;
  const refuse = () => file.destroy(ApiError.tooLarge(message, { [fieldname]: message }));
  return file.once('limit', refuse);
}

const isDiskFault = (error: unknown) => error instanceof Error && 'syscall' in error;

const brokenForm = () => ApiError.badInput('The upload was cut off or malformed. Send it again.');
