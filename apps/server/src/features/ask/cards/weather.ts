import { localTimeAt, shortName, type FoundPlace, type Sky } from '@visual-ai-answer/contract';
import { resolveFollowUp } from '../../../evidence/question/follow-up.ts';
import { OutsideError } from '../../../net/download.ts';
import { AnswerFailure } from '../../answers/writer.ts';
import type { Report } from '../../weather/weather.ts';
import { lifetimes } from '../freshness.ts';
import type { AskParts } from '../parts.ts';
import type { Turn } from '../prompt.ts';
import { firstMatch, regionOf, type Asked, type Card } from './card.ts';
import { placeMeant } from './place-meant.ts';
import { readDate } from './read-date.ts';

const WHICH_PLACE = 'Which place do you want the weather for? Name a town, such as “Porto” or “Paris, Texas”.';
const FORECAST_TIME = ' Forecast from ';
const DAYS_SHOWN = 7;

const weekdays = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const when = new RegExp(
  `\\b(?:on |for |this |next |right )?(?:now|today|tonight|(?:(?:the )?day after )?tomorrow|morning|afternoon|evening|week(?:end)?|outside|currently|later|hoy|mañana|heute|morgen|demain|${weekdays.join('|')})(?:['’]s)?(?!\\p{L})`,
  'giu',
);
/** A day of the calendar, in any spelling. */
const calendarDay =
  /\b(?:(?:on|for) (?:the )?|in (?=\d+ days))?(?:\d+ days|\d{1,4}[./-]\d{1,2}(?:[./-]\d{1,4})?|\d{1,2}(?:st|nd|rd|th)? (?:of )?MONTH(?: \d{4})?|MONTH \d{1,2}(?:st|nd|rd|th)?(?:,? \d{4})?|christmas(?: day| eve)?)\b/;
const anyDay = new RegExp(
  calendarDay.source.replaceAll('MONTH', '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*'),
  'gi',
);

/** For a question without its words of time. */
const weatherQuestions = [
  /^(?:(?:what|how)(?: is|['’]?s| will)? |show me )?(?:the )?(?:current |\d+.day )?(?:wh?eather(?: forecast| report)?|forecast|temp(?:erature)?)(?: going to)?(?: be)?(?: like)?(?: (?:in|at|(?<!temperature )for) (?<name>.+)| (?<loose>.+))?$/i,
  /^(?:(?:will|is) it(?: going to| gonna)?(?: be)? (?:rain|snow|sunny|cold|hot|warm|windy|freez)\w*|(?:do|will|should) i (?:need|take|bring|wear) (?:an? )?(?:coat|jacket|umbrella|raincoat|sunscreen)|how (?:hot|cold|warm) (?:is it|will it be)|(?:rain|snow) forecast)(?: (?:in|at) (?<name>.+)| (?<loose>there|here))?$/i,
  /^(?:qu[eé] tiempo hace|(?:el )?(?:tiempo|clima)|quel temps fait.il|météo|(?:wie (?:ist|wird) das )?wetter|che tempo fa|meteo|previsão do tempo)(?: (?:in|en|à|a|em) (?<name>.+)| (?<loose>.+))?$/i,
  /^(?<loose>.{2,40}?) (?:weather(?: forecast)?|forecast|temperature)$/i,
];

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
    .replace(anyDay, ' ')
    .replace(when, ' ')
    .replace(/[\s,]+/g, ' ')
    .trim();

/** The place of the last forecast. */
const placeBefore = (last?: Turn) =>
  last?.answer.includes(FORECAST_TIME) ? /\bin ([^:]+): /.exec(last.answer)?.[1] : undefined;

/** The place; 'unknown' if the question is about the weather but names none; nothing if it is about something else. */
async function placeAsked(
  text: string,
  { earlier }: Asked,
  parts: AskParts,
): Promise<FoundPlace | 'unknown' | undefined> {
  const { name, loose } = firstMatch(weatherQuestions, text) ?? { name: null, loose: null };
  const last = earlier.at(-1);
  const before = parts.places.named(placeBefore(last) ?? '');
  if (name === null) {
    if (!before && last?.answer !== WHICH_PLACE) return undefined;
    const reply = text.replace(/^(?:(?:and|what about|how about|i['’]?m|i am|in|at|for|on)(?: |$))+/i, '');
    return reply ? placeMeant(reply, before ? 'loose' : 'sure', parts) : before;
  }
  const named = name ?? loose;
  if (/^there$/i.test(named ?? ''))
    return before ?? parts.places.named(resolveFollowUp('there', earlier).slice('in '.length)) ?? 'unknown';
  if (named && !/^(?:here|near me|my area)$/i.test(named)) {
    const asksDegrees = /\btemp(?:erature)?\b/i.test(text);
    const place = await placeMeant(named, loose ? 'loose' : asksDegrees ? 'likely' : 'sure', parts);
    // "Turkey temperature" is asked in the kitchen.
    return asksDegrees && loose && place?.kind === 'country' ? undefined : place;
  }
  // "What is weather" and "what is temperature" ask about the idea.
  return /^what is (?:weather|temperature)$/i.test(text) ? undefined : (before ?? 'unknown');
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
    days: days.map((day) => ({ ...day, high: degrees(day.high), low: degrees(day.low) })),
  };
}

export const weatherCard: Card = async (asked, parts) => {
  const { weather, platform } = parts;
  const named = await placeAsked(withoutTimes(asked.text), asked, parts);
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
  const last = asked.earlier.at(-1);
  const said = last?.answer === WHICH_PLACE ? `${asked.text} ${last.question}` : asked.text;
  const times = [...(said.match(anyDay) ?? []), ...(said.match(when) ?? [])].join(' ');
  const date = (times && (await readDate(times, asked, { timeZone: place.timeZone }))?.date) || today;
  const day = report.days.find((each) => each.date === date);
  const range =
    day &&
    `${day.low} to ${day.high} °${unit}${day.rainChance === null ? '' : `, with a ${day.rainChance}% chance of ${day.sky === 'snow' ? 'snow' : 'rain'}`}`;
  const dayName = new Date(date).toLocaleDateString('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  const summary =
    day && date !== today
      ? `${dayName} in ${place.name}: **${skyWords[day.sky]}**, ${range}.`
      : `Now in ${place.name}: **${report.now.temperature} °${unit}** and ${skyWords[report.now.sky]}.${range ? ` Today ${range}.` : ''}`;
  const beyond = !day && date !== today ? `The forecast does not reach ${dayName} yet. ` : '';
  return {
    sentence: `${beyond}${summary}${FORECAST_TIME}${report.localTime.slice(11, 16)} local time.`,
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
