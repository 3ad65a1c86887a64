import { instantOf, type TripDay } from '@visual-ai-answer/contract';
import { monthNames } from '../../../base/language/months.ts';
import { fold } from '../../../base/language/words.ts';
import { HOUR } from '../../../base/time.ts';
import { withParts, type Sight } from '../destination/types.ts';
import { dietTip } from './diet.ts';
import { monthOf, type Setting } from './frame.ts';

const TIPS_PER_DAY = 2;
const anyMonth = new RegExp(`\\b(${monthNames.join('|')})\\b`, 'g');
const anySeason = new RegExp(`${anyMonth.source}(?: (?:to|through|until) [\\w -]{0,12}?${anyMonth.source})?`, 'g');
const JET_LAG_HOURS = 3;

/** A tip that names months is for those months, or for the season from one to another. */
function isInSeason(tip: string, date: string): boolean {
  const seasons = [...tip.matchAll(anySeason)];
  const monthsAfter = (name: string, month: number) => (month - monthNames.indexOf(name) + 12) % 12;
  return (
    seasons.length === 0 ||
    seasons.some(
      ([, first = '', last = first]) =>
        monthsAfter(first, monthOf(date) - 1) <= monthsAfter(first, monthNames.indexOf(last)),
    )
  );
}

/** People say "St. Peter's" for the basilica, and "Statue of Liberty" for it and Ellis Island. */
const everydayName = (name: string) => name.replace(/(?<=['’]s) (?:Basilica|Cathedral|Church)$|(?<=\S \S+) and .*/, '');

const idsOf = (sight: Sight) => withParts(sight).map(({ id }) => id);

/** What can be said of any day from the plan itself. */
function plainTips(day: TripDay, { destination, arrival }: Setting): string[] {
  const { index, date, kind, daylight, walkKm, stops, legs } = day;
  const noonIn = (zone = destination.timeZone) => instantOf(date, '12:00', zone);
  const hasJetLag = Math.abs(noonIn() - noonIn(arrival?.from.timeZone)) >= JET_LAG_HOURS * HOUR;
  const sights = stops.flatMap(({ sight }) => sight ?? []);
  const isFlying = stops.some(({ transfer }) => transfer?.mode === 'air');
  return [
    kind === 'travel' &&
      index === 0 &&
      hasJetLag &&
      `Set your watch to ${destination.name} time when you set off, and sleep by it.`,
    kind === 'excursion' &&
      legs.some(({ mode }) => mode !== 'car' && mode !== 'walk') &&
      'Check the last way back before you set out.',
    kind === 'free' && index === 0 && !isFlying && 'Ask where you stay for a town map and what is on this week.',
    stops.some(({ onward }) => onward) &&
      !isFlying &&
      'Pack the night before, and keep what you need for the day in a small bag.',
    kind === 'free' &&
      !isFlying &&
      !stops.some(({ appointment }) => appointment) &&
      'Nothing is planned, so go back to what you liked, or rest.',
    kind === 'sights' &&
      !destination.inGuide &&
      sights.length > 0 &&
      'Opening hours here are not known, so check them the day before.',
    isFlying && 'Check in online and keep your ID at hand.',
    walkKm >= 5 && 'Much of this day is on foot, so wear good shoes.',
    daylight && `The sun rises at ${daylight.sunrise} and sets at ${daylight.sunset}.`,
    'Times are estimates, so leave some room.',
  ].filter((tip) => typeof tip === 'string');
}

/** A tip about a place goes to the day that visits it, or nowhere. The others are dealt out to the days in town. */
export function withTips(days: TripDay[], setting: Setting): TripDay[] {
  const { destination, arrival, request } = setting;
  const { sights, excursions, name } = destination;
  const tips = new Map(days.map(({ index }): [number, string[]] => [index, []]));
  const general: string[] = [];
  const isVisited = (day: TripDay, ids: string[]) => day.stops.some(({ id }) => ids.includes(id));

  for (const excursion of excursions) {
    const day = days.find((other) => isVisited(other, idsOf(excursion)));
    if (day && excursion.tip && isInSeason(excursion.tip, day.date)) tips.get(day.index)?.push(excursion.tip);
  }
  for (const tip of destination.tips) {
    const text = fold(tip);
    // What a tip is about comes early in it.
    const subject = text.slice(0, text.length * 0.65);
    const names = (words?: string) => words !== undefined && !name.includes(words) && subject.includes(fold(words));
    const isNamed = (sight: Sight) => names(everydayName(sight.name));
    // A tip for a day out may also name the square that its train leaves from.
    const named = excursions.some(isNamed) ? excursions.filter(isNamed) : sights.filter(isNamed);
    const ids = (named.length > 0 ? named : sights.filter(({ area }) => names(area))).flatMap(idsOf);
    const inSeason = days.filter((day) => isInSeason(tip, day.date));
    const airport = arrival?.to.airport;
    if ((/\bairport\b/.test(text) || (airport && tip.includes(airport.code))) && named.length === 0) {
      const first = inSeason.find(({ kind }) => kind !== 'travel');
      if (first && airport) tips.get(first.index)?.push(tip);
    } else if (ids.length > 0) {
      const isDated = tip.match(anyMonth)?.length === 1;
      const day = (isDated ? inSeason : days).find((other) => isVisited(other, ids));
      if (day) tips.get(day.index)?.push(tip);
    } else if (inSeason.length > 0) general.push(tip);
  }

  const there = days
    .filter(({ kind }) => kind === 'sights' || kind === 'free')
    .map(({ index }) => tips.get(index) as string[]);
  // The first general tip is the one to know on arrival.
  there[0]?.unshift(...general.splice(0, 1));
  if (request.diets?.length) there[0]?.unshift(dietTip(request.diets, destination.country));
  for (let round = 1; round <= TIPS_PER_DAY; round++) {
    for (const list of there) if (list.length < round) list.push(...general.splice(0, 1));
  }
  return days.map((day) => {
    const local = tips.get(day.index)?.slice(0, TIPS_PER_DAY + 1) ?? [];
    return { ...day, tips: local.length > 0 ? local : plainTips(day, setting).slice(0, 1) };
  });
}
