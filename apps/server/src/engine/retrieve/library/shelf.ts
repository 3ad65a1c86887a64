import type { Point } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import type { Picture } from '../../media/picture.ts';
import type { DocumentDetails } from './document.ts';
import { createIndexReader } from './word-index.ts';

export interface StoredDocument extends DocumentDetails {
  shelf: Shelf;
  id: number;
  identity: string;
  firstChunk: number;
  lastChunk: number;
}

/** `terms` and `text` have one line for each sentence. */
export interface Chunk {
  id: number;
  document: number;
  heading: string;
  terms: string;
  text: string;
}

export interface NameEntry {
  key: string;
  document: number;
  strength: number;
  importance: number;
  form: DocumentDetails['form'];
}

export interface TermUsage {
  term: string;
  chunks: number;
  upper: number;
  lower: number;
}

export type Shelf = ReturnType<typeof readShelf>;
type DocumentRow = Pick<StoredDocument, 'id' | 'identity' | 'firstChunk' | 'lastChunk'> & { details: string };

/** The queries on one of the library's files. */
export function readShelf(db: Database) {
  const selectDocument = db.prepare<[number], DocumentRow>(
    'SELECT id, identity, first_chunk AS firstChunk, last_chunk AS lastChunk, details FROM documents WHERE id = ?',
  );
  const selectByIdentity = db.prepare<[string], number>('SELECT id FROM documents WHERE identity = ?').pluck();
  const selectChunk = db.prepare<[number], Chunk>('SELECT * FROM chunks WHERE id = ?');
  const selectTerms = db.prepare<[number, number], Pick<Chunk, 'id' | 'heading' | 'terms'>>(
    'SELECT id, heading, terms FROM chunks WHERE id > ? AND id <= ?',
  );
  const selectNames = db.prepare<[string, string], NameEntry>(`
    SELECT names.key, document, strength, importance, form FROM json_each(?) AS asked
    CROSS JOIN names ON names.key = asked.value CROSS JOIN documents ON documents.id = document
    WHERE language IN ('en', ?)`);
  const selectUsage = db.prepare<[string], TermUsage>(
    'SELECT vocabulary.* FROM json_each(?) AS asked CROSS JOIN vocabulary ON term = asked.value',
  );
  const selectSize = db.prepare<[], number>('SELECT max(id) FROM chunks').pluck();
  const selectRelated = db.prepare<[string], string>('SELECT others FROM related WHERE term = ?').pluck();
  const selectPoint = db.prepare<[string], Point>('SELECT lat, lon FROM points WHERE key = ?');
  const selectPhotos = db.prepare<[string], { place: string; picture: string }>(
    'SELECT place, picture FROM photos WHERE key = ? ORDER BY rank, rowid',
  );

  return {
    chunkCount: () => selectSize.get() ?? 0,
    chunk: (id: number) => selectChunk.get(id),
    /** The terms of every chunk after a document's first. */
    sectionTerms: (document: { firstChunk: number; lastChunk: number }) =>
      selectTerms.all(document.firstChunk, document.lastChunk),
    names: (keys: string[], language: string) => selectNames.all(JSON.stringify(keys), language),
    usage: (terms: string[]) => selectUsage.all(JSON.stringify(terms)),
    matches: createIndexReader(db),
    related: (term: string) => selectRelated.get(term)?.split(' ') ?? [],
    point: (key: string) => selectPoint.get(key),
    photos: (key: string) =>
      selectPhotos.all(key).map(({ place, picture }) => ({ place, picture: JSON.parse(picture) as Picture })),
    idOf: (identity: string) => selectByIdentity.get(identity),
    row: (id: number) => selectDocument.get(id),
  };
}

export function loadDocument(shelf: Shelf, id: number | undefined): StoredDocument | undefined {
  const row = id === undefined ? undefined : shelf.row(id);
  if (!row) return undefined;
  const { details, ...position } = row;
  return Object.assign(JSON.parse(details) as DocumentDetails, position, { shelf });
}

/** The newest copy of an article on any shelf. */
export function newestCopy(shelves: Shelf[], document: StoredDocument): StoredDocument {
  if (document.form !== 'article') return document;
  return shelves.reduce((newest, shelf) => {
    const copy = shelf === document.shelf ? undefined : loadDocument(shelf, shelf.idOf(document.identity));
    return copy && (copy.date ?? '') > (newest.date ?? '') ? copy : newest;
  }, document);
}

export function introductionOf(document: StoredDocument): string[] {
  return document.shelf.chunk(document.firstChunk)?.text.split('\n') ?? [];
}
