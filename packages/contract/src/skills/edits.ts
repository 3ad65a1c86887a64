import { differences, endOf } from './differences.ts';
import { withinLayout } from './layout.ts';
import { touchedBy } from './touches.ts';
import type { Edit } from './versions.ts';

const swapsOneWord = ({ before, after }: Edit) => /^\S+$/.test(before) && /^\S+$/.test(after);
/** Taking only one of a removal and the insertion beside it would give "5pm p.m.". */
const replaces = (first: Edit, second: Edit) => (!first.after && !second.before) || (!first.before && !second.after);

/** How far a word may move and still be one change. */
const MOVE_CHARS = 30;

const wordsIn = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? [];
const handsWord = (from: Edit, to: Edit) => wordsIn(from.before).some((word) => wordsIn(to.after).includes(word));

/** Taking half of a move would give "Tom and Tom". A name that only moves is kept, unless two words change places. */
function withWholeMoves(edits: Edit[], original: string, names: readonly string[]): Edit[] {
  const result: Edit[] = [];
  for (const edit of edits) {
    const last = result.at(-1);
    const gap = original.slice(last ? endOf(last) : edit.start, edit.start);
    const ways = last ? [handsWord(last, edit), handsWord(edit, last)].filter(Boolean).length : 0;
    if (last && ways > 0 && gap.length <= MOVE_CHARS && !/[\n.!?]/.test(gap)) {
      const swapped = ways > 1 ? (last.touches ?? edit.touches) : undefined;
      last.before += gap + edit.before;
      last.after += gap + edit.after;
      last.touches = swapped ?? touchedBy(last, original, names);
    } else result.push(edit);
  }
  return result;
}

/** Changes that are only a space apart belong together, unless each swaps one word for another. */
function joined(edits: Edit[], original: string, names: readonly string[]): Edit[] {
  const result: Edit[] = [];
  for (const edit of edits) {
    const last = result.at(-1);
    const adjoins = last && original.slice(endOf(last), edit.start) === ' ';
    if (adjoins && (replaces(last, edit) || !(edit.touches || last.touches || [last, edit].every(swapsOneWord)))) {
      last.before += ` ${edit.before}`;
      last.after += ` ${edit.after}`;
      last.touches = touchedBy(last, original, names);
    } else result.push(edit);
  }
  return result;
}

const countWords = (text: string) => text.match(/\S+/g)?.length ?? 0;

function isRewrite(original: string, corrected: string, found: Edit[]): boolean {
  const words = Math.max(countWords(original), countWords(corrected));
  const kept = applyEdits(
    original,
    found.map((edit) => ({ ...edit, after: ' ' })),
  );
  return words > 8 && countWords(kept) < words * 0.3;
}

/**
 * The edits that lead from a text to its corrected form, on the text's own lines and without any to its list marks or
 * links. Undefined when the two have too little in common to be the same text.
 * @param names Words to take for names, besides those that are capitalised inside a sentence.
 */
export function findEdits(original: string, corrected: string, names: readonly string[] = []): Edit[] | undefined {
  const found = differences(original, corrected);
  if (!found || isRewrite(original, corrected, found)) return undefined;
  const edits = withinLayout(found, original).map((edit) => ({ ...edit, touches: touchedBy(edit, original, names) }));
  return joined(withWholeMoves(edits, original, names), original, names);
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
