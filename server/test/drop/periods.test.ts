import fc from 'fast-check';
import {shiftDate} from '../../src/calendar';
import {
  firstPeriod,
  latestDueFriday,
  periodsAfter,
} from '../../src/drop/dropPeriods';

const QUARTER_HOUR = 15 * 60_000;
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

test('the due Friday is the last one on which the local clock showed 06', () => {
  fc.assert(
    fc.property(zones, instants, (timeZone, now) => {
      const clock = new Intl.DateTimeFormat('en', {
        timeZone,
        weekday: 'short',
        hour: '2-digit',
        hourCycle: 'h23',
      });
      let then = now.getTime();
      while (!/Fri.*06/.test(clock.format(then))) {
        then -= QUARTER_HOUR;
      }
      expect(latestDueFriday(timeZone, now)).toBe(
        new Date(then).toLocaleDateString('sv', {timeZone}),
      );
    }),
    {seed: 6, numRuns: 400},
  );
});

test('however a listener travels, no Friday, day or pre-release is skipped', () => {
  const trips = fc.array(fc.tuple(zones, fc.integer({min: 0, max: 500})));
  fc.assert(
    fc.property(zones, instants, trips, (home, joined, stays) => {
      let previous = firstPeriod(home, joined);
      let now = joined.getTime();
      for (const [timezone, hours] of stays) {
        now += hours * 3_600_000;
        for (const period of periodsAfter(previous, timezone, new Date(now))) {
          expect(period.weekOf).toBe(shiftDate(previous.weekOf, 7));
          expect(period.firstDay <= shiftDate(previous.lastDay, 1)).toBe(true);
          expect(period.announcedFrom).toEqual(previous.announcedUntil);
          expect(period.announcedUntil >= period.announcedFrom).toBe(true);
          previous = period;
        }
      }
    }),
    {seed: 6, numRuns: 300},
  );
});
