import { diffArrays } from 'diff/lib/diff/array.js';
import { touchedBy } from './touches.ts';

/** Replaces `before`, which stands at `start` in the original, by `after`. */
export interface Edit {
  start: number;
  before: string;
  after: string;
  /** Such an edit is offered, but not made unless the writer accepts it. */
  touches?: 'amount' | 'name';
}

/** Past this many changed words and spaces it is a rewrite, and comparing takes too long. */
const MOST_CHANGES = 1_000;

const UNSPACED = '\\u3040-\\u30ff\\u3400-\\u9fff\\u0e00-\\u0e7f';
const token = new RegExp(`\\s+|\\d+(?:[.,:]\\d+)*|(?:(?![${UNSPACED}])[\\p{L}\\p{M}]|['’](?=\\p{L}))+|[^]`, 'gu');

const isSpace = (text: string) => text.trim() === '';
/** Phones type curly quotation marks and models write straight ones, which is no correction. */
const straight = (text: string) => text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
const lineBreaksIn = (text: string) => text.match(/\n\s*/g)?.length ?? 0;

function keepsLayout({ start, before, after }: Edit, original: string): boolean {
  const lineStart = original.lastIndexOf('\n', start - 1) + 1;
  const mark = /^[ \t]*(?:[-*+•]|\d{1,3}[.)])[ \t]/.exec(original.slice(lineStart, lineStart + 20))?.[0] ?? '';
  return start >= lineStart + mark.length && lineBreaksIn(before) === lineBreaksIn(after);
}

const address = /\b(?:https?:\/\/|www\.|[\w.+-]{1,64}@)\S*[\w/]/g;

/** A corrected link or email address leads nowhere. */
function sparesAddresses({ start, before }: Edit, addresses: RegExpExecArray[]): boolean {
  return addresses.every(({ 0: text, index }) => start + before.length <= index || start >= index + text.length);
}

const swapsOneWord = ({ before, after }: Edit) => /^\S+$/.test(before) && /^\S+$/.test(after);
/** Taking only one of a removal and the insertion beside it would give "5pm p.m.". */
const replaces = (first: Edit, second: Edit) => (!first.after && !second.before) || (!first.before && !second.after);

/** Changes that are only a space apart belong together, unless each swaps one word for another. */
function joined(edits: Edit[], original: string, names: readonly string[]): Edit[] {
  const result: Edit[] = [];
  for (const edit of edits) {
    const last = result.at(-1);
    const adjoins = last && original.slice(last.start + last.before.length, edit.start) === ' ';
    if (adjoins && (replaces(last, edit) || !(edit.touches || last.touches || [last, edit].every(swapsOneWord)))) {
      last.before += ` ${edit.before}`;
      last.after += ` ${edit.after}`;
      last.touches = touchedBy(last, original, names);
    } else result.push(edit);
  }
  return result;
}

/**
 * The edits that lead from a text to its corrected form, leaving out those that would change its line breaks, list
 * marks or links. Undefined when the two have too little in common to be the same text.
 * @param names Words to take for names, besides those that are capitalised inside a sentence.
 */
export function findEdits(original: string, corrected: string, names: readonly string[] = []): Edit[] | undefined {
  const tokens = original.trim().match(token) ?? [];
  const changes = diffArrays<string>(tokens, corrected.trim().match(token) ?? [], {
    comparator: (a, b) =>
      a === b || (isSpace(a) && isSpace(b)) || (a.length === b.length && straight(a) === straight(b)),
    maxEditLength: MOST_CHANGES,
  });
  if (!changes) return undefined;

  const edits: Edit[] = [];
  let position = original.length - original.trimStart().length;
  let next = 0;
  let keptWords = 0;
  let open: Edit | undefined;
  for (const { added, removed, value, count } of changes) {
    const own = added ? [] : tokens.slice(next, (next += count));
    if (added || removed) {
      if (!open) edits.push((open = { start: position, before: '', after: '' }));
      open[added ? 'after' : 'before'] += (added ? value : own).join('');
    } else {
      open = undefined;
      keptWords += own.filter((text) => !isSpace(text)).length;
    }
    position += own.join('').length;
  }
  const words = Math.max(...[original, corrected].map((text) => text.split(/\s+/).length));
  if (words > 8 && keptWords < words * 0.3) return undefined;

  const addresses = [...original.matchAll(address)];
  const allowed = edits.filter((edit) => keepsLayout(edit, original) && sparesAddresses(edit, addresses));
  return joined(
    allowed.map((edit) => ({ ...edit, touches: touchedBy(edit, original, names) })),
    original,
    names,
  );
}

export function applyEdits(original: string, edits: Edit[]): string {
  let position = 0;
  let text = '';
  for (const { start, before, after } of edits) {
    text += original.slice(position, start) + after;
    position = start + before.length;
  }
  return text + original.slice(position);
}
