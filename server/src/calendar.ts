import {tz} from '@date-fns/tz';
import type {CalendarDate} from '@tapedrop/contract';
import {formatISO} from 'date-fns/formatISO';

export const dateIn = (timezone: string, instant: Date): CalendarDate =>
  formatISO(instant, {representation: 'date', in: tz(timezone)});
