import type { Database } from 'better-sqlite3';
import { isStopWord, plainWord, stem, terms, writtenWords } from '../../../base/language/words.ts';
import { chunksOf } from './article-text.ts';
import { classify, namesOf } from './classify.ts';
import { identityOf, type DocumentDetails, type LibraryDocument } from './document.ts';
import { createIndexWriter } from './word-index.ts';

/** `upper` and `lower` count a term's uses inside a sentence by their first letter, which tells names from words. */
interface Usage {
  term: string;
  chunks: number;
  upper: number;
  lower: number;
  lastChunk: number;
}

/** In an introduction, a word of the title counts as this many of the text. */
const titleWeight = 3;

export type ShelfWriter = ReturnType<typeof createShelfWriter>;

/** Adds documents to a shelf. Call `finish` before the surrounding transaction ends. */
export function createShelfWriter(db: Database) {
  const insertDocument = db.prepare('INSERT INTO documents VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const insertChunk = db.prepare('INSERT INTO chunks VALUES (?, ?, ?, ?, ?)');
  const index = createIndexWriter(db);
  const insertName = db.prepare('INSERT INTO names VALUES (?, ?, ?)');
  const countTerm = db.prepare(`INSERT INTO vocabulary VALUES (@term, @chunks, @upper, @lower) ON CONFLICT DO UPDATE
    SET chunks = chunks + @chunks, upper = upper + @upper, lower = lower + @lower`);
  const lastId = (table: string) => db.prepare<[], number>(`SELECT max(id) FROM ${table}`).pluck().get() ?? 0;
  let documentId = lastId('documents');
  let chunkId = lastId('chunks');
  const usages = new Map<string, Usage>();
  const readings = new Map<string, { usage?: Usage; isUpper: boolean }>();

  function read(written: string) {
    const plain = plainWord(written);
    const term = stem(plain);
    const usage = isStopWord(plain)
      ? undefined
      : (usages.get(term) ?? { term, chunks: 0, upper: 0, lower: 0, lastChunk: 0 });
    if (usage) usages.set(term, usage);
    const reading = { usage, isUpper: /^\p{Lu}/u.test(written) };
    readings.set(written, reading);
    return reading;
  }

  function analyse(sentence: string): string {
    const found: string[] = [];
    writtenWords(sentence).forEach((written, at) => {
      const { usage, isUpper } = readings.get(written) ?? read(written);
      if (!usage) return;
      found.push(usage.term);
      if (usage.lastChunk !== chunkId) usage.chunks += 1;
      usage.lastChunk = chunkId;
      if (!isUpper) usage.lower += 1;
      else if (at > 0) usage.upper += 1;
    });
    return found.join(' ');
  }

  return {
    add({ lead, body, ...given }: LibraryDocument) {
      const chunks = chunksOf(lead, body);
      const opening = chunks[0]?.sentences;
      if (!opening) return;
      const { kind, living } = given.kind ? { kind: given.kind, living: undefined } : classify(opening);
      const details: DocumentDetails = {
        ...given,
        form: given.form ?? 'article',
        language: given.language ?? 'en',
        kind,
        living,
      };
      const { title, aliases = [], form, language, importance } = details;

      documentId += 1;
      // Only a dictionary's other names are needed again; a city can have hundreds.
      const stored = JSON.stringify({ ...details, aliases: form === 'definition' ? aliases : undefined });
      insertDocument.run(
        documentId,
        identityOf(details),
        language,
        form,
        importance,
        chunkId + 1,
        chunkId + chunks.length,
        stored,
      );
      for (const [key, strength] of namesOf(title, aliases, kind, form === 'article' ? opening[0] : undefined)) {
        insertName.run(key, documentId, strength);
      }
      // The many records of small towns would drown every search; they are found by name.
      const isSearchable = form !== 'record' || kind !== 'place';
      const titleTerms = terms(title);
      for (const { heading, sentences } of chunks) {
        chunkId += 1;
        const lines = sentences.map(isSearchable ? analyse : (sentence) => terms(sentence).join(' ')).join('\n');
        insertChunk.run(chunkId, documentId, heading, lines, sentences.join('\n'));
        if (!isSearchable) continue;
        const counts = new Map(titleTerms.map((term) => [term, heading ? 1 : titleWeight]));
        for (const term of [...terms(heading), ...lines.split(/\s/)]) counts.set(term, (counts.get(term) ?? 0) + 1);
        index.add({ id: chunkId, counts, prior: (1 + 0.4 * importance + (heading ? 0 : 0.4)) / 1.8 });
      }
      if (!isSearchable) analyse(`in ${title}`);
    },

    finish() {
      index.flush();
      for (const term of [...usages.keys()].sort()) countTerm.run(usages.get(term));
    },
  };
}
