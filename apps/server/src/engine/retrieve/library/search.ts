import { isComparison, inUsualWording } from '../question/intent.ts';
import { describeChunks } from '../ranking/features.ts';
import { withWholePhrases } from '../ranking/phrases.ts';
import { coverage, type Query } from '../ranking/query.ts';
import { answerChances } from '../ranking/ranker.ts';
import { onlyRelevant } from '../ranking/relevance.ts';
import { recordTestFor } from '../ranking/superlatives.ts';
import weights from '../ranking/weights.json' with { type: 'json' };
import type { Subject } from '../types.ts';
import { subjectsOf } from './answer-subjects.ts';
import { findCandidates } from './candidates.ts';
import { bareTitle } from './classify.ts';
import { leadOf } from './lead-reading.ts';
import { linkNames } from './link.ts';
import { namedReadings } from './named-readings.ts';
import { citationOf, openingOf, readCandidates, type Draft, type Reading } from './passages.ts';
import { readQuestion } from './read-question.ts';
import { loadDocument, type Shelf } from './shelf.ts';

export interface SearchRequest {
  /** The part of the question that asks. */
  text: string;
  language: string;
  /** The identities of the articles that a live search found for it, best first. */
  found?: string[];
  /** Takes every word as it is written. */
  asTyped?: boolean;
}

export interface LibraryFindings {
  query: Query;
  /** Best first. */
  drafts: Draft[];
  /** A sentence of the first draft that clearly answers. */
  lead?: string;
  subjects: Subject[];
  namesLivingPerson: boolean;
}

const maxPassages = 5;
const maxExcerpts = 30;
const maxSubjects = 3;
const leastChanceBesideLead = 0.1;

/** Everything up to the ranking, which is also what the ranker is fitted on. */
export function shortlist(shelves: Shelf[], { text, language, found = [], asTyped }: SearchRequest) {
  const { query, words } = readQuestion(shelves, inUsualWording(text), language, !asTyped);
  const links = linkNames(shelves, query, words, language);
  const foundDocuments = found.flatMap(
    (identity) => shelves.map((shelf) => loadDocument(shelf, shelf.idOf(identity))).findLast(Boolean) ?? [],
  );
  const candidates = withWholePhrases(query, findCandidates(shelves, query, links, foundDocuments, language));
  return { query, chunks: describeChunks(query, onlyRelevant(query, candidates, language)) };
}

/** "Persian" names the article "Persian language" too. */
function isNamedIn(sentence: string, { candidate }: Reading): boolean {
  const name = bareTitle(candidate.document.title).replace(/ language$/, '');
  return new RegExp(`(?<!^|\\p{Lu}\\p{Ll}+ )\\b${RegExp.escape(name)}(?!\\p{L}| \\p{Lu}|['’]s)`, 'u').test(sentence);
}

/** Many texts tell of a record that was, or of the runners-up, and they outnumber the one on its holder. */
function recordHolders(query: Query, readings: Reading[]): Reading[] {
  const statesRecord = recordTestFor(query.text);
  if (!statesRecord) return [];
  return readings.filter(({ candidate }) =>
    candidate.chunks.some(({ sentences }) =>
      sentences.some(({ text, match }) => coverage(query, match) > 0.85 && statesRecord(text)),
    ),
  );
}

export function searchLibrary(shelves: Shelf[], request: SearchRequest): LibraryFindings {
  const { query, chunks } = shortlist(shelves, request);
  const readings = readCandidates(query, chunks, answerChances(weights, chunks));
  const named = namedReadings(query, readings).slice(0, maxSubjects);
  const lead = request.language === 'en' ? leadOf(query, readings, named) : undefined;

  const liveFirst = readings.filter(
    ({ candidate }) => candidate.foundAt !== undefined && (candidate.foundAt === 0 || request.language !== 'en'),
  );
  const sides = isComparison(query.text) && named.length > 1 ? named : [];
  const isNamesake = (reading: Reading) =>
    !named.includes(reading) &&
    named.some(
      ({ candidate: chosen }) =>
        chosen.link?.mention === reading.candidate.link?.mention && chosen.coverage > reading.candidate.coverage + 0.15,
    );
  // A pack can hold one article under several titles.
  const isCopy = (reading: Reading, at: number) =>
    readings.slice(0, at).some((other) => openingOf(other) === openingOf(reading));
  // Beside a sentence that answers, a text that merely shares the question's words is noise.
  const isNoise = (reading: Reading) =>
    lead &&
    reading.chance < leastChanceBesideLead &&
    !named.some(({ candidate }) => candidate.link?.mention === reading.candidate.link?.mention) &&
    !isNamedIn(lead.sentence, reading);
  const ranked = readings.filter((reading, at) => !isNamesake(reading) && !isCopy(reading, at) && !isNoise(reading));
  const chosen = [
    ...new Set([
      ...(lead ? [lead.reading] : []),
      ...sides,
      ...recordHolders(query, ranked).slice(0, 2),
      ...named.filter(({ candidate }) => (candidate.link?.mention.share ?? 0) > 0.5),
      ...(request.language === 'en' ? ranked.slice(0, 2) : []),
      ...liveFirst,
      ...ranked.slice(0, 3),
      ...named.slice(0, 1),
      ...ranked,
    ]),
  ].slice(0, maxPassages);
  const drafts = chosen.map((reading) => {
    // Both sides of a comparison deserve equal room, whichever the ranker prefers.
    const scale = sides.includes(reading) || liveFirst.includes(reading) ? Math.max(1, 0.3 / reading.chance) : 1;
    const excerpts = reading.excerpts.map((excerpt) => ({
      ...excerpt,
      worth: excerpt.text === lead?.sentence ? 1 : excerpt.worth * scale,
    }));
    return {
      ...citationOf(reading.candidate.document),
      excerpts: excerpts.sort((a, b) => b.worth - a.worth).slice(0, maxExcerpts),
    };
  });

  return {
    query,
    drafts,
    lead: lead?.sentence,
    subjects: subjectsOf(shelves, { query, language: request.language, named, lead }),
    namesLivingPerson: named.some(({ candidate }) => candidate.document.living),
  };
}
