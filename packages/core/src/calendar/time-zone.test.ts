import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftDay } from './calendar-day';
import { formatInstant } from './format-dates';
import { Instant, instant } from './instant';
import {
  dayAt,
  instantAt,
  startOfDay,
  TimeZone,
  timeZoneOfPostcode,
  wallTimeAt,
} from './time-zone';

const PARIS = 'Europe/Paris';

test('06:30 stays 06:30 a week later, across the spring clock change', () => {
  const day = '2027-03-22';
  expect(instantAt({ day, time: '06:30' }, PARIS)).toBe('2027-03-22T05:30:00.000Z');
  expect(instantAt({ day: shiftDay(day, { days: 7 }), time: '06:30' }, PARIS)).toBe(
    '2027-03-29T04:30:00.000Z',
  );
});

test('02:30 does not exist on the night the clocks go forward', () => {
  expect(instantAt({ day: '2027-03-28', time: '02:30' }, PARIS)).toBeNull();
});

test('02:30 happens twice on the night the clocks go back, and reads 02:30 both times', () => {
  const both = ['2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z'];
  expect(both).toContain(instantAt({ day: '2027-10-31', time: '02:30' }, PARIS));
  for (const moment of both) expect(formatInstant(moment, PARIS)).toBe('dim. 31 oct. à 02:30');
});

test('just after midnight in Paris it is the new day, though not yet in Martinique', () => {
  expect(dayAt('2027-07-14T22:30:00.000Z', timeZoneOfPostcode('75001'))).toBe('2027-07-15');
  expect(dayAt('2027-07-14T22:30:00.000Z', timeZoneOfPostcode('97200'))).toBe('2027-07-14');
  expect(startOfDay('2027-07-15', PARIS)).toBe('2027-07-14T22:00:00.000Z');
});

test('an instant has one spelling, and a time with no offset is refused', () => {
  expect(Instant.parse('2027-03-15T10:00:00+01:00')).toBe('2027-03-15T09:00:00.000Z');
  expect(Instant.safeParse('2027-03-15T10:00:00').success).toBe(false);
  expect(Instant.safeParse('2027-02-30T10:00:00Z').success).toBe(false);
});

test('a time that was shown can be picked again and reads the same, in every zone', () => {
  const date = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(date, fc.constantFrom(...TimeZone.options), (moment, zone) => {
      const shown = wallTimeAt(instant(moment), zone);
      expect(wallTimeAt(instantAt(shown, zone), zone)).toEqual(shown);
    }),
  );
});
