import { diffArrays } from 'diff/lib/diff/array.js';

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
const amountWord =
  /\d+(?:[.,:]\d+)*|[$€£¥₹%]|\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|for|fif|six|seven|eigh|nine|twen)(?:teen|ty)|hundred|thousand|[mb]illion|euro|dollar|pound|cent)(?=s?\b)/gi;

const isSpace = (text: string) => text.trim() === '';
const lineBreaksIn = (text: string) => text.match(/\n\s*/g)?.length ?? 0;
const amountsIn = (text: string) =>
  text.match(amountWord)?.map((word) => word.toLowerCase().replace(/,(?=\d{3})/g, '')) ?? [];

function touchedBy({ start, before, after }: Edit, original: string): Edit['touches'] {
  const lead = original.slice(Math.max(0, start - 12), start);
  const amounts = amountsIn(before);
  if ((amounts.length > 0 || /\d/.test(after)) && amounts.join() !== amountsIn(after).join()) return 'amount';
  if (/\d ?$/.test(lead) && /^(?:[kmµ]?[glm]|[kmMG][WB])$/.test(before)) return 'amount';

  const kept = after.toLowerCase().split(/[^\p{L}\p{M}]+/u);
  for (const { 0: word, index } of before.matchAll(/\p{Lu}[\p{L}\p{M}]+/gu)) {
    const earlier = (start <= 12 ? '\n' : '') + lead + before.slice(0, index);
    const opensSentence = /(?:\n|(?<!\b(?:Mr|Ms|Mrs|Dr|Prof|St))[.!?:])[^\p{L}]*$/u.test(earlier);
    if (!opensSentence && !kept.includes(word.toLowerCase())) return 'name';
  }
  return undefined;
}

function keepsLayout({ start, before, after }: Edit, original: string): boolean {
  const lineStart = original.lastIndexOf('\n', start - 1) + 1;
  const mark = /^[ \t]*(?:[-*+•]|\d{1,3}[.)])[ \t]/.exec(original.slice(lineStart, lineStart + 20))?.[0] ?? '';
  return start >= lineStart + mark.length && lineBreaksIn(before) === lineBreaksIn(after);
}

const swapsOneWord = ({ before, after }: Edit) => /^\S+$/.test(before) && /^\S+$/.test(after);

/** Changes that are only a space apart belong together, unless each swaps one word for another. */
function joined(edits: Edit[], original: string): Edit[] {
  const result: Edit[] = [];
  for (const edit of edits) {
    const last = result.at(-1);
    const adjoins = last && original.slice(last.start + last.before.length, edit.start) === ' ';
    if (adjoins && !edit.touches && !last.touches && !(swapsOneWord(last) && swapsOneWord(edit))) {
      last.before += ` ${edit.before}`;
      last.after += ` ${edit.after}`;
    } else result.push(edit);
  }
  return result;
}

/**
 * The edits that lead from a text to its corrected form, leaving out those that would change its line breaks or
 * list marks. Undefined when the two have too little in common to be the same text.
 */
export function findEdits(original: string, corrected: string): Edit[] | undefined {
  const tokens = original.trim().match(token) ?? [];
  const changes = diffArrays<string>(tokens, corrected.trim().match(token) ?? [], {
    comparator: (a, b) => a === b || (isSpace(a) && isSpace(b)),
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

  const allowed = edits.filter((edit) => keepsLayout(edit, original));
  return joined(
    allowed.map((edit) => ({ ...edit, touches: touchedBy(edit, original) })),
    original,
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
