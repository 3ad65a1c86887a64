import { openingBlockId, withoutCitations, type Block, type BlockOf } from '@visual-ai-answer/contract';
import type { Passage } from '../../evidence/types.ts';
import { nameKey } from '../../text/words.ts';
import type { Writing } from '../answers/writer.ts';
import { closestSentences } from './closest.ts';
import { asOfSentence } from './freshness.ts';
import type { Research } from './research.ts';
import { quoteBlock, textBlock } from './text-block.ts';
import { askedMeasure } from './visuals/asked-measure.ts';
import { STEPS_FOLLOW } from './visuals/steps.ts';
import { wordingIn } from './wording.ts';

const MOST_QUOTES = 3;

/** A quote is the source's own words, so its date goes in a line of its own. */
export function sayAsOf({ claims = [] }: Block, { question, sources }: Research, { emit, now }: Writing): void {
  const sentence = asOfSentence(question, sources.citedBy(claims), now);
  if (sentence) emit(textBlock(sentence, 'as-of'));
}

function quoteOf(sentence: Passage, { sources }: Research): BlockOf<'text'> | undefined {
  sources.add(sentence);
  return quoteBlock(sentence.url, sentence.text, sources);
}

function quotesOf(found: Research): BlockOf<'text'>[] {
  const unsaid = closestSentences(found).filter(({ text }) => !found.lead?.payload.text.includes(text));
  // A dictionary's line adds nothing to the article of the same name.
  const byTitle = Map.groupBy(unsaid, ({ title }) => nameKey(title));
  return [...byTitle.values()].slice(0, MOST_QUOTES).flatMap(([best], at) => {
    const quote = best && quoteOf(best, found);
    return quote ? [{ ...quote, id: `quote-${at}`, title: best.title }] : [];
  });
}

/** What the subject's own text opens with. */
function definitionOf(found: Research): BlockOf<'text'> | undefined {
  const [subject] = found.scene.subjects;
  return subject?.description ? quoteOf({ ...subject.citation, text: subject.description }, found) : undefined;
}

function openingOver(detail: Block, found: Research): BlockOf<'text'> | undefined {
  if (detail.type === 'steps') return textBlock(STEPS_FOLLOW);
  if (detail.type !== 'comparison') return definitionOf(found);
  return textBlock(`Here is what the sources give for ${new Intl.ListFormat('en').format(detail.payload.columns)}.`);
}

/**
 * Without a model, the sources speak for themselves. Shows the opening, and returns the quotes that belong below
 * the pictures. A quote that is only the closest match says so.
 */
export function openWithoutModel(found: Research, detail: Block | undefined, writing: Writing): Block[] {
  const wording = wordingIn(found.question.language);
  // Words that a task shares with a text do not make that text its method.
  const quotes = detail || found.scene.shape === 'steps' ? [] : quotesOf(found);
  const closest = quotes[0] ?? (found.scene.shape === 'timeline' && !detail ? definitionOf(found) : undefined);
  const opening =
    found.lead ??
    (detail ? openingOver(detail, found) : askedMeasure(found.scene, found.sources)) ??
    (closest && { ...closest, id: openingBlockId, title: found.offer ? undefined : wording.closestMatch }) ??
    textBlock(found.sources.all.length > 0 ? wording.unanswered : wording.noSource);
  writing.emit({ type: 'sources', sources: found.sources.all });
  if (opening !== found.lead) writing.emit(opening);
  sayAsOf(opening, found, writing);
  const wordsOf = ({ payload }: BlockOf<'text'>) => withoutCitations(payload.text).slice(0, 60);
  return quotes.filter((quote) => wordsOf(quote) !== wordsOf(opening)).slice(0, MOST_QUOTES - 1);
}
