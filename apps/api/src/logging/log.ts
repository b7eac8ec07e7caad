import type { LoggerService } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';
import { errorCode } from './error-code';

/** The server's log. Nothing that a user sent belongs in it: no body, query string or header. */
export class Log {
  /** Told each error's message, which is always a fixed text. */
  onError?: (message: string) => void;
  private readonly logger: Logger;

  constructor(level: string, stream: DestinationStream = pino.destination({ sync: false })) {
    this.logger = pino({ level, serializers: { err: describe } }, stream);
  }

  info(message: string, facts: object = {}): void {
    this.logger.info(facts, message);
  }

  error(message: string, error: unknown, facts: object = {}): void {
    this.logger.error({ ...facts, err: error }, message);
    this.onError?.(message);
  }

  /** Nest announces every module and route at start, which only a debug log wants. */
  forNest(): LoggerService {
    return {
      log: (message: string) => this.logger.debug(message),
      warn: (message: string) => this.logger.warn(message),
      error: (error: unknown) => this.error('Nest reported an error', error),
    };
  }
}

/** Drizzle's errors quote a query's parameters, and the drivers' quote rows, so pick by hand. */
function describe(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...describe(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, code: errorCode(error), message: error.message, stack: error.stack };
}
