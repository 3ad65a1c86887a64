import type { Answer, Step } from '@visual-ai-answer/contract';

/** While it runs, and once it has. */
const verbs: Record<string, [string, string] | undefined> = {
  search: ['Searching', 'Searched'],
  read: ['Reading', 'Read'],
  calculate: ['Calculating', 'Calculated'],
  convert: ['Converting', 'Converted'],
  dates: ['Counting', 'Counted'],
  weather: ['Checking', 'Checked'],
  time: ['Checking', 'Checked'],
};

export function verbOf({ tool, status }: Step): string {
  const [during, after] = verbs[tool] ?? ['Working', 'Done'];
  return status === 'done' ? after : during;
}

export const objectOf = ({ tool, label }: Step) => (tool === 'search' ? `“${label}”` : label);

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** What an answer is doing now: its latest running step, or else the model's own work. The question is not repeated. */
export function activityOf({ title, steps, sources, stage }: Answer): { verb: string; object?: string } {
  const running = steps?.findLast(({ status }) => status === 'running');
  if (running) return { verb: verbOf(running), object: running.label === title ? undefined : objectOf(running) };
  if (sources.length > 0)
    return { verb: 'Reading', object: counted(sources.length, sources[0]?.page ? 'page' : 'source') };
  return { verb: stage === 'searching' ? 'Searching' : 'Thinking' };
}
