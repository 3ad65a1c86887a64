import { cutToBudget, type Draft } from './library/passages.ts';
import type { LibraryFindings } from './library/search.ts';
import { isMedical, timeliness } from './question/intent.ts';
import type { RankedResult } from './ranking/web.ts';
import type { Findings, Passage, Question } from './types.ts';

export interface Quote {
  draft: Draft;
  sentence: string;
}

const maxPassages = 6;
const libraryPassagesBesideResults = 2;

function pageOf(url: string): string {
  return url.replace(/^https?:\/\/|\.m(?=\.wikipedia)|%2C|,/g, '');
}

/** The sentence to show before the model speaks. */
export function chooseQuote(
  question: Question,
  held: LibraryFindings,
  results: RankedResult[],
  now: Date,
): Quote | undefined {
  const quoted = results.find(({ lead }) => lead);
  if (quoted?.lead) return { draft: quoted.draft, sentence: quoted.lead };
  const [draft] = held.drafts;
  if (!draft || !held.lead || (isMedical(question.text) && !/^(?:what|define)/.test(held.query.text))) return undefined;
  const pace = timeliness(held.query.text, now.getUTCFullYear());
  const isCurrent = draft.date === now.toISOString().slice(0, 10);
  const mayBeOvertaken = pace === 'volatile' || (pace === 'drifting' && results.length > 0);
  return mayBeOvertaken && !isCurrent ? undefined : { draft, sentence: held.lead };
}

/** The passage of a quote that is shown before the other evidence is in, and so can no longer change. */
export function fixQuote({ draft, sentence }: Quote, maxChars: number): Findings['lead'] {
  const [passage] = cutToBudget([keepingSentence(draft, sentence)], maxChars / 3);
  return passage?.text.includes(sentence) ? { passage, sentence } : undefined;
}

function keepingSentence(draft: Draft, sentence: string): Draft {
  return {
    ...draft,
    excerpts: draft.excerpts.map((excerpt) => (excerpt.text === sentence ? { ...excerpt, worth: 1 } : excerpt)),
  };
}

function inOrder(question: Question, held: Draft[], results: Draft[]): Draft[] {
  // The library's copy of a page has more of it, but a search result may be newer.
  const isBetterHeld = (result: Draft) =>
    held.some(({ url, date }) => pageOf(url) === pageOf(result.url) && (date?.length ?? 0) > 4);
  const fromSearch = results.filter((result) => !isBetterHeld(result));
  const fromLibrary = held.filter(({ url }) => !fromSearch.some((result) => pageOf(result.url) === pageOf(url)));
  const searchCount = maxPassages - Math.min(libraryPassagesBesideResults, fromLibrary.length);
  const searchFirst = question.aboutNow || isMedical(question.text) ? searchCount : 1;
  const chosen = fromSearch.slice(0, searchCount);
  return [
    ...chosen.slice(0, searchFirst),
    ...fromLibrary.slice(0, 1),
    ...chosen.slice(searchFirst),
    ...fromLibrary.slice(1),
  ];
}

interface Material {
  question: Question;
  held: LibraryFindings;
  results: RankedResult[];
  maxChars: number;
  quote?: Quote;
  /** A lead that was already shown. */
  shown?: Findings['lead'];
}

/** The passages for the model, best first and within the budget. */
export function mergeEvidence({
  question,
  held,
  results,
  maxChars,
  quote,
  shown,
}: Material): Pick<Findings, 'passages' | 'lead'> {
  const first = shown?.passage ?? quote?.draft;
  const others = inOrder(
    question,
    held.drafts,
    results.map(({ draft }) => draft),
  )
    .filter(({ url }) => !first || pageOf(url) !== pageOf(first.url))
    .slice(0, maxPassages - (first ? 1 : 0));
  if (shown)
    return { passages: [shown.passage, ...cutToBudget(others, maxChars - shown.passage.text.length)], lead: shown };
  if (!quote) return { passages: cutToBudget(others, maxChars) };
  const passages: Passage[] = cutToBudget([keepingSentence(quote.draft, quote.sentence), ...others], maxChars);
  const [passage] = passages;
  return { passages, lead: passage?.text.includes(quote.sentence) ? { passage, sentence: quote.sentence } : undefined };
}
