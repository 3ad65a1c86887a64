import { applyEdits, findEdits, readIdeas, writeIdeas, type Notice } from '@visual-ai-answer/contract';
import { findFigures } from '../../base/language/figures/figures.ts';
import { linesOf, unwrapped, withOwnOpening, withoutAfterword, withoutPreamble } from './chatter.ts';
import type { Job } from './job.ts';
import { respelledNames } from './names.ts';
import { tokensIn } from './parts.ts';

const MOST_NAMED = 5;

/** Small models run a list into one line. When no word is lost by it, the correction is put back on the text's lines. */
function onItsLines(corrected: string, text: string): string {
  if (linesOf(corrected).length >= linesOf(text).length) return corrected;
  const lettersOf = (words: string) => words.toLowerCase().replace(/\P{L}/gu, '');
  const laidOut = applyEdits(text, findEdits(text, corrected) ?? []);
  return lettersOf(laidOut) === lettersOf(corrected) ? laidOut : corrected;
}

/** A finished reply to `text`, without what the model put around it. */
export function resultOf({ skill }: Job, reply: string, text: string): string {
  if (typeof skill.size === 'number') return unwrapped((withoutPreamble(reply, text, true) ?? '').trim(), text);
  const bare = unwrapped(withOwnOpening(reply, text).trim(), text);
  const echoedFirst = skill.translates && bare.startsWith(`${text}\n`);
  const own = echoedFirst ? bare.slice(text.length).trim() : bare;
  const result = unwrapped(withoutAfterword(own, text, skill.size).trim(), text);
  return skill.view === 'edits' ? onItsLines(result, text) : result;
}

function missingFigures(text: string, result: string): string[] {
  const kept = new Set(findFigures(result, false).flatMap(({ readings }) => readings.map(({ value }) => value)));
  const digits = new Set(result.match(/\d+(?:[.,]\d+)*/g)?.map((number) => number.replace(/\D/g, '')));
  return findFigures(text, false)
    .filter(({ readings }) => !readings.some(({ value }) => kept.has(value)))
    .map(({ start, end }) => text.slice(start, end))
    .filter((figure) => /\d/.test(figure) && !digits.has(figure.replace(/\D/g, '')));
}

/** Whether a result that must keep every line of its text has lost lines, their numbers, or half of its length. */
export function dropsContent(text: string, result: string): boolean {
  // A line that stops in mid-sentence was only wrapped, and may be joined to the next.
  const units = linesOf(text.replace(/(?<=[\p{L},]) ?\r?\n(?=\p{L})/gu, ' '));
  const numbers = units.flatMap((line) => /^\W{0,4}(?:\p{L}+ )?\d{1,3}(?=[.):])/u.exec(line)?.[0].match(/\d+/) ?? []);
  return (
    linesOf(result).length < units.length ||
    (numbers.length > 1 && missingFigures(numbers.join('; '), result).length > 0) ||
    (tokensIn(text) > 60 && tokensIn(result) < tokensIn(text) * 0.5)
  );
}

export function isUntranslated({ skill }: Job, text: string, result: string): boolean {
  return Boolean(skill.translates) && result === text && (text.match(/\p{Ll}{2,}/gu)?.length ?? 0) > 2;
}

function listed(items: string[]): string {
  const more = items.length - MOST_NAMED;
  return items.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

interface Review {
  payload: { text: string; proposed?: string; names?: string[] };
  notice?: Notice;
}

/** The text keeps the writer's names and amounts; the model's changes to them are only proposed. */
function reviewCorrections(text: string, result: string): Review {
  const names = respelledNames(text, findEdits(text, result) ?? []);
  const edits = findEdits(text, result, names);
  if (!edits) {
    const message = 'The model rewrote the text instead of correcting it. Check names and amounts, or try again.';
    return { payload: { text: result }, notice: { code: 'rewritten', message } };
  }
  const safe = applyEdits(
    text,
    edits.filter(({ touches }) => !touches),
  );
  const held = edits
    .filter(({ touches }) => touches)
    .map(({ before, after }) => `“${before.trim()}” to “${after.trim()}”`);
  if (held.length === 0) return { payload: { text: safe } };
  const message = `Your names and amounts are kept. The model would change ${listed(held)}.`;
  return { payload: { text: safe, proposed: applyEdits(text, edits), names }, notice: { code: 'edits_held', message } };
}

/** The last look at a whole result: its final form, and what the user should check. */
export function review({ skill }: Job, text: string, result: string): Review {
  if (skill.view === 'edits') return reviewCorrections(text, result);
  if (skill.view === 'ideas')
    return { payload: { text: /^\s*(?:[-*•]|\d+\.) /m.test(result) ? writeIdeas(readIdeas(result)) : result } };

  const payload = { text: result };
  if (typeof skill.size === 'number') return { payload };
  if (/\?\s*$/.test(text) && !/[?？؟;\u037e՞]|か。|[\u0e00-\u0e7f]/.test(result) && skill.translates) {
    const message = 'Your text asks a question and this does not. The model may have answered it instead.';
    return { payload, notice: { code: 'answered', message } };
  }
  const missing = [...new Set(missingFigures(text, result))];
  if (missing.length === 0) return { payload };
  return {
    payload,
    notice: {
      code: 'figures_changed',
      message: `Check these figures, which are missing or written differently: ${listed(missing)}.`,
    },
  };
}
