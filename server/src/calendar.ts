import {tz} from '@date-fns/tz';
import type {CalendarDate} from '@tapedrop/contract';
import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

export const dateIn = (timezone: string, instant: Date): CalendarDate =>
  formatISO(instant, {representation: 'date', in: tz(timezone)});

export const startOfDateIn = (timezone: string, date: CalendarDate): Date =>
  new Date(parseISO(date, {in: tz(timezone)}).getTime());

export const shiftDate = (date: CalendarDate, days: number): CalendarDate =>
  formatISO(addDays(parseISO(date), days), {representation: 'date'});
