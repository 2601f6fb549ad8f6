import {profileChangeSchema, type ProfileChange} from '@tapedrop/contract';
import {findGenre} from '../catalogue/genres';
import {Refusal} from '../http/Refusal';
import type {FindTimezone} from './timezones';

function knownGenre(typed: string): string {
  const genre = findGenre(typed);
  if (!genre) {
    throw new Refusal('unknown_genre', `"${typed}" is not one of our genres`);
  }
  return genre;
}

/** The body of `PUT /me`, with its genres and zone in the spelling that we store. */
export function parseChange(
  body: unknown,
  findTimezone: FindTimezone,
): ProfileChange {
  const change = profileChangeSchema.parse(body);
  if (change.genres) {
    change.genres = change.genres.map(knownGenre);
  }
  if (change.timezone !== undefined) {
    change.timezone = findTimezone(change.timezone);
    if (!change.timezone) {
      throw new Refusal(
        'invalid_request',
        'timezone: is not an IANA name like Europe/Berlin',
      );
    }
  }
  return change;
}
