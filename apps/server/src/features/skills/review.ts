import { applyEdits, correctedText, findEdits } from '@visual-ai-answer/contract';
import type { Correction, Draft, Notice, Skill } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../base/language/detect.ts';
import { findFigures } from '../../base/language/figures/figures.ts';
import { isWordInTitleCase, respelledNames } from './names.ts';
import { unwrapped } from './parts.ts';

const MOST_NAMED = 5;

export interface Review {
  draft: Draft;
  /** What the user should check. */
  notice?: Notice;
}

function missingFigures(text: string, result: string): string[] {
  const kept = new Set(findFigures(result, false).flatMap(({ readings }) => readings.map(({ value }) => value)));
  const digits = new Set(result.match(/\d+(?:[.,]\d+)*/g)?.map((number) => number.replace(/\D/g, '')));
  return findFigures(text, false)
    .filter(({ readings }) => !readings.some(({ value }) => kept.has(value)))
    .map(({ start, end }) => text.slice(start, end))
    .filter((figure) => /\d/.test(figure) && !digits.has(figure.replace(/\D/g, '')));
}

function listed(items: string[]): string {
  const more = items.length - MOST_NAMED;
  return items.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** A plain text has no italics, so the stars that a model puts around a title would be copied with it. */
export function withoutAddedEmphasis(result: string, text: string): string {
  return text.includes('*')
    ? result
    : result.replace(/(?<![\p{L}\d*])(\*{1,2})(\p{L}[^*\n]{0,200}?)(?<! )\1(?![\p{L}\d*])/gu, '$2');
}

function correctionsIn(text: string, result: string): Correction[] | undefined {
  const isEnglish = detectLanguage(text) === 'en';
  const names = isEnglish ? respelledNames(findEdits(text, result) ?? []) : [];
  return findEdits(text, result, names)?.map((edit) => {
    const touches = edit.touches === 'name' && isEnglish && isWordInTitleCase(edit, text) ? undefined : edit.touches;
    return { ...edit, touches, accepted: !touches };
  });
}

/** The text keeps the writer's names and amounts; the model's changes to them are only proposed. */
function reviewCorrections(text: string, result: string): Review {
  const corrections = correctionsIn(text, result);
  if (!corrections) {
    const message = 'The model rewrote the text instead of correcting it. Check names and amounts, or try again.';
    return { draft: { text: result }, notice: { code: 'rewritten', message } };
  }
  const draft = { text: correctedText(text, corrections), corrections };
  const held = corrections
    .filter(({ touches }) => touches)
    .map(({ before, after }) => `“${before.trim()}” to “${after.trim()}”`);
  if (held.length === 0) return { draft };
  const message = `Your names and amounts are kept. The model would change ${listed(held)}.`;
  return { draft: { ...draft, proposed: applyEdits(text, corrections) }, notice: { code: 'edits_held', message } };
}

function doubtAbout({ translates }: Skill, text: string, result: string): Notice | undefined {
  if (translates && result === unwrapped(text.trim()))
    return { code: 'unchanged', message: 'The text came back as it was. It may be in that language already.' };
  if (translates && /\?\s*$/.test(text) && !/[?？؟;\u037e՞]|か。|[\u0e00-\u0e7f]/.test(result)) {
    const message = 'Your text asks a question and this does not. The model may have answered it instead.';
    return { code: 'answered', message };
  }
  const missing = [...new Set(missingFigures(text, result))];
  if (missing.length === 0) return undefined;
  const message = `Check these figures, which are missing or written differently: ${listed(missing)}.`;
  return { code: 'figures_changed', message };
}

/** The last look at a result that follows its text. */
export function review(skill: Skill, text: string, reply: string): Review {
  const result = withoutAddedEmphasis(reply, text);
  if (skill.view === 'edits') return reviewCorrections(text, result);
  return { draft: { text: result }, notice: doubtAbout(skill, text, result) };
}
