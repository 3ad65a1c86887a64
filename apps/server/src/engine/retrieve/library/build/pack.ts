import { existsSync } from 'node:fs';
import { resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Database } from 'better-sqlite3';
import { z } from 'zod';
import { PackError } from '../../../../base/files.ts';
import { cell } from '../../../pack/cells.ts';
import { articleRow, packFiles, photoRow, sightPointRow } from '../../../pack/layout.ts';
import { readCsv, readJsonLines } from '../../../pack/rows.ts';
import { creditLine } from '../../../wikimedia/commons.ts';
import { extentOf } from '../../../wikimedia/extent.ts';
import type { Entry } from '../entry.ts';
import { indexWriter } from '../index-file.ts';
import { photoWriter } from '../photos.ts';

function toEntry(row: z.infer<typeof articleRow>): Entry {
  const { title, url, publisher, year, lead, text = lead, inlinks, vital, lat, lon, image, qid } = row;
  return {
    title,
    url,
    publisher,
    text: text.startsWith('==') ? `${lead}\n${text}` : text,
    date: year ? String(year) : null,
    licence: publisher.startsWith('Wiki') ? 'CC BY-SA' : undefined,
    importance: Math.min(1, Math.log1p(inlinks) / 8 + (vital ? 0.2 : 0)),
    point: lat !== undefined && lon !== undefined ? { lat, lon } : undefined,
    ...(publisher === 'Wikipedia' && { titles: [title], wiki: { title, language: 'en', image, qid } }),
  };
}

function readPhotos(file: string, packDir: string) {
  const pathInPack = cell.text
    .transform((path) => resolve(packDir, path.replaceAll('\\', '/')))
    .refine((path) => path.startsWith(packDir + sep) && existsSync(path), 'no such file in the pack');
  const size = cell.count.pipe(z.number().positive());
  return readCsv(file, photoRow.extend({ file: pathInPack, width: size, height: size }));
}

export async function build(db: Database, packDir: string): Promise<void> {
  const { articles, photos, sights } = packFiles(packDir);
  if (!articles && !photos && !sights) {
    throw new PackError(packDir, undefined, 'holds no articles.jsonl, photos.csv or sights.csv. Check PACK_DIR');
  }
  const [writer, addPhoto] = [indexWriter(db), photoWriter(db)];
  for await (const photo of photos ? readPhotos(photos, packDir) : []) {
    const { file, width, height, author, licence, source_url: sourceUrl } = photo;
    addPhoto(photo, { url: pathToFileURL(file).href, width, height, credit: creditLine(author, licence), sourceUrl });
  }
  for await (const sight of sights ? readCsv(sights, sightPointRow) : []) {
    writer.addPoint(sight.title, sight, extentOf(sight.geo_type));
  }
  for await (const row of articles ? readJsonLines(articles, articleRow) : []) writer.add(toEntry(row));
  writer.flush();
}
