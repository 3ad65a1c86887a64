import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { cell } from '../../pack/cells.ts';
import { readCsv } from '../../pack/rows.ts';
import {
  guideEntrySchema,
  guideFiles,
  guideTable,
  townEntrySchema,
  townFiles,
  type GuideEntry,
  type TownEntry,
} from './entry.ts';

const landmarkRow = z.object({
  name: cell.text,
  aliases: cell.text.optional(),
  kind: z.enum(['landmark', 'island', 'region']),
  country: cell.text,
  lat: cell.latitude,
  lon: cell.longitude,
});

function read<Content>(file: string, schema: z.ZodType<Content>): Content {
  try {
    return schema.parse(parse(readFileSync(file, 'utf8')));
  } catch (cause) {
    const problem = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    throw new Error(`guide/${basename(file)}: ${problem}`, { cause });
  }
}

/** Parses every file, which takes a second or two. The running server reads the copy in its gazetteer instead. */
export function readGuide(): GuideEntry[] {
  return guideFiles().map((file) => read(file, guideEntrySchema));
}

export function readTownEntries(): TownEntry[] {
  return townFiles().flatMap((file) => read(file, z.array(townEntrySchema)));
}

export function readLandmarks() {
  return readCsv(guideTable('landmarks'), landmarkRow);
}
