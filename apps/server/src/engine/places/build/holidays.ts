import { dateAfter } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import Holidays from 'date-holidays';
import { DAY } from '../../../base/time.ts';
import { HOLIDAY_YEARS } from '../holidays.ts';

/** Working the rules out takes 50 MiB, which is why the server reads a table of the results. */
export function build(db: Database, firstYear: string): void {
  db.exec('CREATE TABLE holidays (country, date, name, PRIMARY KEY (country, date)) WITHOUT ROWID');
  const insert = db.prepare('INSERT OR IGNORE INTO holidays VALUES (?, ?, ?)');
  for (const country of Object.keys(new Holidays().getCountries())) {
    const calendar = new Holidays(country, { languages: ['en'], types: ['public'] });
    for (let year = Number(firstYear); year < Number(firstYear) + HOLIDAY_YEARS; year++) {
      for (const { date, start, end, name } of calendar.getHolidays(year)) {
        const days = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY));
        for (let day = 0; day < days; day++) insert.run(country, dateAfter(date.slice(0, 10), day), name);
      }
    }
  }
}
