import type { Database } from 'better-sqlite3';

export const HOLIDAY_YEARS = 3;

export function holidaysIn(db: Database, firstYear: number) {
  const named = db
    .prepare<[string, string], string>('SELECT name FROM holidays WHERE country = ? AND date = ?')
    .pluck();

  /** The national public holiday on a date. Past the table's years, only those on a fixed day are known. */
  return function holidayOn(country: string, date: string): string | undefined {
    if (Number(date.slice(0, 4)) < firstYear + HOLIDAY_YEARS) return named.get(country, date);
    const names = Array.from({ length: HOLIDAY_YEARS }, (_, at) => named.get(country, firstYear + at + date.slice(4)));
    return new Set(names).size === 1 ? names[0] : undefined;
  };
}
