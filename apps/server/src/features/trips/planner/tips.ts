import type { TripDay } from '@visual-ai-answer/contract';
import { fold } from '../../../text/words.ts';
import type { Sight } from '../destination/types.ts';
import type { Setting } from './frame.ts';

const TIPS_PER_DAY = 2;
const monthNames = 'January February March April May June July August September October November December'.split(' ');
const anyMonth = new RegExp(`\\b(?:${monthNames.join('|')})\\b`, 'g');

/** A tip that names months is for those months, or for the season that they span. */
function isInSeason(tip: string, date: string): boolean {
  const months = (tip.match(anyMonth) ?? []).map((name) => monthNames.indexOf(name));
  const [first, last] = [months[0], months.at(-1)];
  if (first === undefined || last === undefined) return true;
  const month = Number(date.slice(5, 7)) - 1;
  return (month - first + 12) % 12 <= (last - first + 12) % 12;
}

/** People say "St. Peter's" for the basilica, and "Statue of Liberty" for it and Ellis Island. */
const everydayName = (name: string) => name.replace(/(?<=['’]s) (?:Basilica|Cathedral|Church)$|(?<=\S \S+) and .*/, '');

/** What can be said of any day from the plan itself. */
function plainTips({ index, kind, daylight, walkKm, stops, legs }: TripDay, { destination }: Setting): string[] {
  const sights = stops.flatMap(({ sight }) => sight ?? []);
  const isFlying = stops.some(({ transfer }) => transfer?.mode === 'air');
  return [
    kind === 'travel' && `Set your watch to ${destination.name} time when you set off, and sleep by it.`,
    kind === 'excursion' &&
      legs.some(({ mode }) => mode !== 'car' && mode !== 'walk') &&
      'Check the last way back before you set out.',
    kind === 'free' && index === 0 && !isFlying && 'Ask where you stay for a town map and what is on this week.',
    kind === 'free' && !isFlying && 'Nothing is planned, so go back to what you liked, or rest.',
    kind === 'sights' &&
      !destination.inGuide &&
      sights.length > 0 &&
      'Opening hours here are not known, so check them the day before.',
    isFlying && 'Check in online and keep your ID at hand.',
    walkKm >= 5 && `About ${Math.round(walkKm)} km on foot between stops, so wear good shoes.`,
    daylight && `The sun rises at ${daylight.sunrise} and sets at ${daylight.sunset}.`,
    'Times are estimates, so leave some room.',
  ].filter((tip) => typeof tip === 'string');
}

/** A tip about a place goes to the day that visits it, or nowhere. The others are dealt out from the first day on. */
export function withTips(days: TripDay[], setting: Setting): TripDay[] {
  const { destination, journey } = setting;
  const { sights, excursions, name } = destination;
  const tips = days.map((): string[] => []);
  const general: string[] = [];
  const isVisited = (day: TripDay, ids: string[]) => day.stops.some(({ id }) => ids.includes(id));

  for (const tip of destination.tips) {
    const text = fold(tip);
    // What a tip is about comes early in it.
    const subject = text.slice(0, text.length * 0.65);
    const names = (words?: string) => words !== undefined && !name.includes(words) && subject.includes(fold(words));
    const isNamed = (sight: Sight) => names(everydayName(sight.name));
    // A tip for a day out may also name the square that its train leaves from.
    const named = excursions.some(isNamed) ? excursions.filter(isNamed) : sights.filter(isNamed);
    const ids = (named.length > 0 ? named : sights.filter(({ area }) => names(area))).map(({ id }) => id);
    const inSeason = days.filter((day) => isInSeason(tip, day.date));
    if (/\bairport\b/.test(text) && named.length === 0) {
      const arrival = inSeason.find(({ kind }) => kind !== 'travel');
      if (arrival && journey?.route.flight) tips[arrival.index]?.push(tip);
    } else if (ids.length > 0) {
      const isDated = tip.match(anyMonth)?.length === 1;
      const day = (isDated ? inSeason : days).find((other) => isVisited(other, ids));
      if (day) tips[day.index]?.push(tip);
    } else if (inSeason.length > 0) general.push(tip);
  }

  const there = days.filter(({ kind }) => kind !== 'travel').map(({ index }) => tips[index] as string[]);
  // The first general tip is the one to know on arrival.
  there[0]?.unshift(...general.splice(0, 1));
  for (let round = 1; round <= TIPS_PER_DAY; round++) {
    for (const list of there) if (list.length < round) list.push(...general.splice(0, 1));
  }
  return days.map((day) => {
    const local = tips[day.index]?.slice(0, TIPS_PER_DAY + 1) ?? [];
    return { ...day, tips: local.length > 0 ? local : plainTips(day, setting).slice(0, 1) };
  });
}
