import {DatabaseError} from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_STATES = /^(08|53|57)/;

// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGES =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect|^Query read timeout/;

/** Whether `error` means that the database is unreachable, so that a retry may succeed. */
export function isOutage(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return OUTAGE_STATES.test(error.code ?? '');
  }
  if (error instanceof AggregateError) {
    return error.errors.some(isOutage);
  }
  return (
    error instanceof Error &&
    ('syscall' in error || CONNECTION_ERROR_MESSAGES.test(error.message))
  );
}
