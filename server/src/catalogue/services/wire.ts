import {z} from 'zod';
import type {ServiceName} from './pace';
import {ServiceUnavailable} from './ServiceUnavailable';
import type {Reply} from './transport';

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
export const text = z
  .string()
  .transform(value => value.replace(/[\p{Cc}\p{Cs}]+/gu, ' ').trim());

/** Leaves out rows that cannot be read. If none can, the format has changed, and that is no empty list. */
export const rowsOf = <T>(row: z.ZodType<T>) =>
  z
    .array(row.nullable().catch(null))
    .refine(
      rows => rows.length === 0 || rows.some(each => each !== null),
      'has no readable row',
    )
    .transform(rows => rows.filter(each => each !== null));

export function jsonOf(service: ServiceName, {status, body}: Reply): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new ServiceUnavailable(`${service} sent no JSON (HTTP ${status})`);
  }
}
