import type {CalendarDate} from '@tapedrop/contract';
import {sub} from 'date-fns/sub';
import {dateIn} from '../calendar';

/** The catalogue is shared, so it keeps no one listener's date. */
export const catalogueDate = (now: Date): CalendarDate => dateIn('UTC', now);

/** The start of the deck's four years, with a margin for every zone. */
export const oldestDateWanted = (now: Date): CalendarDate =>
  catalogueDate(sub(now, {years: 4, days: 2}));
