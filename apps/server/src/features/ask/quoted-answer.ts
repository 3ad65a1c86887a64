import { openingBlockId, withoutCitations, type Block, type BlockOf, type Source } from '@visual-ai-answer/contract';
import { wantedAnswer, type Wanted } from '../../evidence/question/intent.ts';
import { focusOf } from '../../evidence/question/understand.ts';
import { framingTerms, synonymsOf } from '../../evidence/ranking/synonyms.ts';
import { splitSentences } from '../../text/sentences.ts';
import { nameKey, terms } from '../../text/words.ts';
import type { Writing } from '../answers/writer.ts';
import { asOfSentence } from './freshness.ts';
import { mayQuote } from './medicine.ts';
import type { Research } from './research.ts';
import { quoteBlock, textBlock } from './text-block.ts';
import { askedMeasure } from './visuals/asked-measure.ts';
import { STEPS_FOLLOW } from './visuals/steps.ts';
import { wordingIn } from './wording.ts';

const MOST_QUOTES = 3;
const SOURCES_READ = 5;
/** The share of a question's words that a sentence, with its title, must hold to be shown at all. */
const LEAST_COVERAGE = 0.7;

/** What a sentence needs in order to be that kind of answer. */
const marksOf: Partial<Record<Wanted, RegExp>> = {
  date: /\b\d{3,4}\b|\bcentury\b/,
  quantity: /\d[\d,.]* ?(?:[a-z%°]|\.?$)|\b(?:two|three|four|five|six|seven|eight|nine|ten|hundred|thousand|million)\b/,
  explanation: /\b(?:because|caused? (?:\w+ )?by|due to|results? (?:from|of)|by \w+ing|so that|why|when)\b/,
  person: /\b(?:by|was|is) (?:the )?(?:\p{Ll}+ ){0,3}\p{Lu}/u,
  place: /\b(?:in|at|near) (?:the )?\p{Lu}/u,
};

interface Candidate {
  source: Source;
  sentence: string;
  score: number;
}

/** The sentences of the best sources that speak to the question, best first. */
function closestSentences({ question, sources, scene, medical, lead }: Research): Candidate[] {
  const asking = focusOf(question.text);
  const wanted = wantedAnswer(asking);
  const asked = [...new Set(terms(asking))].filter((term) => !framingTerms.has(term));
  const isOwn = ({ url }: Source) => scene.subjects.some((each) => [each.url, each.citation.url].includes(url));
  const shareIn = (text: string) => {
    const held = new Set(terms(text));
    const isHeld = (term: string) => [term, ...synonymsOf(term)].some((form) => held.has(form));
    return asked.filter(isHeld).length / (asked.length || 1);
  };

  const candidates = sources.all.slice(0, SOURCES_READ).flatMap((source, rank) =>
    splitSentences(source.passage).flatMap((written, position) => {
      const sentence = written.replace(/^… | …$/g, '');
      // A question in another language shares only its names with the text.
      const coverage = question.language !== 'en' && rank === 0 ? 1 : shareIn(`${source.title} ${sentence}`);
      const isFit = marksOf[wanted]?.test(sentence) ?? position === 0;
      // After a gap, "she" may be anybody.
      const isWhole =
        /^[\p{L}\d"“].{15,420}[.。।]["”]?$/u.test(sentence) && !/^… (?:He|She|They|His|Her|This|Both)\b/.test(written);
      if (coverage < LEAST_COVERAGE || !isWhole || (medical && !mayQuote(source.url, sentence))) return [];
      // A date or an amount is either there or not.
      if (!isFit && (wanted === 'date' || wanted === 'quantity')) return [];
      const isAside = lead !== undefined || source.publisher === 'WordNet' || coverage < 1 || (rank > 0 && !isFit);
      if (isAside && !isOwn(source)) return [];
      const score =
        coverage +
        (isFit ? 0.4 : 0) +
        (isOwn(source) ? 0.3 : 0) -
        (source.publisher === 'WordNet' ? 0.3 : 0) -
        0.12 * rank -
        0.02 * position;
      return [{ source, sentence, score }];
    }),
  );
  return candidates.sort((a, b) => b.score - a.score);
}

/** A quote is the source's own words, so its date goes in a line of its own. */
export function sayAsOf({ claims = [] }: Block, { question, sources }: Research, { emit, now }: Writing): void {
  const sentence = asOfSentence(question, sources.citedBy(claims), now);
  if (sentence) emit(textBlock(sentence, 'as-of'));
}

function quotesOf(found: Research): BlockOf<'text'>[] {
  const isNew = ({ sentence }: Candidate) => !found.lead?.payload.text.includes(sentence);
  // A dictionary's line adds nothing to the article of the same name.
  const byTitle = Map.groupBy(closestSentences(found).filter(isNew), ({ source }) => nameKey(source.title));
  return [...byTitle.values()].slice(0, MOST_QUOTES).flatMap(([best]) => {
    const claim = best && found.sources.cite(best.source.url, best.sentence);
    return claim ? [{ ...quoteBlock(claim, `quote-${best.source.n}`), title: best.source.title }] : [];
  });
}

/** What the subject's own text opens with. */
function definitionOf({ scene, sources }: Research): BlockOf<'text'> | undefined {
  const [{ citation, description } = {}] = scene.subjects;
  if (!citation || !description) return undefined;
  sources.add({ ...citation, text: description });
  const claim = sources.cite(citation.url, description);
  return claim && quoteBlock(claim);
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
  if (opening !== found.lead) {
    writing.emit({ type: 'sources', sources: found.sources.all });
    writing.emit(opening);
  }
  sayAsOf(opening, found, writing);
  const wordsOf = ({ payload }: BlockOf<'text'>) => withoutCitations(payload.text).slice(0, 60);
  return quotes.filter((quote) => wordsOf(quote) !== wordsOf(opening)).slice(0, MOST_QUOTES - 1);
}
