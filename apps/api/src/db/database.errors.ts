import { DrizzleQueryError } from 'drizzle-orm';
import { errorCode } from '../logging/error-code';

/** Connection faults, exhausted resources, a shutdown, and the network's own errors. */
const UNAVAILABLE_CODE =
  /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|ENOSPC)/;

/** node-postgres gives these no code. */
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* is not queryable)/;

function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Whether a statement broke this constraint or unique index. Ask outside its transaction. */
export function violates(error: unknown, constraint: string): boolean {
  const cause = driverError(error);
  return cause instanceof Error && 'constraint' in cause && cause.constraint === constraint;
}

export function isDeadlock(error: unknown): boolean {
  return errorCode(driverError(error)) === '40P01';
}

/** Whether PostgreSQL refused a text that it cannot hold, such as one with a NUL in it. */
export function isUnstorableText(error: unknown): boolean {
  const code = errorCode(driverError(error));
  return code === '22021' || code === '22P05';
}

/** Whether the store could not be reached, so that the same call may work later. */
export function isUnavailable(error: unknown): boolean {
  const cause = driverError(error);
  if (!(cause instanceof Error)) return false;
  const endedTheSession = 'severity' in cause && cause.severity === 'FATAL';
  return (
    endedTheSession ||
    UNAVAILABLE_CODE.test(errorCode(cause) ?? '') ||
    UNAVAILABLE_MESSAGE.test(cause.message)
  );
}
