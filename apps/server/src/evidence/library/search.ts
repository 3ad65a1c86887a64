import { isComparison, withImpliedScope } from '../question/intent.ts';
import { describeChunks } from '../ranking/features.ts';
import { findLead } from '../ranking/lead.ts';
import type { Query } from '../ranking/query.ts';
import { answerChances } from '../ranking/ranker.ts';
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

function isRelevant({ link, foundAt, coverage, nameCoverage, document }: Candidate, language: string): boolean {
  if (foundAt !== undefined) return coverage > 0.3 || language !== 'en';
  const mention = link && !link.mention.nested ? link.mention : undefined;
  // An English library cannot match the other words of a question in another language.
  if (language !== document.language) return mention !== undefined && mention.nameness > 0.7 && link?.rank === 0;
  if (mention && mention.nameness > 0.5 && mention.share >= 0.35 && nameCoverage >= 0.5) return true;
  return coverage >= (document.form === 'article' ? 0.55 : 0.7) && nameCoverage >= 0.6;
}

/** Everything up to the ranking, which is also what the ranker is fitted on. */
export function shortlist(shelves: Shelf[], { text, language, found = [] }: SearchRequest) {
  const { query, words } = readQuestion(shelves, withImpliedScope(text), language);
  const links = linkNames(shelves, query, words, language);
  const foundDocuments = found.flatMap(
    (identity) => shelves.map((shelf) => loadDocument(shelf, shelf.idOf(identity))).findLast(Boolean) ?? [],
  );
  const candidates = findCandidates(shelves, query, links, foundDocuments, language).filter((candidate) =>
    isRelevant(candidate, language),
  );
  return { query, chunks: describeChunks(query, candidates) };
}

/** For each name in the question, the meaning that fits the rest of it best. */
function namedReadings(query: Query, readings: Reading[]): Reading[] {
  const ownWeight = query.terms.reduce((sum, term) => sum + (term.frames ? 0 : term.weight), 0);
  const minShare = ownWeight * (isComparison(query.text) ? 0.2 : 0.55);
  const isSubject = (link?: Link) =>
    link && !link.mention.nested && (link.mention.nameness > 0.6 || link.mention.share >= minShare);
  const fit = ({ candidate: { link, coverage, document } }: Reading) =>
    coverage + 0.3 / (1 + (link?.rank ?? 0)) + (document.form === 'article' ? 0.1 : 0);
  const byMention = Map.groupBy(
    readings.filter(({ candidate }) => isSubject(candidate.link)),
    ({ candidate }) => candidate.link?.mention.start ?? 0,
  );
  return [...byMention]
    .sort(([a], [b]) => a - b)
    .map(([, meanings]) => meanings.reduce((best, reading) => (fit(reading) > fit(best) ? reading : best)));
}

function leadOf(query: Query, readings: Reading[], named: Reading[]) {
  const namedMentions = named.map(({ candidate }) => candidate.link?.mention);
  for (const reading of new Set([...named, ...readings.slice(0, 8)])) {
    const { document, link, chunks } = reading.candidate;
    const isNamed = named.includes(reading) && (link?.strength ?? 0) > 0.3;
    // A record of the named country or element speaks for it as well as its article does.
    const isItsRecord =
      document.form === 'record' &&
      namedMentions.includes(link?.mention) &&
      (link?.rank ?? 0) < 3 &&
      document.importance > 0.3;
    if (link && !isNamed && !isItsRecord && namedMentions.includes(link.mention)) continue;
    const introduction = chunks.find(({ isLead }) => isLead);
    const sentence = findLead(query, {
      title: document.title,
      sentences: introduction?.sentences.map(({ text }) => text) ?? [],
      namedBy: isNamed || isItsRecord ? (link?.mention.terms ?? []) : [],
      defines: !isItsRecord || isNamed,
      isPlace: document.kind === 'place' || document.kind === 'country',
    });
    if (sentence) return { reading, sentence };
  }
  return undefined;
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
  const ranked = readings.filter((reading) => !isNamesake(reading));
  const chosen = [
    ...new Set([
      ...(lead ? [lead.reading] : []),
      ...sides,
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

  const opensItsDocument = lead && lead.reading.candidate.chunks[0]?.sentences[0]?.text === lead.sentence;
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
