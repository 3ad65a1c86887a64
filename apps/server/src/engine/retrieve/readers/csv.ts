import { CsvError, parse } from 'csv-parse/sync';
import { Unreadable } from '../unreadable.ts';
import { MAX_TEXT_CHARS, type Content, type RawFile } from './reader.ts';
import { read as readText } from './text.ts';

/** In a tie the first wins: "1,5;2,5" has decimal commas. */
const delimiters = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 50;

function rowsOf(text: string, delimiter: string, to?: number): string[][] {
  const options = { delimiter, to, ltrim: true, relax_quotes: true, relax_column_count: true };
  return parse(text, { ...options, skip_records_with_empty_values: true, skip_records_with_error: Boolean(to) });
}

/** The most rows that have the same number of cells, when that is more than one. */
function bodyOf(rows: string[][]): string[][] {
  const wide = rows.filter(({ length }) => length > 1);
  return [...Map.groupBy(wide, ({ length }) => length).values()].sort((a, b) => b.length - a.length)[0] ?? [];
}

function delimiterOf(text: string): string {
  const fits = delimiters.map((delimiter) => bodyOf(rowsOf(text, delimiter, SAMPLE_ROWS)).length);
  return delimiters[fits.indexOf(Math.max(...fits))] ?? ',';
}

const filled = (row: string[]) => row.filter(Boolean);

/** A row to a line. Values stay as they are written, so that no date or decimal comma is guessed at. */
export function read(file: RawFile): Content {
  const { text: saved } = readText(file);
  if (saved.length > MAX_TEXT_CHARS) return { text: saved };
  const [declaration = '', declared] = /^"?sep=(.)"?\n/i.exec(saved) ?? [];
  const text = saved.slice(declaration.length);
  try {
    const rows = rowsOf(text, declared ?? delimiterOf(text)).map((row) =>
      row.map((cell) => cell.replace(/\s+/g, ' ').trim()),
    );
    const widths = rows.slice(0, SAMPLE_ROWS).map((row) => filled(row).length);
    const headerAt = widths.findIndex((width) => width > Math.max(...widths) / 2);
    const titles = rows.slice(0, headerAt).map((row) => filled(row).join(' '));
    return { text: [...titles, ...rows.slice(headerAt).map((row) => row.join(' | '))].join('\n') };
  } catch (error) {
    throw error instanceof CsvError ? new Unreadable('a quotation mark in it is never closed') : error;
  }
}
