import { terms } from '../../text/words.ts';
import { isComparison, withImpliedScope } from '../question/intent.ts';
import { describeChunks } from '../ranking/features.ts';
import { findLead } from '../ranking/lead.ts';
import { isSureMatch, type Query } from '../ranking/query.ts';
import { answerChances } from '../ranking/ranker.ts';
import { recordLead } from '../ranking/record-lead.ts';
import { isSmallTown, onlyRelevant } from '../ranking/relevance.ts';
import weights from '../ranking/weights.json' with { type: 'json' };
import type { Subject } from '../types.ts';
import { findCandidates, type Candidate } from './candidates.ts';
import { linkNames, type Link } from './link.ts';
import { citationOf, readCandidates, type Draft, type Reading } from './passages.ts';
import { readQuestion } from './read-question.ts';
import { loadDocument, type Shelf } from './shelf.ts';
import { describeSubject } from './subjects.ts';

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

/** Everything up to the ranking, which is also what the ranker is fitted on. */
export function shortlist(shelves: Shelf[], { text, language, found = [], asTyped }: SearchRequest) {
  const { query, words } = readQuestion(shelves, withImpliedScope(text), language, !asTyped);
  const links = linkNames(shelves, query, words, language);
  const foundDocuments = found.flatMap(
    (identity) => shelves.map((shelf) => loadDocument(shelf, shelf.idOf(identity))).findLast(Boolean) ?? [],
  );
  const candidates = onlyRelevant(query, findCandidates(shelves, query, links, foundDocuments, language), language);
  return { query, chunks: describeChunks(query, candidates) };
}

/** "Fukushima" in "Fukushima Daiichi" is part of another name, unless its own text has the word that follows. */
function standsAlone(query: Query, { link, chunks, document }: Candidate): boolean {
  const [next] = terms(query.text.split(' ')[link?.mention.end ?? -1] ?? '');
  const at = query.terms.findIndex(({ stem, frames }) => stem === next && !frames);
  const isHeld = chunks.some(({ isLead, match }) => isLead && isSureMatch(match[at]));
  if (at < 0 || isHeld || isComparison(query.text) || document.kind === 'country') return true;
  return (query.terms[at]?.nameness ?? 0) < (document.kind === 'place' ? 0.35 : 0.7);
}

/** For each name in the question, the meaning that fits the rest of it best. */
function namedReadings(query: Query, readings: Reading[]): Reading[] {
  const ownWeight = query.terms.reduce((sum, term) => sum + (term.frames ? 0 : term.weight), 0);
  const minShare = ownWeight * (isComparison(query.text) ? 0.2 : 0.55);
  // Neither "planet" in "the largest planet" nor "bigger" in "bigger than" is a subject.
  const words = query.text.split(' ');
  const isRanked = ({ mention: { start, end, key } }: Link) =>
    /\w{3,}est$/.test(words[start - 1] ?? '') || (key.endsWith('er') && words[end] === 'than');
  const isSubject = (link?: Link) =>
    link && !link.mention.nested && !isRanked(link) && (link.mention.nameness > 0.6 || link.mention.share >= minShare);
  const isElement = ({ link, document }: Candidate) =>
    link && document.kind === 'element' && /\b(?:point|atomic|symbol|density)\b/.test(query.text);
  const fit = ({ candidate: { link, coverage, document } }: Reading) =>
    coverage + 0.3 / (1 + (link?.rank ?? 0)) + (document.form === 'article' ? 0.1 : 0);
  const byMention = Map.groupBy(
    readings.filter(
      ({ candidate }) => (isSubject(candidate.link) || isElement(candidate)) && standsAlone(query, candidate),
    ),
    ({ candidate }) => candidate.link?.mention.start ?? 0,
  );
  // "Fuji" is a city too, and a pin on the wrong one is worse than none.
  const isContested = ({ candidate: { document, link, coverage } }: Reading) =>
    isSmallTown(document) &&
    (coverage < 1 || query.terms.length === 1) &&
    readings.some(
      ({ candidate: rival }) =>
        rival.link?.mention === link?.mention &&
        rival.document.kind === 'place' &&
        rival.document.title !== document.title &&
        !isSmallTown(rival.document),
    );
  return [...byMention]
    .sort(([a], [b]) => a - b)
    .map(([, meanings]) => meanings.reduce((best, reading) => (fit(reading) > fit(best) ? reading : best)))
    .filter((reading) => !isContested(reading));
}

function leadOf(query: Query, readings: Reading[], named: Reading[]) {
  const introduction = ({ candidate }: Reading) =>
    candidate.chunks.find(({ isLead }) => isLead)?.sentences.map(({ text }) => text) ?? [];
  // A record of the named country, city or element speaks for it as well as its article does.
  const recordOf = ({ candidate: { link, document } }: Reading) =>
    readings
      .filter(({ candidate }) => candidate.document.form === 'record' && candidate.link?.mention === link?.mention)
      .filter(
        ({ candidate }) =>
          candidate.document === document ||
          (candidate.document.importance > 0.3 && (candidate.link?.strength ?? 0) >= 0.8 && document.kind !== 'person'),
      )
      .sort((a, b) => b.candidate.document.importance - a.candidate.document.importance)
      .slice(0, 1);
  const records = named.flatMap(recordOf);
  for (const reading of records) {
    const sentence = recordLead(query, introduction(reading), reading.candidate.link?.mention.terms ?? []);
    if (sentence) return { reading, sentence };
  }

  for (const reading of new Set([...named, ...records, ...readings])) {
    const { document, link } = reading.candidate;
    const isNamed = named.includes(reading) && (link?.strength ?? 0) > 0.4;
    const isOwn = isNamed || records.includes(reading);
    if (link && !isOwn && named.some(({ candidate }) => candidate.link?.mention === link.mention)) continue;
    const sentence = findLead(query, {
      title: document.title,
      sentences: introduction(reading),
      deeper: reading.candidate.chunks.flatMap(({ isLead, sentences }) =>
        isLead ? [] : sentences.map(({ text }) => text),
      ),
      namedBy: isOwn ? (link?.mention.terms ?? []) : [],
      defines: !isOwn || isNamed,
      isPlace: document.kind === 'place' || document.kind === 'country',
      isUnasked: !isOwn,
    });
    if (sentence) return { reading, sentence };
  }
  return undefined;
}

function openingOf({ candidate }: Reading): string | undefined {
  return candidate.chunks[0]?.sentences[0]?.text;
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
  const ranked = readings.filter((reading, at) => !isNamesake(reading) && !isCopy(reading, at));
  const chosen = [
    ...new Set([
      ...(lead ? [lead.reading] : []),
      ...sides,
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

  const opensItsDocument = lead && openingOf(lead.reading) === lead.sentence;
  const ledTo = opensItsDocument && !lead.reading.candidate.link ? [lead.reading] : [];
  return {
    query,
    drafts,
    lead: lead?.sentence,
    subjects: [...named, ...ledTo].map((reading) =>
      describeSubject(shelves, reading.candidate.document, named.includes(reading)),
    ),
    namesLivingPerson: named.some(({ candidate }) => candidate.document.living),
  };
}
