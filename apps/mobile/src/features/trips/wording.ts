import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day (yyyy-MM-dd) is read and written in the same zone, so the device's zone cannot shift it. */
export function formatDay(date: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
