import { plainText } from '../../../../base/language/html.ts';

/** A schema.org node. Any of its values may be one or many, plain or a node. */
export type Thing = Record<string, unknown>;

const MAX_THINGS = 200;
const MAX_DEPTH = 6;
const holders = ['@graph', 'mainEntity', 'itemListElement', 'item', 'hasVariant', 'itemReviewed'];

const isThing = (value: unknown): value is Thing => typeof value === 'object' && value !== null;

export const many = (value: unknown): unknown[] => (value === undefined || value === null ? [] : [value].flat());
export const thingsOf = (value: unknown): Thing[] => many(value).filter(isThing);
export const isA = (thing: Thing, type: RegExp) => textsOf(thing['@type']).some((name) => type.test(name));

export function textsOf(value: unknown): string[] {
  return many(value).flatMap((each) => {
    const plain = isThing(each) ? (each.text ?? each.name ?? each['@value']) : each;
    return (typeof plain === 'string' || typeof plain === 'number' ? plainText(String(plain)) : '') || [];
  });
}

export const textOf = (value: unknown): string | undefined => textsOf(value)[0];

/** The standard asks for "1299.5", and pages also write "1,299.50" and "4,5". */
export function numberOf(value: unknown): number | undefined {
  const written = textOf(isThing(value) ? value.value : value) ?? '';
  const plain = /,\d\d?$/.test(written) ? written.replaceAll('.', '').replace(',', '.') : written.replaceAll(',', '');
  const number = Number.parseFloat(plain);
  return Number.isFinite(number) ? number : undefined;
}

function parse(script: string): unknown {
  try {
    // Line breaks inside strings are common, and not valid JSON.
    return JSON.parse(script.replace(/[\n\r\t]/g, ' '));
  } catch {
    return undefined;
  }
}

function within(value: unknown, depth: number): Thing[] {
  if (depth > MAX_DEPTH) return [];
  return thingsOf(value).flatMap((thing) => [thing, ...holders.flatMap((key) => within(thing[key], depth + 1))]);
}

/** What a page's JSON-LD scripts describe, lists and graphs opened. */
export function thingsIn(scripts: string[]): Thing[] {
  return scripts.flatMap((script) => within(parse(script), 0)).slice(0, MAX_THINGS);
}
