import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { RunOptions } from '../../bench/support/figure.ts';

export function dataPath({ data }: RunOptions, file: string): string {
  if (!data) throw new Error('Name the folder of data sets: npm run eval -- --data FOLDER');
  return join(data, file);
}

export function readText(options: RunOptions, file: string): string {
  const bytes = readFileSync(dataPath(options, file));
  return (file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

export function readLines<Row>(options: RunOptions, file: string): Row[] {
  return readText(options, file)
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line) as Row);
}

/** Even rows are for tuning; figures are reported on the odd ones. */
export function halves<Row>(rows: Row[]): { tuning: Row[]; reported: Row[] } {
  return { tuning: rows.filter((_, index) => index % 2 === 0), reported: rows.filter((_, index) => index % 2 === 1) };
}
