import type { FoundPlace } from '@visual-ai-answer/contract';
import type { ExactParts } from '../parts.ts';
import { firstMatch, type Asked } from './card.ts';
import { placeMeant } from './place-meant.ts';
import { readDate } from './read-date.ts';

export const WHICH_PLACE = 'Which place do you want the weather for? Name a town, such as “Porto” or “Paris, Texas”.';
/** Tells a forecast from other answers in a thread. */
export const FORECAST_TIME = ' Forecast from ';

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

const withoutTimes = (text: string) =>
  text
    .replace(anyDay, ' ')
    .replace(when, ' ')
    .replace(/[\s,]+/g, ' ')
    .trim();

/** "And Bergen?" or "and tomorrow?" after a forecast, and the reply to which place. */
async function placeInReply(text: string, before: FoundPlace | undefined, parts: ExactParts) {
  const reply = text.replace(/^(?:(?:and|what about|how about|i['’]?m|i am|in|at|for|on)(?: |$))+/i, '');
  return reply ? placeMeant(reply, before ? 'loose' : 'sure', parts) : before;
}

/** The place; 'unknown' if the question is about the weather but names none; nothing if it is about something else. */
export async function placeAsked(asked: Asked, parts: ExactParts): Promise<FoundPlace | 'unknown' | undefined> {
  const text = withoutTimes(asked.text);
  const lastAnswer = asked.earlier.at(-1)?.answer ?? '';
  const before = lastAnswer.includes(FORECAST_TIME)
    ? parts.places.named(/\bin ([^:]+): /.exec(lastAnswer)?.[1] ?? '')
    : undefined;
  const match = firstMatch(weatherQuestions, text);
  if (!match) return before || lastAnswer === WHICH_PLACE ? placeInReply(text, before, parts) : undefined;

  const { loose, name = loose } = match;
  // "What is weather" and "what is temperature" ask about the idea.
  if (!name) return /^what is (?:weather|temperature)$/i.test(text) ? undefined : (before ?? 'unknown');
  if (/^(?:here|near me|my area)$/i.test(name)) return 'unknown';
  if (/^there$/i.test(name)) {
    return before ?? 'unknown';
  }
  const asksDegrees = /\btemp(?:erature)?\b/i.test(text);
  const place = await placeMeant(name, loose ? 'loose' : asksDegrees ? 'likely' : 'sure', parts);
  // "Turkey temperature" is asked in the kitchen.
  return asksDegrees && loose && place?.kind === 'country' ? undefined : place;
}

/** As yyyy-MM-dd, if a day is named. The reply to which place keeps the day of the question before it. */
export async function dayAsked(asked: Asked, timeZone: string): Promise<string | undefined> {
  const last = asked.earlier.at(-1);
  const said = last?.answer === WHICH_PLACE ? `${asked.text} ${last.question}` : asked.text;
  const times = [...(said.match(anyDay) ?? []), ...(said.match(when) ?? [])].join(' ');
  return times ? (await readDate(times, asked, { timeZone }))?.date : undefined;
}
