import type { Asker } from '../card.ts';
import { convertedTime, presentTime, timeDifference } from '../time.ts';
import { zoneMeant } from '../zones.ts';
import { placeIn, WHAT_IS, wholeText, type Reader } from './reader.ts';

const NOW = '(?: (?:right )?now| at the moment| currently| today)?';
const CLOCK = String.raw`(?<clock>\d{1,2}(?:[:.]\d\d)? ?[ap]\.?m\.?|\d{1,2}[:h]\d\d|noon|midday|midnight)`;
const WHEN_IS = `(?:convert |what time is |when is |${WHAT_IS})`;

const betweenZones = wholeText(
  `${WHEN_IS}${CLOCK} (?:in )?(?<from>.+?) (?:in|to|into|for) (?<to>.+)`,
  `${WHEN_IS}${CLOCK} (?:to|into) (?<to>.+)`,
  `${WHEN_IS}${CLOCK} (?:in )?(?<from>.+?) (?:my time|here)`,
  `${WHEN_IS}(?=\\d)${CLOCK} (?!in |[-+−])(?<from>.+)`,
  `(?:if|when) it(?: is|['’]?s) ${CLOCK}(?: (?:in )?(?<from>.+?))?,? what time is it(?: in)? (?<to>.+)`,
  `what time (?:is it|will it be) in (?<to>.+?) (?:when it(?: is|['’]?s)|at) ${CLOCK}(?: (?:in )?(?<from>.+))?`,
  `${WHAT_IS}(?:the )?time difference (?:(?:between |from )?(?<from>.+) (?:and|to|vs) |with |to )(?<to>.+)`,
  `how many hours (?:ahead|behind) is (?<to>.+?)(?: (?:of|from|than) (?<from>.+))?`,
);
const present = wholeText(
  `(?:what (?:time|day|date) is it|${WHAT_IS}(?:the |today['’]?s )?(?:current |local )?(?:time|(?<!^)date)|what day is today)${NOW}(?: in (?<likely>.+?))?${NOW}`,
  `(?:what|which) time ?zone is (?<likely>.+?)(?: in)?`,
  `${WHAT_IS}(?:the )?time ?zone (?:of|in|for) (?<likely>.+)`,
  `(?:current |local )?time (?<possible>.+?)${NOW}`,
  `(?:current )?(?<possible>.{2,40}?) (?:local |current )?time${NOW}`,
  `(?:(?:qu[eé] )?hora es|quelle heure est.il|wie (?:spät|viel uhr) ist es|que horas são|che or[ae] (?:è|sono))(?: (?:en|à|a|au|in|em|no|na) (?<likely>.+))?`,
);

const usesAmPm = ({ locale = 'en' }: Asker) =>
  new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;

/** As HH:mm. */
function readClock(written: string, asker: Asker): string | undefined {
  const said = written
    .toLowerCase()
    .replace(/noon|midday/, '12:00')
    .replace('midnight', '0:00');
  const [, hour = '', minute = '00', half] = /^(\d+)(?:\D(\d\d))? ?([ap])?/.exec(said) ?? [];
  if (Number(hour) > (half ? 12 : 23) || Number(minute) > 59) return undefined;
  // 2:30 is the night on one kind of clock, and nearly always the afternoon on the other.
  if (!half && /^[1-6]:/.test(said) && usesAmPm(asker)) return undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

export const readTime: Reader = (text, asker, { places }) => {
  const zoneOf = (likely?: string) => zoneMeant(placeIn({ likely }), asker, places);
  const between = betweenZones(text);
  if (between) {
    if (!between.clock) return timeDifference(zoneOf(between.from), zoneOf(between.to), asker);
    const clock = readClock(between.clock, asker);
    return clock ? convertedTime({ clock }, zoneOf(between.from), zoneOf(between.to), asker) : undefined;
  }
  // "Time" and "what is time" ask about the idea.
  const names = /^(?:what is )?(?:time|date)$/i.test(text) ? undefined : present(text);
  return names && presentTime(zoneMeant(placeIn(names), asker, places), asker);
};
