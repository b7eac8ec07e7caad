import type { ErrorReply } from '@turnabout/shared';

/** A refusal, over HTTP or the socket. Its message is shown to the user as it is. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  private constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    private readonly details: Pick<ErrorReply, 'fields' | 'existingId'> = {},
  ) {
    super(message);
  }

  static badInput(message: string, fields?: Record<string, string>): ApiError {
    return new ApiError(400, 'bad_input', message, { fields });
  }

  static badField(field: string, message: string): ApiError {
    return ApiError.badInput(message, { [field]: message });
  }

  static unauthorized(code = 'unauthorized', message = 'Sign in to go on.'): ApiError {
    return new ApiError(401, code, message);
  }

  /** The record is the caller's, but the move is not. */
  static forbidden(code: string, message: string): ApiError {
    return new ApiError(403, code, message);
  }

  /** Also for what exists but is not the caller's to see. */
  static notFound(message = 'That could not be found.'): ApiError {
    return new ApiError(404, 'not_found', message);
  }

  /** Against a rule or a cap. */
  static conflict(code: string, message: string, details?: ApiError['details']): ApiError {
    return new ApiError(409, code, message, details);
  }

  static tooLarge(message: string, fields?: Record<string, string>): ApiError {
    return new ApiError(413, 'too_large', message, { fields });
  }

  static tooOften(message = 'That was a lot at once. Try again in a minute.'): ApiError {
    return new ApiError(429, 'too_often', message);
  }

  static unexpected(): ApiError {
    return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
  }

  static unavailable(message = 'Turnabout is unavailable just now. Try again shortly.'): ApiError {
    return new ApiError(503, 'unavailable', message);
  }

  get isRetryable(): boolean {
    return this.status === 429 || this.status >= 500;
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, ...this.details };
  }
}
