import {randomUUID} from 'expo-crypto';
import {getCalendars, getLocales} from 'expo-localization';
import type {Device} from '../types/ports';

export const device: Device = {
  newUuid: randomUUID,
  // Reads the system setting on each call, because Intl may cache the time zone at startup.
  timezone: () => getCalendars()[0].timeZone ?? 'UTC',
  region() {
    const {regionCode} = getLocales()[0];
    // regionCode may be a numeric UN M49 code, such as 419 for Latin America.
    return regionCode?.length === 2 ? regionCode : null;
  },
};
