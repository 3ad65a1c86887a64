// Runs as a child process, so that the memory it needs is given back: node build.ts SHELF FILE [PACK_DIR]
import { renameSync, rmSync } from 'node:fs';
import Sqlite, { type Database } from 'better-sqlite3';
import { PackError } from '../../../../base/files.ts';
import { schema } from '../schema.ts';
import { createShelfWriter, type ShelfWriter } from '../shelf-writer.ts';

export type ShelfName = keyof typeof loaders;

const loaders = {
  async reference(db: Database, writer: ShelfWriter) {
    const { readWordNet } = await import('./wordnet.ts');
    const { countryDocuments } = await import('./countries.ts');
    const { cityDocuments } = await import('./cities.ts');
    const { stateDocuments } = await import('./us-states.ts');
    const { elementDocuments } = await import('./elements.ts');
    const { planetDocuments } = await import('./planets.ts');
    const { guideDocuments } = await import('../../../places/guide/documents.ts');
    const wordNet = readWordNet();
    for (const documents of [
      wordNet.documents,
      countryDocuments(),
      stateDocuments(),
      cityDocuments(),
      elementDocuments(),
      planetDocuments(),
      guideDocuments(),
    ]) {
      for (const document of documents) writer.add(document);
    }
    const relate = db.prepare('INSERT INTO related VALUES (?, ?)');
    for (const [term, others] of wordNet.relatedTerms()) relate.run(term, [...others].slice(0, 8).join(' '));
  },
  async pack(db: Database, writer: ShelfWriter, packDir: string) {
    const { loadPack } = await import('./pack.ts');
    await loadPack(db, writer, packDir);
  },
};

const [name, file, packDir] = process.argv.slice(2) as [ShelfName, string, string];
const unfinished = `${file}.${process.pid}.part`;
try {
  const db = new Sqlite(unfinished);
  db.exec(`PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -65536; ${schema}; BEGIN`);
  const writer = createShelfWriter(db);
  await loaders[name](db, writer, packDir);
  writer.finish();
  db.exec('COMMIT');
  db.close();
  renameSync(unfinished, file);
} catch (error) {
  rmSync(unfinished, { force: true });
  console.error(error instanceof PackError ? error.message : error);
  process.exitCode = 1;
}
