import { DAY_MINUTES, instantOf, localTimeAt, minutesOf } from '@visual-ai-answer/contract';
import { getTimes } from 'suncalc';
import type { Destination } from '../destination/types.ts';
import type { Frame } from './frame.ts';

/** A sun that is up for less than this barely clears the horizon. */
const SHORTEST_DAY_MINUTES = 3 * 60;
/** How long before and after noon there is light to see by on such a day, and on one without a sunrise. */
const NOON_TWILIGHT_MINUTES = 135;

export function sunOn(date: string, { center, timeZone }: Destination): Pick<Frame, 'daylight' | 'light' | 'isDark'> {
  const sun = getTimes(new Date(instantOf(date, '12:00', timeZone)), center.lat, center.lon);
  const clockAt = (instant: Date) => localTimeAt(instant.getTime(), timeZone).time;
  const noon = minutesOf(clockAt(sun.solarNoon));
  const twilight = { isDark: true, light: { from: noon - NOON_TWILIGHT_MINUTES, until: noon + NOON_TWILIGHT_MINUTES } };
  const midnightSun = { isDark: false, light: { from: 0, until: DAY_MINUTES - 1 } };
  if (!sun.sunrise || !sun.sunset) return sun.alwaysDown ? twilight : midnightSun;

  const daylight = { sunrise: clockAt(sun.sunrise), sunset: clockAt(sun.sunset) };
  const light = { from: minutesOf(daylight.sunrise), until: minutesOf(daylight.sunset) };
  if (light.until < light.from) return midnightSun;
  return light.until - light.from < SHORTEST_DAY_MINUTES ? twilight : { isDark: false, daylight, light };
}
