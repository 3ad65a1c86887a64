import { utcOffsetMinutes } from '@visual-ai-answer/contract';
import { resultBlock, type Card } from './card.ts';

const NOW = '(?: (?:right )?now| at the moment| today)?';
const timeQuestions = [
  new RegExp(
    `^(?:what (?:time|day|date) is it|(?:what(?: is|['’]?s) )?(?:the |today['’]?s )?(?:current |local )?(?:time|date)|what time it is)${NOW}(?: (?:in|at) (.+?))?${NOW}$`,
    'i',
  ),
  new RegExp(`^(.{2,40}?) (?:local )?time(?: right)? now$`, 'i'),
  /^(?:qué|que) hora es(?: en (.+))?$|^quelle heure est-il(?: (?:à|a|au|en) (.+))?$|^wie spät ist es(?: in (.+))?$/i,
];

function difference(minutes: number): string {
  if (minutes === 0) return 'the same as your time';
  const size = [
    Math.floor(Math.abs(minutes) / 60) && `${Math.floor(Math.abs(minutes) / 60)} h`,
    minutes % 60 && `${Math.abs(minutes % 60)} min`,
  ];
  return `${size.filter(Boolean).join(' ')} ${minutes > 0 ? 'ahead of' : 'behind'} you`;
}

export const timeCard: Card = ({ text, request, now }, { places }) => {
  const match = timeQuestions.map((pattern) => pattern.exec(text)).find(Boolean);
  // "Time" and "what is time" ask about the idea.
  if (!match || /^(?:what is )?(?:time|date)$/i.test(text)) return undefined;
  const name = match.slice(1).find(Boolean);
  const isUtc = /^(?:utc|gmt)$/i.test(name ?? '');
  const place = name && !isUtc ? places.named(name) : undefined;
  if (name && !place && !isUtc) return undefined;

  const timeZone = place?.timeZone ?? (isUtc ? 'UTC' : (request.timeZone ?? 'UTC'));
  const time = now.toLocaleTimeString(request.locale ?? 'en-GB', { timeZone, timeStyle: 'short' });
  const date = now.toLocaleDateString(request.locale ?? 'en-GB', { timeZone, dateStyle: 'full' });
  const offset = (zone: string) => utcOffsetMinutes(now.getTime(), zone);
  const zonesThere =
    place?.kind === 'country' ? (new Intl.Locale('und', { region: place.country }).getTimeZones() ?? []) : [];
  const caveat =
    new Set(zonesThere.map(offset)).size > 1 ? ` That is ${timeZone} time; the country has other zones too.` : '';
  const where = place?.name ?? (timeZone === 'UTC' ? 'UTC' : 'your time zone');
  const detail = [date, timeZone, name && request.timeZone && difference(offset(timeZone) - offset(request.timeZone))];
  return {
    sentence: `It is **${time}** on ${date} in ${where}.${caveat}`,
    block: resultBlock('clock', `Time in ${where}`, time, detail.filter(Boolean).join(' · ')),
  };
};
