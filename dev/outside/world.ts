import type {Request} from 'express';
import type {Fault} from './faults';
import type {Library} from './library';

/** What both stand-ins answer from. */
export interface World {
  library: Library;
  faults: Set<Fault>;
  /** Where covers and clips are served. */
  mediaUrl: string;
  now(): Date;
}

export const queryOf = (request: Request): URLSearchParams =>
  new URL(request.url, 'http://stand-in').searchParams;
