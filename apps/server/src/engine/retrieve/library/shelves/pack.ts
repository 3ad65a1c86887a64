import { existsSync } from 'node:fs';
import { resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Database } from 'better-sqlite3';
import { z } from 'zod';
import { cell } from '../../../pack/cells.ts';
import { PackError } from '../../../../base/files.ts';
import { articleRow, packFiles, photoRow, sightPointRow } from '../../../pack/layout.ts';
import { readCsv, readJsonLines } from '../../../pack/rows.ts';
import { nameKey } from '../../../../base/language/words.ts';
import { creditLine } from '../../../wikimedia/commons.ts';
import { splitArticle } from '../article-text.ts';
import type { LibraryDocument } from '../document.ts';
import type { ShelfWriter } from '../shelf-writer.ts';

const viewWords = / (?:building|exterior|interior|facade|west front|aerial|view|night|skyline|panorama)$/;

function toDocument({ text, year, inlinks, vital, lat, lon, ...row }: z.infer<typeof articleRow>): LibraryDocument {
  const whole = text ? splitArticle(text) : undefined;
  return {
    ...row,
    lead: whole?.lead || row.lead,
    body: whole?.body,
    date: year ? String(year) : null,
    licence: row.publisher.startsWith('Wiki') ? 'CC BY-SA' : undefined,
    importance: Math.min(1, 0.25 + Math.log1p(inlinks) / 10 + (vital ? 0.15 : 0) + (text ? 0.1 : 0)),
    point: lat !== undefined && lon !== undefined ? { lat, lon } : undefined,
  };
}

/** The names under which a photo may be shown. With a `place`, the name alone could mean something elsewhere. */
function photoNames(photo: z.infer<typeof photoRow>) {
  const place = nameKey(photo.place);
  if (photo.group.toLowerCase() !== 'city') return [{ key: place, place: '', rank: 0 }];
  const subject = nameKey(photo.subject ?? '');
  const sight = subject.replace(viewWords, '');
  const withoutCity = ` ${sight} `.replace(` ${place} `, ' ').trim();
  return [
    { key: place, place: '', rank: /skyline|panorama/.test(subject) ? 0 : 1 },
    { key: sight, place: sight === withoutCity ? place : '', rank: 1 },
    { key: withoutCity, place, rank: 2 },
  ].filter(({ key }) => key);
}

async function loadPhotos(db: Database, packDir: string, file: string) {
  const insert = db.prepare('INSERT INTO photos VALUES (@key, @place, @rank, @picture)');
  const pathInPack = cell.text
    .transform((path) => resolve(packDir, path.replaceAll('\\', '/')))
    .refine((path) => path.startsWith(packDir + sep) && existsSync(path), 'no such file in the pack');
  const size = cell.count.pipe(z.number().positive());
  for await (const photo of readCsv(file, photoRow.extend({ file: pathInPack, width: size, height: size }))) {
    const picture = JSON.stringify({
      url: pathToFileURL(photo.file).href,
      width: photo.width,
      height: photo.height,
      credit: creditLine(photo.author, photo.licence),
      sourceUrl: photo.source_url,
    });
    for (const name of photoNames(photo)) insert.run({ ...name, picture });
  }
}

export async function loadPack(db: Database, writer: ShelfWriter, packDir: string) {
  const { articles, photos, sights } = packFiles(packDir);
  if (!articles && !photos && !sights) {
    throw new PackError(packDir, undefined, 'holds no articles.jsonl, photos.csv or sights.csv. Check PACK_DIR');
  }
  if (photos) await loadPhotos(db, packDir, photos);
  if (sights) {
    const insert = db.prepare('INSERT OR IGNORE INTO points VALUES (?, ?, ?)');
    for await (const { title, lat, lon } of readCsv(sights, sightPointRow)) insert.run(nameKey(title), lat, lon);
  }
  if (articles) for await (const row of readJsonLines(articles, articleRow)) writer.add(toDocument(row));
}
