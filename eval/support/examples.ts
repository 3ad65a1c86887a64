import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { readText } from './data.ts';

/** Model-written and model-labelled: a file for each label, with a text a line. " | " stands for a line break. */
export function examplesOf(topic: 'doses' | 'help'): Record<'text' | 'label', string>[] {
  const data = join(import.meta.dirname, '..', topic, 'examples');
  return readdirSync(data).flatMap((file) =>
    readText({ data }, file)
      .trim()
      .split('\n')
      .map((line) => ({ text: line.replace(' | ', '\n'), label: parse(file).name })),
  );
}
