import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { guideEntrySchema, guideFiles, townEntrySchema, townFiles, type GuideEntry, type TownEntry } from './entry.ts';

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
