import { diffArrays } from 'diff/lib/diff/array.js';
import type { Edit } from './versions.ts';

/** Past this many changed words and spaces it is a rewrite, and comparing takes too long. */
const MOST_CHANGES = 1_000;

const UNSPACED = '\\u3040-\\u30ff\\u3400-\\u9fff\\u0e00-\\u0e7f';
const token = new RegExp(`\\s+|\\d+(?:[.,:]\\d+)*|(?:(?![${UNSPACED}])[\\p{L}\\p{M}]|['’](?=\\p{L}))+|[^]`, 'gu');
const line = /\s+|[^\n]+/g;

const isSpace = (text: string) => text.trim() === '';
const endsParagraph = (space: string) => /\n\s*\n/.test(space);
const areAlike = (a: string, b: string) => endsParagraph(a) === endsParagraph(b);
/** Phones type curly quotation marks and models write straight ones, which is no change. */
const straight = (text: string) => text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

export const endOf = ({ start, before }: Edit) => start + before.length;

/** Each stretch in which two texts differ, by default taking all white space for equal. Undefined when there are too many. */
export function differences(
  original: string,
  changed: string,
  unit = token,
  isSameSpace: typeof areAlike = () => true,
): Edit[] | undefined {
  const tokens = original.trim().match(unit) ?? [];
  const changes = diffArrays<string>(tokens, changed.trim().match(unit) ?? [], {
    comparator: (a, b) =>
      a === b ||
      (isSpace(a) && isSpace(b) && isSameSpace(a, b)) ||
      (a.length === b.length && straight(a) === straight(b)),
    maxEditLength: MOST_CHANGES,
  });
  if (!changes) return undefined;

  const edits: Edit[] = [];
  let position = original.length - original.trimStart().length;
  let next = 0;
  let open: Edit | undefined;
  for (const { added, removed, value, count } of changes) {
    const own = added ? '' : tokens.slice(next, (next += count)).join('');
    if (added || removed) {
      if (!open) edits.push((open = { start: position, before: '', after: '' }));
      open.before += own;
      if (added) open.after += value.join('');
    } else open = undefined;
    position += own.length;
  }
  return edits;
}

/** Changes that only a short word separates read better as one. */
const SHORT_GAP = /^ *\S{0,3} *$/;

/** What changed from one version to the next, for a reader: phrase by phrase, or line by line after a long rewrite. */
export function changesBetween(earlier: string, later: string): Edit[] {
  const whole = [{ start: 0, before: earlier, after: later }];
  const changes: Edit[] = [];
  for (const edit of differences(earlier, later, token, areAlike) ?? differences(earlier, later, line) ?? whole) {
    const last = changes.at(-1);
    const gap = last && earlier.slice(endOf(last), edit.start);
    if (last && gap && SHORT_GAP.test(gap)) {
      last.before += gap + edit.before;
      last.after += gap + edit.after;
    } else changes.push(edit);
  }
  return changes;
}
