import { localTimeAt, type TripDay } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { sampleTrip } from '../testing/sample-trip';
import { calendarFileName, calendarOf } from './calendar';

const { title, trip, days } = sampleTrip();
const now = Date.parse('2030-01-05T10:00:00Z');

function eventsOf(file: string) {
  return ICAL.Component.fromString(file)
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
}

const exported = (of: TripDay[], at = now) => eventsOf(calendarOf(title, trip, of, at));
const instant = (time: ICAL.Time) => time.toJSDate().getTime();

test('nine in the morning stays nine in Lisbon on both sides of a clock change', () => {
  const mornings = exported(days).filter(({ description }) => description?.startsWith('09:00'));
  expect(mornings.map(({ startDate }) => startDate.toString())).toEqual([
    '2030-03-30T09:00:00Z',
    '2030-03-31T08:00:00Z',
    '2030-04-01T08:00:00Z',
  ]);
});

test('an overnight flight starts and ends by the clocks of its own airports', () => {
  const flights = exported(days).filter(({ summary }) => summary === 'Fly home');
  expect(
    flights.map(({ startDate, endDate, location }) => [
      location,
      localTimeAt(instant(startDate), 'Europe/Lisbon'),
      localTimeAt(instant(endDate), 'America/New_York'),
    ]),
  ).toEqual([['Lisbon Airport (LIS)', { date: '2030-04-01', time: '22:30' }, { date: '2030-04-02', time: '01:10' }]]);
});

test('a visit that lunch breaks into is two events', () => {
  const resumes = { start: '14:00', end: '15:30' };
  const broken = days.map((day) => ({
    ...day,
    stops: day.stops.map((stop) =>
      stop.title === 'São Jorge Castle' && stop.sight ? { ...stop, sight: { ...stop.sight, resumes } } : stop,
    ),
  }));
  const [morning, afternoon] = exported(broken).filter(({ summary }) => summary === 'São Jorge Castle');
  expect([afternoon?.startDate, afternoon?.endDate].map(String)).toEqual([
    '2030-03-30T14:00:00Z',
    '2030-03-30T15:30:00Z',
  ]);
  expect(afternoon?.uid).not.toBe(morning?.uid);
});

test('a later export of a re-timed trip updates the same events', () => {
  const later = days.map((day) => ({ ...day, stops: day.stops.map((stop) => ({ ...stop, start: '08:00' })) }));
  const [first, second] = [exported(days), exported(later, now + 5_000)];
  expect(new Set(first.map(({ uid }) => uid)).size).toBe(7);
  expect(second.map(({ uid }) => uid)).toEqual(first.map(({ uid }) => uid));
  expect(second[0]?.sequence).toBeGreaterThan(first[0]?.sequence ?? Infinity);
});

test('any title comes back as the same text, in lines of at most 75 bytes', () => {
  const pieces = fc.constantFrom(
    'a',
    ' ',
    ',',
    ';',
    ':',
    '\\',
    '\\n',
    '"',
    '\n',
    'é',
    '寺',
    '🏯',
    '\nEND:VEVENT\nBEGIN:VEVENT\n',
  );
  const property = fc.property(fc.string({ unit: pieces, minLength: 1, maxLength: 120, size: 'max' }), (text) => {
    const named = days
      .slice(1, 2)
      .map((day) => ({ ...day, stops: day.stops.map((stop) => ({ ...stop, id: text, title: text })) }));
    const file = calendarOf(text, trip, named, now);
    expect(eventsOf(file).map(({ summary }) => summary)).toEqual([text]);
    expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed())).toEqual([]);
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});

test('a carriage return or control character cannot start a property', () => {
  const file = calendarOf('Trip\rATTENDEE:x\u0000y', trip, [], now);
  expect(file).toContain('X-WR-CALNAME:Trip\\nATTENDEE:x y\r\n');
});

test.each([
  ['São Paulo', 'sao-paulo-2030-05-17.ics'],
  ["St. John's / East", 'st-john-s-east-2030-05-17.ics'],
  ['京都', 'trip-2030-05-17.ics'],
])('the file for %s is %s', (place, name) => {
  expect(calendarFileName(place, '2030-05-17')).toBe(name);
});
