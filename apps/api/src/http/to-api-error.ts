import { HttpException } from '@nestjs/common';
import { isUnavailable, isUnstorableText } from '../db/database.errors';
import { StorageError } from '../images/storage.error';
import type { Log } from '../logging/log';
import { ApiError } from './api.error';

/** What the caller is told about any failure. The detail of an unplanned one goes to the log. */
export function toApiError(error: unknown, log: Log, facts: object): ApiError {
  if (error instanceof ApiError) return error;
  if (isUnstorableText(error)) {
    return ApiError.badInput('The request holds a character that cannot be stored.');
  }

  const status = frameworkStatus(error);
  if (status === 403 || status === 404 || status === 414) return ApiError.notFound();
  if (status === 413) return ApiError.tooLarge('The request is too large.');
  if (status < 500) return ApiError.badInput('The request could not be read.');

  log.error('A call failed', error, facts);
  if (error instanceof StorageError) {
    return ApiError.unavailable('Images can’t be stored or shown just now. Try again shortly.');
  }
  return isUnavailable(error) ? ApiError.unavailable() : ApiError.unexpected();
}

function frameworkStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}
