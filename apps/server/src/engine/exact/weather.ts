import { dateAfter, forecastInWords, shortName, skyNames, type FoundPlace } from '@visual-ai-answer/contract';
import { OutsideError } from '../../base/net/download.ts';
import { lifetimes } from '../lifetimes.ts';
import { AnswerFailure } from '../writing.ts';
import { formatDay, NoPlace, NoResult, regionOf, type Asker, type Card } from './card.ts';
import { todayOf } from './dates.ts';
import type { Report } from './forecasts.ts';
import type { ExactParts } from './parts.ts';
import { placeMeant, type PlaceName } from './place-meant.ts';

export const WEATHER_SERVICE = 'Open-Meteo';
const DAYS_SHOWN = 7;

/** With no name it is the asker's town. A forecast is for one point, so a country's is named after the town there. */
export function forecastPlace(named: PlaceName | undefined, asker: Asker, { places }: ExactParts): FoundPlace {
  const wanted = named ?? (asker.town && { name: asker.town, isPlace: 'certain' as const });
  if (!wanted) throw new NoPlace('Which place do you want the weather for? Name a town, as in “weather in Porto”.');
  const place = placeMeant(wanted, named ? asker : { ...asker, town: undefined }, places);
  return (['country', 'region'].includes(place.kind) && places.nearest(place)) || place;
}

async function reportFor(place: FoundPlace, unit: 'C' | 'F', { weather, platform }: ExactParts): Promise<Report> {
  const report = await weather.report(place).catch((error: unknown) => {
    if (!(error instanceof OutsideError)) throw error;
    platform.metrics.sourceFailed(WEATHER_SERVICE);
    throw new AnswerFailure('failed', 'The weather service did not answer. Try again in a moment.');
  });
  if (!report) {
    throw new NoResult(`The weather in ${shortName(place)} could not be checked: this server has no weather service.`);
  }
  const { localTime, now, days, hours } = report;
  const degrees = (celsius: number) => Math.round(unit === 'C' ? celsius : celsius * 1.8 + 32);
  return {
    localTime,
    now: {
      ...now,
      temperature: degrees(now.temperature),
      feelsLike: now.feelsLike === null ? null : degrees(now.feelsLike),
    },
    days: days.map((day) => ({ ...day, high: degrees(day.high), low: degrees(day.low) })),
    hours: hours.map((hour) => ({ ...hour, temperature: degrees(hour.temperature) })),
  };
}

/** From the morning of that day to the next, so that its night is whole. */
function hoursOf({ hours }: Report, date: string): string[] {
  return hours
    .filter(({ time }) => time >= `${date}T06` && time < `${dateAfter(date, 1)}T07`)
    .map(({ time, sky, temperature, rainChance }) => {
      const rain = rainChance === null ? '' : `, ${rainChance}% chance of rain or snow`;
      return `${time.replace('T', ' ')}: ${skyNames[sky]}, ${temperature}°${rain}`;
    });
}

/** `wantedDate` is a day at that place, by default today. */
export async function weatherAt(
  place: FoundPlace,
  wantedDate: string | undefined,
  asker: Asker,
  parts: ExactParts,
): Promise<Card> {
  const unit = (asker.units ? asker.units === 'imperial' : regionOf(asker) === 'US') ? 'F' : 'C';
  const report = await reportFor(place, unit, parts);
  const { localTime, now } = report;
  const today = todayOf({ ...asker, timeZone: place.timeZone });
  const date = wantedDate ?? today;
  const at = report.days.findIndex((day) => day.date === date);
  const day = report.days[at];
  if (!day && date !== today) throw new NoResult(`The forecast does not cover ${formatDay(date, asker)}.`);

  const fall = day?.sky === 'snow' ? 'snow' : 'rain';
  const chance = day?.rainChance == null ? '' : `, with a ${day.rainChance}% chance of ${fall}`;
  const range = day && `${day.low} to ${day.high} °${unit}${chance}`;
  const present = `Now in ${place.name}: **${now.temperature} °${unit}**, ${skyNames[now.sky].toLowerCase()}.`;
  const summary =
    day && date !== today
      ? `${formatDay(date, asker)} in ${place.name}: **${skyNames[day.sky].toLowerCase()}**, ${range}.`
      : `${present}${range ? ` Today ${range}.` : ''}`;
  const days = report.days.slice(Math.max(0, at + 2 - DAYS_SHOWN)).slice(0, DAYS_SHOWN);
  const payload = { place: place.name, unit, localTime, now, days } as const;
  return {
    sentence: `${summary} Forecast from ${localTime.slice(11, 16)} local time.`,
    details: [
      ...hoursOf(report, date),
      ...days.map((each) => `${formatDay(each.date, asker)}: ${forecastInWords(each)}`),
    ],
    blocks: [{ type: 'weather', id: 'weather', icon: 'cloud-sun', payload, sourceRefs: [] }],
    suggestions: [
      `Weather in ${place.name} ${date === today ? 'tomorrow' : 'today'}`,
      `What time is it in ${place.name}?`,
      `Things to do in ${shortName(place)}`,
    ],
    source: {
      title: `Forecast for ${place.name}`,
      url: `https://open-meteo.com/en/docs?latitude=${place.lat.toFixed(2)}&longitude=${place.lon.toFixed(2)}`,
      publisher: WEATHER_SERVICE,
      date: localTime.slice(0, 10),
      licence: 'CC BY 4.0',
    },
    lifetimeMs: lifetimes.aboutNow,
  };
}
