import type { ErrorReply } from '@turnabout/shared';

/**
 * - `offline`: the server was not reached, or its answer was lost.
 * - `retryable`: it could not do this just now.
 * - `refused`: it said no, and would say so again.
 */
type FailureKind = 'offline' | 'retryable' | 'refused';

const UNEXPECTED = 'Something went wrong. Try again in a moment.';

/** Every failed call or send. Its message is fit to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly existingId?: string;

  constructor(
    readonly kind: FailureKind,
    { code, message, fields = {}, existingId }: ErrorReply,
    readonly status?: number,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.existingId = existingId;
  }

  static offline(): ApiError {
    const message = 'Turnabout can’t be reached. Check your connection and try again.';
    return new ApiError('offline', { code: 'offline', message });
  }

  static unexpected(): ApiError {
    return new ApiError('retryable', { code: 'unexpected', message: UNEXPECTED });
  }

  /** Not a refusal: what is queued goes out after the next sign-in. */
  static signedOut(): ApiError {
    return new ApiError('retryable', { code: 'signed_out', message: 'Sign in again to go on.' });
  }
}

export const isRefusal = (error: unknown): error is ApiError & { kind: 'refused' } =>
  error instanceof ApiError && error.kind === 'refused';

export const isOffline = (error: unknown): boolean =>
  error instanceof ApiError && error.kind === 'offline';

export const hasStatus = (error: unknown, status: number): boolean =>
  error instanceof ApiError && error.status === status;

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : UNEXPECTED;
