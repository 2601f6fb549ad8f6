import {TZDate} from '@date-fns/tz';
import {DROP_HISTORY_WEEKS, type CalendarDate} from '@tapedrop/contract';
import {daysInWeek} from 'date-fns/constants';
import {isFriday} from 'date-fns/isFriday';
import {max} from 'date-fns/max';
import {previousFriday} from 'date-fns/previousFriday';
import {dateIn, shiftDate, startOfDateIn} from '../calendar';

const DROP_HOUR = 6;

export interface DropPeriod {
  weekOf: CalendarDate;
  firstDay: CalendarDate;
  lastDay: CalendarDate;
  announcedFrom: Date;
  announcedUntil: Date;
  isFirst: boolean;
}

export interface AlbumDates {
  releaseDate: CalendarDate;
  /** When the import first saw the album as a pre-release; null if it never did. */
  announcedAt: Date | null;
}

/** True if the album is released in `period`, or announced in it with a later release date. */
export function isInPeriod(
  {releaseDate, announcedAt}: AlbumDates,
  period: DropPeriod,
): boolean {
  if (releaseDate <= period.lastDay) {
    return releaseDate >= period.firstDay;
  }
  return (
    announcedAt !== null &&
    announcedAt >= period.announcedFrom &&
    announcedAt < period.announcedUntil
  );
}

/** The latest Friday whose 06:00 has come in that zone. */
export function latestDueFriday(timezone: string, now: Date): CalendarDate {
  const local = new TZDate(now, timezone);
  const isDueToday = isFriday(local) && local.getHours() >= DROP_HOUR;
  return dateIn(timezone, isDueToday ? local : previousFriday(local));
}

const weekEnding = (timezone: string, lastDay: CalendarDate) => ({
  firstDay: shiftDate(lastDay, 1 - daysInWeek),
  lastDay,
  announcedUntil: startOfDateIn(timezone, shiftDate(lastDay, 1)),
});

export function firstPeriod(timezone: string, onboardedAt: Date): DropPeriod {
  const week = weekEnding(timezone, dateIn(timezone, onboardedAt));
  return {
    ...week,
    weekOf: latestDueFriday(timezone, onboardedAt),
    announcedFrom: startOfDateIn(timezone, week.firstDay),
    isFirst: true,
  };
}

/** Every Friday due since the previous drop, as far back as the history goes. */
export function periodsAfter(
  previous: Pick<DropPeriod, 'weekOf' | 'announcedUntil'>,
  timezone: string,
  now: Date,
): DropPeriod[] {
  const dueFriday = latestDueFriday(timezone, now);
  const periods: DropPeriod[] = [];
  let {weekOf, announcedUntil} = previous;
  while (weekOf < dueFriday) {
    weekOf = shiftDate(weekOf, daysInWeek);
    const week = weekEnding(timezone, weekOf);
    const announcedFrom = announcedUntil;
    announcedUntil = max([announcedFrom, week.announcedUntil]);
    periods.push({
      ...week,
      weekOf,
      announcedFrom,
      announcedUntil,
      isFirst: false,
    });
  }
  return periods.slice(-DROP_HISTORY_WEEKS);
}
