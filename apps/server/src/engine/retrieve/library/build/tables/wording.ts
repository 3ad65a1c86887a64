import type { Fact } from '../../../../wikimedia/facts.ts';

export const list = new Intl.ListFormat('en');
export const grouped = new Intl.NumberFormat('en').format;

/** The sentences that there are, one to a line. */
export function inLines(...sentences: unknown[]): string {
  return sentences.filter(Boolean).join('\n');
}

/** Those that have a value. */
export function factsOf(values: Record<string, string | false | undefined>): Fact[] {
  return Object.entries(values).flatMap(([label, value]) => (value ? { label, value } : []));
}

/** "The capital of Peru is Lima.", in the plural for several, and nothing for none. */
export function statement([one, several]: [string, string], of: string, values: string[]): string {
  if (values.length === 0) return '';
  return values.length === 1
    ? `The ${one} of ${of} is ${values[0]}.`
    : `The ${several} of ${of} are ${list.format(values)}.`;
}

/** "The largest planet is Jupiter." for the member that is at either end of its group, and nothing for the others. */
export function extremeOf(name: string, value: number, group: number[], [least, most]: [string, string]): string {
  if (value === Math.min(...group)) return `The ${least} is ${name}.`;
  return value === Math.max(...group) ? `The ${most} is ${name}.` : '';
}
