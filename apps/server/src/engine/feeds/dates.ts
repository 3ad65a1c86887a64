import { strict } from 'chrono-node/en';
import { LRUCache } from 'lru-cache';
import { monthNumber, monthNumberInAnyLanguage } from '../../base/language/months.ts';
import { MINUTE } from '../../base/time.ts';

const DATE_CHARS = 80;
const clock = /(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?: ?([ap])\.? ?m\b)?/i;
const isoDay = /(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)/;

/** Year, month and day. A weekday may be spelt like a month ("mar, 05 ene"), so the last such word counts. */
function dayIn(text: string): number[] | undefined {
  const iso = isoDay.exec(text);
  if (iso) return iso.slice(1).map(Number);
  const names = text.match(/[\p{L}\p{M}]{3,}/gu)?.reverse() ?? [];
  const month = names
    .values()
    .map((name) => monthNumber(name) ?? monthNumberInAnyLanguage(name))
    .find(Boolean);
  const [day, year] = text.match(/\d+/g)?.map(Number) ?? [];
  return month && day && year ? [year < 100 ? 2000 + year : year, month, day] : undefined;
}

/** By a day and a zone's name, since one such as ET changes with the season. */
const namedOffsets = new LRUCache<string, number>({
  max: 200,
  memoMethod: (noon) => strict.parse(noon)[0]?.start.get('timezoneOffset') ?? 0,
});

function offsetMinutesOf(zone: string, day: string): number {
  const [, sign, hours, minutes = 0] = /([+−-])(\d\d?)(?::?(\d\d))?(?!\d)/.exec(zone) ?? [];
  if (sign) return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes));
  const name = /[A-Z]{2,5}/.exec(zone)?.[0];
  return name ? namedOffsets.memo(`${day} at 12:00 ${name}`) : 0;
}

/** An ISO 8601 time, or an RFC 822 one in any widely used language, in milliseconds. A missing or unknown zone is UTC. */
export function instantIn(written = ''): number | undefined {
  const text = written.trim().slice(0, DATE_CHARS);
  const time = clock.exec(text);
  const [before, after] = time ? [text.slice(0, time.index), text.slice(time.index + time[0].length)] : [text, ''];
  const [year = NaN, month = NaN, day] = dayIn(`${before} ${after.replace(/[+−-][\d:]+/, '')}`) ?? [];
  const midnight = new Date(Date.UTC(year, month - 1, day));
  if (midnight.getUTCMonth() !== month - 1) return undefined;

  const [, hour = 0, minute = 0, second = 0, half] = time ?? [];
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const offset = offsetMinutesOf(after, midnight.toISOString().slice(0, 10));
  return midnight.setUTCHours(hours, Number(minute), Number(second)) - offset * MINUTE;
}
