import { parse } from 'csv-parse/sync';
import type { RunOptions } from '../../bench/support/figure.ts';
import { readText } from '../support/data.ts';

export function readTable(options: RunOptions, file: string): Partial<Record<string, string>>[] {
  return parse(readText(options, file), { columns: true });
}
