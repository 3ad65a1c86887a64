import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { guideEntrySchema, guideFiles, type GuideEntry } from './entry.ts';

function readEntry(file: string): GuideEntry {
  try {
    return guideEntrySchema.parse(parse(readFileSync(file, 'utf8')));
  } catch (cause) {
    const problem = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    throw new Error(`guide/${basename(file)}: ${problem}`, { cause });
  }
}

/** Parses every file, which takes a second or two. The running server reads the copy in its gazetteer instead. */
export function readGuide(): GuideEntry[] {
  return guideFiles().map(readEntry);
}
