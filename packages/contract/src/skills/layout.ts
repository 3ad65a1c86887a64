import { endOf } from './differences.ts';
import type { Edit } from './versions.ts';

const lineBreaks = /[^\S\n]{0,9}\n\s*/g;
const listMark = /^[ \t]*(?:[-*+•]|\d{1,3}[.)])[ \t]/gm;
/** A corrected link or email address leads nowhere. */
const address = /\b(?:https?:\/\/|www\.|[\w.+-]{1,64}@)\S*[\w/]/g;

/** The model's own line breaks are spaces, and a line that it puts before or after the text is no correction. */
function wordsOf(edit: Edit, original: string): string {
  const lines = edit.after.split(lineBreaks);
  if (!original.slice(0, edit.start).trim()) return lines.at(-1) ?? '';
  return original.slice(endOf(edit)).trim() ? lines.join(' ') : (lines[0] ?? '');
}

/**
 * An edit that takes in a line break, with the break put back in place of a space beside it. It may widen as far as
 * `from` and `to`. Undefined when it would remove a whole line.
 */
function aroundBreak(edit: Edit, original: string, from: number, to: number): Edit | undefined {
  const [lineBreak, ...others] = edit.before.match(lineBreaks) ?? [];
  if (!lineBreak) return edit;
  const [opens, closes] = [edit.before.startsWith(lineBreak), edit.before.endsWith(lineBreak)];
  const lead = original.slice(from, edit.start).endsWith(' ') ? ' ' : '';
  const tail = closes ? '' : (/^\S* ?/.exec(original.slice(endOf(edit), to))?.[0] ?? '');
  const [start, before, words] = [edit.start - lead.length, lead + edit.before + tail, lead + edit.after + tail];
  if (others.length > 0 || !words) return undefined;

  const space = opens ? words.indexOf(' ') : words.lastIndexOf(' ');
  // Only punctuation is left of the last line, and it moves up.
  if (space < 0) return /^\p{P}+$/u.test(tail) ? edit : undefined;
  const after = words.slice(0, space) + lineBreak + words.slice(space + 1);
  const { length } = lineBreak;
  if (closes && after.endsWith(lineBreak))
    return { start, before: before.slice(0, -length), after: after.slice(0, -length) };
  if (opens && space === 0) return { start: start + length, before: before.slice(length), after: after.slice(length) };
  return { start, before, after };
}

/** The edits as they can be made while the text keeps its line breaks, list marks and links. */
export function withinLayout(edits: Edit[], original: string): Edit[] {
  const marks = [...original.matchAll(listMark)];
  const fixed = [...marks, ...original.matchAll(address)];
  const isAllowed = (edit: Edit) =>
    edit.before !== edit.after &&
    marks.every(({ index }) => index !== edit.start) &&
    fixed.every(({ 0: text, index }) => endOf(edit) <= index || edit.start >= index + text.length);

  let from = 0;
  return edits.flatMap((edit, at) => {
    const to = edits[at + 1]?.start ?? original.length;
    const laidOut = aroundBreak({ ...edit, after: wordsOf(edit, original) }, original, from, to);
    from = endOf(laidOut ?? edit);
    return laidOut && isAllowed(laidOut) ? laidOut : [];
  });
}
