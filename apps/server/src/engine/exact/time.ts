import { daysBetween, formatDuration, instantOf, localTimeAt, utcOffsetMinutes } from '@visual-ai-answer/contract';
import { formatDay, resultBlock, type Asker, type Card } from './card.ts';
import { ownZone, spelled, type Zone } from './zones.ts';

/** "5 h 30 min ahead of" */
function gapBetween(to: Zone, from: Zone, instant: number): { length: string; words: string } {
  const minutes = utcOffsetMinutes(instant, to.timeZone) - utcOffsetMinutes(instant, from.timeZone);
  if (minutes === 0) return { length: 'None', words: 'on the same time as' };
  const length = formatDuration(Math.abs(minutes));
  return { length, words: `${length} ${minutes > 0 ? 'ahead of' : 'behind'}` };
}

function clockIn({ timeZone }: Zone, instant: number, { locale = 'en-GB' }: Asker): string {
  return new Date(instant).toLocaleTimeString(locale, { timeZone, timeStyle: 'short' });
}

function clockCard(sentence: string, label: string, value: string, details: string[]): Card {
  return { sentence, details, blocks: [resultBlock('clock', label, value, details.join(' · '))], lifetimeMs: 0 };
}

export function presentTime(zone: Zone, asker: Asker): Card {
  const instant = asker.now.getTime();
  const [time, day] = [clockIn(zone, instant, asker), formatDay(localTimeAt(instant, zone.timeZone).date, asker)];
  const isElsewhere = asker.timeZone && zone.timeZone !== asker.timeZone;
  const gap = isElsewhere ? [`${gapBetween(zone, ownZone(asker), instant).words} you`] : [];
  const details = [day, spelled(zone.timeZone), ...gap];
  return clockCard(`It is **${time}** on ${day} in ${zone.name}.`, `Time in ${zone.name}`, time, details);
}

/** `at` is the HH:mm and the day, by default today, in the zone `from`. */
export function convertedTime(at: { clock: string; date?: string }, from: Zone, to: Zone, asker: Asker): Card {
  const date = at.date ?? localTimeAt(asker.now.getTime(), from.timeZone).date;
  const instant = instantOf(date, at.clock, from.timeZone);
  const days = daysBetween(date, localTimeAt(instant, to.timeZone).date);
  const shift = days === 0 ? '' : days > 0 ? ' the next day' : ' the day before';
  const [given, time] = [`${clockIn(from, instant, asker)} in ${from.name}`, clockIn(to, instant, asker)];
  const day = at.date && formatDay(at.date, asker);
  const sentence = `${day ? `On ${day}` : 'Today'}, ${given} is **${time}${shift}** in ${to.name}.`;
  const details = [`In ${to.name}${shift}`, `${gapBetween(to, from, instant).words} ${from.name}`];
  return clockCard(sentence, day ? `${given}, ${day}` : given, time, details);
}

export function timeDifference(from: Zone, to: Zone, asker: Asker): Card {
  const instant = asker.now.getTime();
  const { length, words } = gapBetween(to, from, instant);
  const clocks = [from, to].map((zone) => `${clockIn(zone, instant, asker)} in ${zone.name}`);
  return clockCard(`Today, ${to.name} is **${words}** ${from.name}.`, 'Time difference', length, clocks);
}
