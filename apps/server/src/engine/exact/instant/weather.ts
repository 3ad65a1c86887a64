import { monthNames } from '../../../base/language/months.ts';
import { forecastPlace, weatherAt } from '../weather.ts';
import { readDay } from './read-day.ts';
import { placeIn, wholeText, type Reader } from './reader.ts';

const MONTH = `(?:${monthNames.map((name) => name.slice(0, 3)).join('|')})[a-z]*`;
const DAY_OF_MONTH = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const DAY = `today|(?:the day after )?tomorrow|hoy|mañana|heute|morgen|demain|(?:mon|tues|wednes|thurs|fri|satur|sun)day|${DAY_OF_MONTH} ${MONTH}|${MONTH} ${DAY_OF_MONTH}`;
/** One whole day, or the week that the card shows anyway. A night or a weekend is the model's to read. */
const when = new RegExp(
  `(?:^|,? )(?:(?:on |for |this )?(?<day>${DAY})(?:['’]s)?|(?:right )?now|this week)(?= |$)`,
  'i',
);

/** For a question without its day. */
const question = wholeText(
  `(?:(?:what|how)(?: is|['’]?s| will)? )?(?:the )?(?:current )?(?:weather(?: forecast)?|forecast|temperature(?= in ))(?: going to)?(?: be)?(?: like)?(?: (?:in|at|for) (?<likely>.+)| (?<possible>.+))?`,
  `(?:(?:will|is) it(?: going to)?(?: be)? (?:rain(?:ing)?|snow(?:ing)?|sunny|cold|hot|warm)|(?:do|will|should) i (?:need|take|bring|wear) an? (?:coat|jacket|umbrella)|how (?:hot|cold|warm) (?:is it|will it be))(?: in (?<likely>.+))?`,
  `(?:qu[eé] tiempo hace|(?:el )?(?:tiempo|clima)(?= en )|quel temps fait.il|m[eé]t[eé]o|(?:wie (?:ist|wird) das )?wetter|che tempo fa|previsão do tempo)(?: (?:in|en|à|a|em) (?<likely>.+)| (?<possible>.+))?`,
  `(?<possible>.{2,40}?) (?:weather(?: forecast)?|forecast)`,
);

export const readWeather: Reader = async (text, asker, parts) => {
  const names = question(
    text
      .replace(when, '')
      .replace(/ (?:here|outside|near me)$/i, '')
      .trim(),
  );
  // "What is weather" asks about the idea.
  if (!names || /^what is (?:weather|forecast)$/i.test(text)) return undefined;
  const place = forecastPlace(placeIn(names), asker, parts);
  const day = when.exec(text)?.groups?.day;
  const date = day && (await readDay(day, { ...asker, timeZone: place.timeZone }, 'next'));
  return day && !date ? undefined : weatherAt(place, date, asker, parts);
};
