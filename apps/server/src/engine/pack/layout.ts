import { z } from 'zod';
import { cell } from './cells.ts';
import { findPackFile } from '../../base/files.ts';

export const articleRow = z.object({
  title: cell.text,
  url: cell.url,
  publisher: cell.text.default('Wikipedia'),
  year: cell.count.optional(),
  lead: cell.text,
  /** The whole article, with `== Headings ==`. */
  text: cell.text.optional(),
  inlinks: cell.count.default(0),
  vital: cell.flag.default(false),
  lat: cell.latitude.optional(),
  lon: cell.longitude.optional(),
  image: cell.text.optional(),
  qid: cell.text.optional(),
});

export const photoRow = z.object({
  file: cell.text,
  /** In the group `city`, `subject` is something in the city `place`. In any other, the photo shows `place` itself. */
  group: cell.text.default('article'),
  place: cell.text,
  subject: cell.text.optional(),
  width: cell.count,
  height: cell.count,
  author: cell.text,
  licence: cell.text,
  source_url: cell.url,
});

export const sightPointRow = z.object({
  title: cell.text,
  lat: cell.latitude,
  lon: cell.longitude,
  geo_type: cell.text.optional(),
});

export function packFiles(packDir: string) {
  return {
    articles: findPackFile(packDir, 'articles.jsonl'),
    photos: findPackFile(packDir, 'photos.csv'),
    sights: findPackFile(packDir, 'sights.csv'),
  };
}
