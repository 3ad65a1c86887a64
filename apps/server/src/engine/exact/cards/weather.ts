import { localTimeAt, shortName, type ForecastDay, type Sky } from '@visual-ai-answer/contract';
import { OutsideError } from '../../../base/net/download.ts';
import { AnswerFailure } from '../../writing.ts';
import type { Report } from '../forecasts.ts';
import { lifetimes } from '../../lifetimes.ts';
import { regionOf, type Card } from './card.ts';
import { dayAsked, FORECAST_TIME, placeAsked, WHICH_PLACE } from './weather-question.ts';

const DAYS_SHOWN = 7;

const skyWords: Record<Sky, string> = {
  clear: 'clear',
  partlyCloudy: 'partly cloudy',
  cloudy: 'cloudy',
  fog: 'foggy',
  drizzle: 'drizzly',
  rain: 'rainy',
  snow: 'snowy',
  storm: 'stormy',
};

function inUnit({ now, days, localTime }: Report, unit: 'C' | 'F'): Report {
  const degrees = (celsius: number) => Math.round(unit === 'C' ? celsius : celsius * 1.8 + 32);
  return {
    localTime,
    now: {
      sky: now.sky,
      temperature: degrees(now.temperature),
      feelsLike: now.feelsLike === null ? null : degrees(now.feelsLike),
    },
    days: days.map((day) => ({ ...day, high: degrees(day.high), low: degrees(day.low) })),
  };
}

function rangeOf({ low, high, sky, rainChance }: ForecastDay, unit: string): string {
  const chance = rainChance === null ? '' : `, with a ${rainChance}% chance of ${sky === 'snow' ? 'snow' : 'rain'}`;
  return `${low} to ${high} °${unit}${chance}`;
}

/** `later` is the day that was asked for, unless that is today. */
function summaryOf({ now, days }: Report, place: string, unit: string, today: string, later?: string): string {
  const [day, laterDay] = [today, later].map((wanted) => days.find(({ date }) => date === wanted));
  const present = `Now in ${place}: **${now.temperature} °${unit}** and ${skyWords[now.sky]}.${day ? ` Today ${rangeOf(day, unit)}.` : ''}`;
  if (!later) return present;
  const name = new Date(later).toLocaleDateString('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return laterDay
    ? `${name} in ${place}: **${skyWords[laterDay.sky]}**, ${rangeOf(laterDay, unit)}.`
    : `The forecast does not reach ${name} yet. ${present}`;
}

export const weatherCard: Card = async (asked, parts) => {
  const { weather, platform } = parts;
  const named = await placeAsked(asked, parts);
  if (!named) return undefined;
  if (named === 'unknown') return { sentence: WHICH_PLACE };
  // A forecast is for one point, so a country's is named after the town there.
  const place = (named.kind === 'country' && parts.places.nearest(named)) || named;

  const celsius = await weather.report(place).catch((error: unknown) => {
    if (!(error instanceof OutsideError)) throw error;
    platform.metrics.sourceFailed('Open-Meteo');
    throw new AnswerFailure('failed', 'The weather service did not answer. Try again in a moment.');
  });
  if (!celsius)
    return { sentence: `The weather in ${shortName(place)} could not be checked: this server has no weather service.` };

  const unit = regionOf(asked.request.locale) === 'US' ? 'F' : 'C';
  const report = inUnit(celsius, unit);
  const today = localTimeAt(asked.now.getTime(), place.timeZone).date;
  const date = (await dayAsked(asked, place.timeZone)) ?? today;
  const summary = summaryOf(report, place.name, unit, today, date === today ? undefined : date);
  return {
    sentence: `${summary}${FORECAST_TIME}${report.localTime.slice(11, 16)} local time.`,
    blocks: [
      {
        type: 'weather',
        id: 'weather',
        icon: 'cloud-sun',
        payload: { place: place.name, unit, ...report, days: report.days.slice(0, DAYS_SHOWN) },
        sourceRefs: [1],
      },
    ],
    suggestions: [
      date === today ? 'And tomorrow?' : 'And today?',
      `What time is it in ${place.name}?`,
      `Things to do in ${shortName(place)}`,
    ],
    source: {
      title: `Forecast for ${place.name}`,
      url: 'https://open-meteo.com/',
      publisher: 'Open-Meteo',
      date: report.localTime.slice(0, 10),
      licence: 'CC BY 4.0',
    },
    lifetimeMs: lifetimes.aboutNow,
  };
};
