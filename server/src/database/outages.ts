import {DatabaseError} from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_STATES = /^(08|53|57)/;

// pg gives these errors no code.
const LOST_CONNECTION =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

/** Whether the database could not be reached, so that the same request may work later. */
export const isOutage = (error: unknown): boolean =>
  error instanceof DatabaseError
    ? OUTAGE_STATES.test(error.code ?? '')
    : error instanceof AggregateError
      ? error.errors.some(isOutage)
      : error instanceof Error &&
        ('syscall' in error || LOST_CONNECTION.test(error.message));
