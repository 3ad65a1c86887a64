import { Readable } from 'node:stream';
import { CsvError, parse, type Info } from 'csv-parse';
import type { z } from 'zod';
import { PackError, readLines } from '../../base/files.ts';

const delimiters = [',', ';', '\t', '|'];
const maxLinesAboveHeader = 30;
const totalsLabel = /^(?:grand |sub)?totals?:?$/i;

function fieldName(written: string): string {
  return written
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** Blank values count as absent, so that a schema needs only `.optional()`. */
function checkRow<Schema extends z.ZodObject>(schema: Schema, fields: [string, unknown][], file: string, line: number) {
  const row: Record<string, unknown> = {};
  for (const [name, written] of fields) {
    const value = typeof written === 'string' ? written.trim() : written;
    if (value !== '' && value !== null && Object.hasOwn(schema.shape, name)) row[name] = value;
  }
  const result = schema.safeParse(row);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const name = String(issue?.path[0]);
  const problem = name in row ? `is ${JSON.stringify(row[name]).slice(0, 60)}: ${issue?.message}` : 'is missing';
  throw new PackError(file, line, `"${name}" ${problem}`);
}

/** One object a line. Throws a PackError at the first bad one. */
export async function* readJsonLines<Schema extends z.ZodObject>(file: string, schema: Schema) {
  let line = 0;
  let isEmpty = true;
  for await (const text of readLines(file)) {
    line += 1;
    if (!text.trim()) continue;
    let value: unknown;
    try {
      value = JSON.parse(text);
    } catch {
      throw new PackError(file, line, 'not valid JSON. Each line must hold one whole object');
    }
    if (typeof value !== 'object' || !value || Array.isArray(value)) {
      throw new PackError(file, line, 'each line must hold one object');
    }
    const fields = Object.entries(value).map(([name, field]): [string, unknown] => [fieldName(name), field]);
    isEmpty = false;
    yield checkRow(schema, fields, file, line);
  }
  if (isEmpty) throw new PackError(file, undefined, 'is empty. Save it again, or remove it');
}

/** Reads past title rows to the first line that names every required column, which also tells the delimiter. */
async function findHeader(lines: AsyncGenerator<string>, schema: z.ZodObject, file: string) {
  const required = Object.entries(schema.shape).flatMap(([name, type]) =>
    type.safeParse(undefined).success ? [] : name,
  );
  for (let line = 1; line <= maxLinesAboveHeader; line += 1) {
    const next = await lines.next();
    if (next.done) break;
    for (const delimiter of delimiters) {
      const columns = next.value.split(delimiter).map(fieldName);
      if (required.every((name) => columns.includes(name))) return { line, delimiter, columns };
    }
  }
  await lines.return(undefined);
  throw new PackError(file, 1, `found no header row with the columns ${required.join(', ')}`);
}

async function* inBatches(lines: AsyncIterable<string>) {
  let batch = '';
  for await (const line of lines) {
    batch += `${line}\n`;
    if (batch.length < 65_536) continue;
    yield batch;
    batch = '';
  }
  yield batch;
}

/** A table as a spreadsheet saves it. The schema's keys are column names in lower case with underscores. */
export async function* readCsv<Schema extends z.ZodObject>(file: string, schema: Schema) {
  const lines = readLines(file);
  const { line: headerLine, delimiter, columns } = await findHeader(lines, schema, file);
  const parser = parse({ delimiter, info: true, trim: true, relax_quotes: true, relax_column_count: true });
  try {
    const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(inBatches(lines)).compose(parser);
    for await (const { record, info } of records) {
      const line = headerLine + info.lines;
      const isRepeatedHeader = record.every((value, index) => fieldName(value) === columns[index]);
      if (isRepeatedHeader || totalsLabel.test(record[0] ?? '') || !record.some((value) => value.trim())) continue;
      if (record.slice(columns.length).some(Boolean)) {
        throw new PackError(
          file,
          line,
          `more values than columns. Put quotes around a value that holds "${delimiter}"`,
        );
      }
      const fields = columns.map((name, index): [string, unknown] => [name, record[index] ?? '']);
      yield checkRow(schema, fields, file, line);
    }
  } catch (error) {
    if (error instanceof CsvError) throw new PackError(file, headerLine + Number(error.lines), error.message);
    throw error;
  }
}
