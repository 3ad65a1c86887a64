import { daysBetween, instantOf, localTimeAt, utcOffsetMinutes } from '@visual-ai-answer/contract';
import { firstMatch, resultBlock, type Asked, type Card, type Exact } from './card.ts';
import type { Wording } from './place-meant.ts';
import { ownZone, zoneNamed, type Zone } from './zones.ts';

const NOW = '(?: (?:right )?now| at the moment| currently| today)?';
const WHAT_IS = "(?:what(?: is|['’]?s) )?";
const CLOCK = String.raw`(?<clock>\d{1,2}(?:[:.]\d\d)? ?[ap]\.?m\.?|\d{1,2}[:.h]\d\d|noon|midday|midnight)`;
const patterns = (...sources: string[]) => sources.map((source) => new RegExp(`^${source}$`, 'iu'));

const conversions = patterns(
  `(?:convert |what time is |when is |${WHAT_IS})${CLOCK}(?: (?:in )?(?<from>.+?))? (?:in|to|into|for) (?<to>.+)`,
  `(?:if|when) it(?: is|['’]?s) ${CLOCK}(?: (?:in )?(?<from>.+?))?,? what time is it(?: in)? (?<to>.+)`,
  `what time (?:is it|will it be) in (?<to>.+?) (?:when it(?: is|['’]?s)|at) ${CLOCK}(?: (?:in )?(?<from>.+))?`,
  `(?:what time is |when is |${WHAT_IS})${CLOCK} (?:in )?(?<from>.+?)(?: my time| here)?`,
);
const differences = patterns(
  `${WHAT_IS}(?:the )?time difference (?:(?:between |from )?(?<from>.+) (?:and|to|vs) |with |to |in )(?<to>.+)`,
  `how many hours (?:ahead|behind) is (?<to>.+?)(?: (?:of|from|than) (?<from>.+))?`,
);
const presentTimes = patterns(
  `(?:what (?:time|day|date) is it|${WHAT_IS}(?:the |today['’]?s )?(?:current |local )?(?:time|date)|what time it is|what day is today)${NOW}(?: (?:in|at) (?<to>.+?))?${NOW}`,
  `what time is it (?<loose>.+?)${NOW}`,
  `(?:what|which) time ?zone is (?<to>.+?)(?: in)?`,
  `${WHAT_IS}(?:the )?time ?zone (?:of|in|for) (?<to>.+)`,
  `(?:current |local )?time (?<loose>.+?)${NOW}`,
  `(?:current )?(?<loose>.{2,40}?) (?:local |current )?time${NOW}`,
  `(?:(?:qu[eé] )?hora es|quelle heure est.il|wie (?:spät|viel uhr) ist es|que horas são|che or[ae] (?:è|sono))(?: (?:en|à|a|au|in|em|no|na) (?<to>.+))?`,
);

/** As HH:mm. */
function readClock(written: string): string | undefined {
  const said = written
    .toLowerCase()
    .replace(/noon|midday/, '12:00')
    .replace('midnight', '0:00');
  const [, hour = '', minute = '00', half] = /^(\d+)(?:\D(\d\d))? ?([ap])?/.exec(said) ?? [];
  if (Number(hour) > (half ? 12 : 23) || Number(minute) > 59) return undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

/** "5 h 30 min ahead of" */
function gapBetween(to: Zone, from: Zone, instant: number): string {
  const minutes = utcOffsetMinutes(instant, to.timeZone) - utcOffsetMinutes(instant, from.timeZone);
  if (minutes === 0) return 'on the same time as';
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  return [hours && `${hours} h`, rest && `${rest} min`, minutes > 0 ? 'ahead of' : 'behind'].filter(Boolean).join(' ');
}

function caveatOn({ country, timeZone }: Zone, instant: number): string {
  const zones = country ? (new Intl.Locale('und', { region: country }).getTimeZones() ?? []) : [];
  const isSplit = new Set(zones.map((zone) => utcOffsetMinutes(instant, zone))).size > 1;
  return isSplit ? ` That is ${timeZone.replaceAll('_', ' ')} time; the country has other zones too.` : '';
}

function clockIn({ timeZone }: Zone, instant: number, { request }: Asked): string {
  return new Date(instant).toLocaleTimeString(request.locale ?? 'en-GB', { timeZone, timeStyle: 'short' });
}

function presentTime(zone: Zone, own: Zone, asked: Asked): Exact {
  const { now, request } = asked;
  const time = clockIn(zone, now.getTime(), asked);
  const date = now.toLocaleDateString(request.locale ?? 'en-GB', { timeZone: zone.timeZone, dateStyle: 'full' });
  const gap = zone !== own && request.timeZone && `${gapBetween(zone, own, now.getTime())} you`;
  const detail = [date, zone.timeZone.replaceAll('_', ' '), gap].filter(Boolean).join(' · ');
  return {
    sentence: `It is **${time}** on ${date} in ${zone.name}.${caveatOn(zone, now.getTime())}`,
    blocks: [resultBlock('clock', `Time in ${zone.name}`, time, detail)],
  };
}

function convertedTime(clock: string, from: Zone, to: Zone, asked: Asked): Exact {
  const { date } = localTimeAt(asked.now.getTime(), from.timeZone);
  const instant = instantOf(date, clock, from.timeZone);
  const days = daysBetween(date, localTimeAt(instant, to.timeZone).date);
  const day = days === 0 ? '' : days > 0 ? ' the next day' : ' the day before';
  const [given, time] = [`${clockIn(from, instant, asked)} in ${from.name}`, clockIn(to, instant, asked)];
  return {
    sentence: `Today, ${given} is **${time}${day}** in ${to.name}.${caveatOn(from, instant)}${caveatOn(to, instant)}`,
    blocks: [resultBlock('clock', given, time, `In ${to.name}${day} · ${gapBetween(to, from, instant)} ${from.name}`)],
  };
}

function timeDifference(from: Zone, to: Zone, asked: Asked): Exact {
  const instant = asked.now.getTime();
  const gap = gapBetween(to, from, instant);
  const clocks = [from, to].map((zone) => `${clockIn(zone, instant, asked)} in ${zone.name}`).join(' · ');
  return {
    sentence: `Today, ${to.name} is **${gap}** ${from.name}.${caveatOn(from, instant)}${caveatOn(to, instant)}`,
    blocks: [resultBlock('clock', 'Time difference', /^.*(?:h|min)\b/.exec(gap)?.[0] ?? 'None', clocks)],
  };
}

export const timeCard: Card = async (asked, parts) => {
  const { text, request } = asked;
  const own = ownZone(request.timeZone);
  const zoneOf = async (name?: string, wording: Wording = 'sure') =>
    name ? zoneNamed(name, wording, own, parts) : own;

  const between = firstMatch([...conversions, ...differences], text);
  if (between) {
    const [from, to] = [await zoneOf(between.from), await zoneOf(between.to)];
    if (!from || !to) return undefined;
    if (!between.clock) return timeDifference(from, to, asked);
    const clock = readClock(between.clock);
    return clock ? convertedTime(clock, from, to, asked) : undefined;
  }
  const present = firstMatch(presentTimes, text);
  // "Time" and "what is time" ask about the idea.
  if (!present || /^(?:what is )?(?:time|date)$/i.test(text)) return undefined;
  const zone = await zoneOf(present.to ?? present.loose, present.loose ? 'loose' : 'sure');
  return zone && presentTime(zone, own, asked);
};
