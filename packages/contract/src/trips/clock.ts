import { z } from 'zod';

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 15:30');

export const weekdays = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export type Weekday = (typeof weekdays)[number];

export const DAY_MINUTES = 24 * 60;
const MINUTE_MS = 60_000;
const DAY_MS = DAY_MINUTES * MINUTE_MS;

/** Minutes since midnight. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function clockOf(minutes: number): string {
  return new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
}

/** "45 min", "2 h", "2 h 10 min". */
export function formatDuration(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`].filter(Boolean).join(' ');
}

/** Dates are calendar days (yyyy-MM-dd), so no device's time zone can shift them. */
export function dateAfter(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

export function weekdayOf(date: string): Weekday {
  return weekdays[new Date(date).getUTCDay()] as Weekday;
}

const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockIn(timeZone: string): Intl.DateTimeFormat {
  const digits = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;
  const key = timeZone.toLowerCase();
  const format = wallClocks.get(key) ?? new Intl.DateTimeFormat('en-US', { ...digits, hour12: false, timeZone });
  wallClocks.set(key, format);
  return format;
}

/** How far a zone's clocks are ahead of UTC. Read from formatted text, because iOS lacks `formatToParts`. */
export function utcOffsetMinutes(instant: number, timeZone: string): number {
  const figures = wallClockIn(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = figures.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

/** The instant, in milliseconds, at which a zone's clocks show this date and time. */
export function instantOf(date: string, time: string, timeZone: string): number {
  const shown = Date.parse(date) + minutesOf(time) * MINUTE_MS;
  const guess = shown - utcOffsetMinutes(shown, timeZone) * MINUTE_MS;
  return shown - utcOffsetMinutes(guess, timeZone) * MINUTE_MS;
}

/** What a zone's clocks show at an instant. */
export function localTimeAt(instant: number, timeZone: string): { date: string; time: string } {
  const shown = new Date(instant + utcOffsetMinutes(instant, timeZone) * MINUTE_MS).toISOString();
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}
