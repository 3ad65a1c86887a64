import { dateAfter, daysBetween } from '@visual-ai-answer/contract';

/** The Gregorian computus: the Sunday after the church's first full moon of spring. */
function easterOf(year: number): string {
  const [golden, century] = [year % 19, Math.floor(year / 100)];
  const age = (century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25) + 19 * golden + 15) % 30;
  const fullMoon = dateAfter(`${year}-03-21`, age === 29 || (age === 28 && golden > 10) ? age - 1 : age);
  return dateAfter(fullMoon, 7 - new Date(fullMoon).getUTCDay());
}

/** The names by which a sight's `closedDates` can list a date. */
export function namesOfDate(date: string): string[] {
  const feast = ['easter', 'easter-monday'][daysBetween(easterOf(Number(date.slice(0, 4))), date)];
  return [date.slice(5), ...(feast ? [feast] : [])];
}
