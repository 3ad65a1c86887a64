import { formatDuration, shortName, type Leg, type SightCategory, type Stop } from '@visual-ai-answer/contract';
import { capitalized } from '../wording';

const legWords: Record<Leg['mode'], string> = {
  walk: 'walk',
  transit: 'by public transport',
  taxi: 'by taxi',
  car: 'by car',
  bus: 'by bus',
  rail: 'by train',
  ferry: 'by ferry',
};

const kindWords: Partial<Record<SightCategory, string>> = {
  worship: 'Place of worship',
  amusement: 'Attraction',
  excursion: 'Day trip',
};

export const kindInWords = (category: SightCategory) => kindWords[category] ?? capitalized(category);

export const legInWords = ({ minutes, mode }: Leg) => `${formatDuration(minutes)} ${legWords[mode]}`;

/** "+1" for a journey that ends the next day, "−1" for one that gains a day at the date line. */
export function dayShift({ endDayOffset = 0 }: Stop): string {
  return endDayOffset === 0 ? '' : `${endDayOffset > 0 ? '+' : '−'}${Math.abs(endDayOffset)}`;
}

/** As the clocks at the place show them. They are never read as instants, so the phone's zone plays no part. */
export function localTimes(stop: Stop): string {
  const end = [stop.end, dayShift(stop)].filter(Boolean).join(' ');
  return end === stop.start ? stop.start : `${stop.start}–${end}`;
}

export function zonesInWords({ transfer, timeZone, endTimeZone = timeZone }: Stop): string | undefined {
  if (!transfer || timeZone === endTimeZone) return undefined;
  return `Local times at ${shortName(transfer.from)} and ${shortName(transfer.to)}`;
}

export function hoursInWords({ sight }: Stop): string | undefined {
  return sight?.hours && `Usually ${sight.hours.opens}–${sight.hours.closes}`;
}
