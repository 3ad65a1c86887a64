import { localTimeAt, shortName, type FoundPlace, type Sky } from '@visual-ai-answer/contract';
import { commonness } from '../../../claims/vocabulary.ts';
import { OutsideError } from '../../../net/download.ts';
import { DAY } from '../../../time.ts';
import { AnswerFailure } from '../../answers/writer.ts';
import type { Places } from '../../places/places.ts';
import type { Report } from '../../weather/weather.ts';
import { lifetimes } from '../freshness.ts';
import type { Asked, Card } from './card.ts';

const WHICH_PLACE = 'Which place do you want the weather for? Name a town, such as “Porto” or “Paris, Texas”.';

const weekdays = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const when = new RegExp(
  `\\b(?:on |for |this |next |right )?(?:now|today|tonight|(?:(?:the )?day after )?tomorrow|morning|afternoon|evening|week(?:end)?|outside|currently|later|hoy|mañana|heute|morgen|demain|${weekdays.join('|')})(?:['’]s)?(?!\\p{L})`,
  'giu',
);
/** Each leaves only a place, if anything. */
const weatherQuestion =
  /^(?:(?:what|how)(?: is|['’]?s| will) )?(?:the )?(?:current )?(?:weather(?: forecast)?|forecast|temperature)(?: going to)?(?: be)?(?: like)?(?: (?:in|at|for) (.+)| (.+))?$|^(?:(?:will|is) it(?: going to)?(?: be)? (?:rain|snow|sunny|cold|hot|warm|windy|freez)\w*|(?:do|will|should) i (?:need|take|bring|wear) (?:an? )?(?:coat|jacket|umbrella|raincoat|sunscreen)|how (?:hot|cold|warm) (?:is it|will it be)|qué tiempo hace|quel temps fait-il|wie ist das wetter)(?: (?:in|at|en|à) (.+))?$|^(.{2,40}?) (?:weather(?: forecast)?|forecast)$/i;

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

const withoutTimes = (text: string) =>
  text
    .replace(when, ' ')
    .replace(/[\s,]+/g, ' ')
    .trim();

const EVERYDAY_WORDS = 20;

/** Some town is called almost anything: "bad weather", "sales forecast", "temperature for turkey". */
function isAboutSomethingElse(question: string, name: string): boolean {
  const isEverydayWord = (commonness(name.toLowerCase()) ?? Infinity) <= EVERYDAY_WORDS;
  return (question.startsWith(name) && isEverydayWord) || /\btemperature for\b/i.test(question);
}

/** The place; 'unknown' if the question is about the weather but names none; nothing if it is about something else. */
function placeAsked({ text, earlier }: Asked, places: Places): FoundPlace | 'unknown' | undefined {
  const match = weatherQuestion.exec(withoutTimes(text));
  const last = earlier.at(-1);
  const placeBefore = () =>
    places.named(
      /\bin \*{0,2}([^:]+): /.exec(last?.answer ?? '')?.[1] ??
        /\b(?:is|in|about) (.+?)\W*$/.exec(last?.question ?? '')?.[1] ??
        '',
    );
  if (!match) {
    const wasWeather = last?.answer === WHICH_PLACE || last?.answer.includes(' Forecast from ');
    if (!wasWeather) return undefined;
    const reply = withoutTimes(text).replace(/^(?:(?:and|what about|how about|i['’]?m|i am|in|at|for)(?: |$))+/i, '');
    return reply ? places.named(reply) : placeBefore();
  }
  const name = match.slice(1).find(Boolean);
  if (name && /^(?:there|here|near me|my area)$/i.test(name))
    return (/^there$/i.test(name) && placeBefore()) || 'unknown';
  if (name) return isAboutSomethingElse(match[0], name) ? undefined : places.named(name);
  // "What is weather" and "what is temperature" ask about the idea.
  return /^what is (?:weather|temperature)$/i.test(text) ? undefined : 'unknown';
}

function daysAhead(said: string, today: string): number {
  if (said.includes('day after tomorrow')) return 2;
  if (/\b(?:tomorrow|mañana|morgen|demain)\b/.test(said)) return 1;
  const day = said.replace('weekend', 'saturday').replace('next week', 'next monday');
  const weekday = weekdays.findIndex((name) => day.includes(name));
  if (weekday < 0) return 0;
  return (weekday - new Date(today).getUTCDay() + 7) % 7 || (/\bnext\b/.test(day) ? 7 : 0);
}

function dateAsked(text: string, today: string): string {
  return new Date(Date.parse(today) + daysAhead(text.toLowerCase(), today) * DAY).toISOString().slice(0, 10);
}

function inUnit({ now, days, localTime }: Report, unit: 'C' | 'F'): Report {
  const degrees = (celsius: number) => Math.round(unit === 'C' ? celsius : celsius * 1.8 + 32);
  return {
    localTime,
    now: {
      sky: now.sky,
      temperature: degrees(now.temperature),
      feelsLike: now.feelsLike === null ? null : degrees(now.feelsLike),
    },
    days: days.slice(0, 7).map((day) => ({ ...day, high: degrees(day.high), low: degrees(day.low) })),
  };
}

export const weatherCard: Card = async (asked, { places, weather, platform }) => {
  const place = placeAsked(asked, places);
  if (!place) return undefined;
  if (place === 'unknown') return { sentence: WHICH_PLACE };

  const celsius = await weather.report(place).catch((error: unknown) => {
    if (!(error instanceof OutsideError)) throw error;
    platform.metrics.sourceFailed('Open-Meteo');
    throw new AnswerFailure('failed', 'The weather service did not answer. Try again in a moment.');
  });
  if (!celsius)
    return { sentence: `The weather in ${shortName(place)} could not be checked: this server has no weather service.` };

  const unit = /-US\b/i.test(asked.request.locale ?? '') ? 'F' : 'C';
  const report = inUnit(celsius, unit);
  const today = localTimeAt(asked.now.getTime(), place.timeZone).date;
  const date = dateAsked(
    asked.earlier.at(-1)?.answer === WHICH_PLACE ? `${asked.text} ${asked.earlier.at(-1)?.question}` : asked.text,
    today,
  );
  const day = report.days.find((each) => each.date === date);
  const range =
    day &&
    `${day.low} to ${day.high} °${unit}${day.rainChance === null ? '' : `, with a ${day.rainChance}% chance of rain`}`;
  const dayName = new Date(date).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
  const summary =
    day && date !== today
      ? `${dayName} in ${place.name}: **${skyWords[day.sky]}**, ${range}.`
      : `Now in ${place.name}: **${report.now.temperature} °${unit}** and ${skyWords[report.now.sky]}.${range ? ` Today ${range}.` : ''}`;
  const beyond = !day && date !== today ? `The forecast does not reach ${dayName} yet. ` : '';
  return {
    sentence: `${beyond}${summary} Forecast from ${report.localTime.slice(11, 16)} local time.`,
    block: {
      type: 'weather',
      id: 'weather',
      icon: 'cloud-sun',
      payload: { place: place.name, unit, ...report },
      sourceRefs: [1],
    },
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
