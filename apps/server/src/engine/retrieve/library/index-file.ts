import type { Point } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import { terms } from '../../../base/language/words.ts';
import { withoutQualifier } from '../../places/names.ts';
import { normalTitle, type Entry } from './entry.ts';
import { postingsReader, postingsWriter } from './postings.ts';
import { sectionsOf } from './sections.ts';

/** Raise it when the tables, `terms` or the reference entries change: every file is then built again. */
export const FORMAT = 16;

/** Bounds the memory that a large pack takes to load. */
const SECTIONS_PER_FLUSH = 60_000;

// A removed section's postings stay for a while, so its id is never given to another.
const schema = `
  CREATE TABLE IF NOT EXISTS entries (id INTEGER PRIMARY KEY, url TEXT NOT NULL, details TEXT NOT NULL);
  CREATE INDEX IF NOT EXISTS entries_by_url ON entries (url);
  CREATE TABLE IF NOT EXISTS sections (id INTEGER PRIMARY KEY AUTOINCREMENT, entry INTEGER NOT NULL, text TEXT NOT NULL);
  CREATE INDEX IF NOT EXISTS sections_by_entry ON sections (entry);
  CREATE TABLE IF NOT EXISTS titles (title TEXT PRIMARY KEY, entry INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE IF NOT EXISTS points (title TEXT PRIMARY KEY, lat REAL, lon REAL, extentKm REAL) WITHOUT ROWID;`;

export type IndexReader = ReturnType<typeof indexReader>;
export type EntryDetails = Omit<Entry, 'text'>;

export interface Section {
  entry: number;
  text: string;
  isFirst: 0 | 1;
}

export const namesOf = ({ names, title }: EntryDetails) => names ?? [withoutQualifier(title)];

/** Call `flush` before the surrounding transaction ends. */
export function indexWriter(db: Database) {
  db.exec(schema);
  const postings = postingsWriter(db);
  const addEntry = db.prepare('INSERT INTO entries (url, details) VALUES (?, ?)');
  const addSection = db.prepare('INSERT INTO sections (entry, text) VALUES (?, ?)');
  const addTitle = db.prepare('INSERT OR REPLACE INTO titles VALUES (?, ?)');
  const addPoint = db.prepare('INSERT OR REPLACE INTO points VALUES (?, ?, ?, ?)');

  function remove(comparison: '=' | '<', id: number): void {
    for (const table of ['sections', 'titles']) db.prepare(`DELETE FROM ${table} WHERE entry ${comparison} ?`).run(id);
    db.prepare(`DELETE FROM entries WHERE id ${comparison} ?`).run(id);
  }

  return {
    /** Returns its id. A title that was another entry's is this one's from now on. */
    add({ text, importance = 0, ...details }: Entry): number {
      const id = Number(addEntry.run(details.url, JSON.stringify(details)).lastInsertRowid);
      const name = [...new Set(namesOf(details).flatMap(terms))];
      for (const [at, section] of sectionsOf(text).entries()) {
        const sectionId = Number(addSection.run(id, section).lastInsertRowid);
        const own = details.isFoundByNameOnly ? [] : terms(section);
        // An introduction is likelier to be wanted than the rest, and its title counts three times.
        if (at === 0) postings.add(sectionId, own.concat(name, name, name), 0.8 + 0.2 * importance);
        else postings.add(sectionId, own.concat(name), 0.6 + 0.2 * importance);
        if (sectionId % SECTIONS_PER_FLUSH === 0) postings.flush();
      }
      for (const title of details.titles ?? []) addTitle.run(normalTitle(title), id);
      return id;
    },

    /** For a title of which only the place is known. */
    addPoint(title: string, { lat, lon }: Point, extentKm: number): void {
      addPoint.run(normalTitle(title), lat, lon, extentKm);
    },

    remove: (id: number) => remove('=', id),

    removeBefore(id: number): void {
      remove('<', id);
      postings.removeBefore(db.prepare<[], number>('SELECT min(id) FROM sections').pluck().get() ?? Infinity);
    },

    flush: postings.flush,
  };
}

export function indexReader(db: Database) {
  const column = <Given extends unknown[], Value>(sql: string) => db.prepare<Given, Value>(sql).pluck();
  const range = db.prepare<[], { first: number; last: number }>(
    'SELECT ifnull((SELECT min(id) FROM sections), 1) AS first, ifnull((SELECT max(id) FROM sections), 0) AS last',
  );
  const section = db.prepare<[number], Section>(`
    SELECT entry, text, id = (SELECT min(id) FROM sections WHERE entry = own.entry) AS isFirst
    FROM sections AS own WHERE id = ?`);
  const details = column<[number], string>('SELECT details FROM entries WHERE id = ?');
  const texts = column<[number, number], string>('SELECT text FROM sections WHERE entry = ? ORDER BY id LIMIT ?');
  const titled = column<[string], number>('SELECT entry FROM titles WHERE title = ?');
  const at = column<[string], number>('SELECT id FROM entries WHERE url = ?');
  const point = db.prepare<[string], Point & { extentKm: number }>(
    'SELECT lat, lon, extentKm FROM points WHERE title = ?',
  );
  const detailsOf = (id: number) => JSON.parse(details.get(id) ?? '') as EntryDetails;

  /** With its introduction and the `further` sections as its text. */
  function excerpt(id: number, further: string[] = []): Entry {
    const [introduction = '', next] = texts.all(id, 2);
    return {
      ...detailsOf(id),
      text: [...new Set([introduction, ...further])].join('\n'),
      ...(next && { isExcerpt: true }),
    };
  }

  return {
    postingsOf: postingsReader(db),
    sectionIds: () => range.get() ?? { first: 1, last: 0 },
    section: (id: number) => section.get(id),
    detailsOf,
    excerpt,
    idAt: (url: string) => at.get(url),
    pointTitled: (title: string) => point.get(normalTitle(title)),

    introductionTitled(title: string): Entry | undefined {
      const id = titled.get(normalTitle(title));
      return id ? excerpt(id) : undefined;
    },

    wholeAt(url: string): Entry | undefined {
      const id = at.get(url);
      return id ? { ...detailsOf(id), text: texts.all(id, -1).join('\n') } : undefined;
    },
  };
}
