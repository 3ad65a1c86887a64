import { instantsOf, type Stop, type Trip, type TripDay } from '@visual-ai-answer/contract';
import { localTimes } from './stop-words';

const MAX_LINE_BYTES = 75;
const SEQUENCE_EPOCH = Date.UTC(2026, 0, 1);

/** RFC 5545, 3.3.11. Control characters have no escape there, so they become spaces. */
function text(value: string): string {
  return value
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

function utf8Length(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  return code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
}

/** RFC 5545, 3.1: a long line goes on after a break and a space, never inside a character. */
function folded(line: string): string {
  let [result, bytes] = ['', 0];
  for (const character of line) {
    if (bytes + utf8Length(character) > MAX_LINE_BYTES) [result, bytes] = [`${result}\r\n `, 1];
    result += character;
    bytes += utf8Length(character);
  }
  return result;
}

const utc = (instant: number) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

function event(trip: Trip, day: TripDay, stop: Stop, now: number): string[] {
  const { start, end } = instantsOf(day.date, stop);
  const { name, lat, lon } = stop.transfer?.from ?? stop.place;
  return [
    'BEGIN:VEVENT',
    `UID:${text(`${trip.id}-${stop.id}`)}@visual-ai-answer`,
    `DTSTAMP:${utc(now)}`,
    // A calendar replaces an event that it already has only when this number has grown.
    `SEQUENCE:${Math.max(0, Math.floor((now - SEQUENCE_EPOCH) / 1000))}`,
    `DTSTART:${utc(start)}`,
    ...(end > start ? [`DTEND:${utc(end)}`] : []),
    `SUMMARY:${text(stop.title)}`,
    `DESCRIPTION:${text(`${localTimes(stop)} local time. ${stop.note}`.trim())}`,
    `LOCATION:${text(name)}`,
    `GEO:${lat.toFixed(6)};${lon.toFixed(6)}`,
    'END:VEVENT',
  ];
}

/** A visit that lunch breaks into is two events. */
function partsOf(stop: Stop): Stop[] {
  const resumes = stop.sight?.resumes;
  return resumes ? [stop, { ...stop, ...resumes, id: `${stop.id}-resumed` }] : [stop];
}

/**
 * An iCalendar file with an event for each sight, meal and journey. Times are instants in UTC, which every
 * calendar shows rightly in the zone that it is in, on either side of a clock change.
 */
export function calendarOf(title: string, trip: Trip, days: TripDay[], now: number): string {
  const events = days.flatMap((day) =>
    day.stops
      .filter(({ kind }) => kind !== 'lodging')
      .flatMap(partsOf)
      .flatMap((stop) => event(trip, day, stop, now)),
  );
  const head = ['VERSION:2.0', 'PRODID:-//Visual Ai Answer//Trips//EN', `X-WR-CALNAME:${text(title)}`];
  return ['BEGIN:VCALENDAR', ...head, ...events, 'END:VCALENDAR'].map((line) => `${folded(line)}\r\n`).join('');
}

/** "sao-paulo-2030-05-17.ics": only characters that every file system takes. */
export function calendarFileName(place: string, startDate: string): string {
  const words = place
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g) ?? ['trip'];
  return `${words.join('-')}-${startDate}.ics`;
}
