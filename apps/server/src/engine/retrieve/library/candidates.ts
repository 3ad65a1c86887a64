import { terms } from '../../../base/language/words.ts';
import {
  coverage,
  either,
  matcherFor,
  nameCoverage,
  type Match,
  type Query,
  type QueryTerm,
} from '../ranking/query.ts';
import { bareTitle } from './classify.ts';
import type { Link } from './link.ts';
import { loadDocument, newestCopy, type Chunk, type Shelf, type StoredDocument } from './shelf.ts';
import type { WantedWord } from './word-index.ts';

export interface CandidateSentence {
  text: string;
  terms: string[];
  match: Match;
  /** Its place in its chunk. */
  index: number;
}

export interface CandidateChunk {
  id: number;
  heading: string;
  isLead: boolean;
  /** Its score in the word index, as a share of the best; 0 when the index did not return it. */
  searchScore: number;
  headingMatch: Match;
  /** Title, heading and text together. */
  match: Match;
  sentences: CandidateSentence[];
}

export interface Candidate {
  document: StoredDocument;
  link?: Link;
  /** Its rank in the results of a live search for this question. */
  foundAt?: number;
  titleMatch: Match;
  /** The share of the title's words that the question has. */
  titleShare: number;
  chunks: CandidateChunk[];
  /** The share of the question that its best chunk covers, and the same for the names in the question. */
  coverage: number;
  nameCoverage: number;
}

interface Nomination {
  document: StoredDocument;
  link?: Link;
  foundAt?: number;
  scores: Map<number, number>;
}

const maxHits = 20;
const hitsPerDocument = 4;
const maxLinks = 10;
const sectionsPerArticle = 6;

export function measured(query: Query, candidate: Omit<Candidate, 'coverage' | 'nameCoverage'>): Candidate {
  return {
    ...candidate,
    coverage: Math.max(0, ...candidate.chunks.map(({ match }) => coverage(query, match))),
    nameCoverage: Math.max(0, ...candidate.chunks.map(({ match }) => nameCoverage(query, match))),
  };
}

/** The chunks of all shelves that the word index scores best. */
function searchShelves(shelves: Shelf[], query: Query) {
  const words = query.terms.map(({ stem, weight, nameness, synonyms }): WantedWord => {
    const full = weight * (1 + 0.7 * nameness);
    return new Map([...synonyms.map((form) => [form, full * 0.8] as const), [stem, full]]);
  });
  const hits = shelves
    .flatMap((shelf) => shelf.matches(words, maxHits * 2).map((hit) => ({ ...hit, shelf })))
    .sort((a, b) => b.score - a.score);
  return hits.map((hit) => ({ ...hit, score: hit.score / (hits[0]?.score ?? 1) }));
}

/** The documents worth reading closely: those that the question names, and those that the index finds. */
export function findCandidates(
  shelves: Shelf[],
  query: Query,
  links: Link[],
  found: StoredDocument[],
  language: string,
): Candidate[] {
  const matchOf = matcherFor(query);
  const nominations = new Map<string, Nomination>();
  const nominate = (given: StoredDocument | undefined) => {
    if (!given || (given.language !== 'en' && given.language !== language)) return undefined;
    const nomination: Nomination = nominations.get(given.identity) ?? {
      document: newestCopy(shelves, given),
      scores: new Map(),
    };
    nominations.set(given.identity, nomination);
    return nomination;
  };

  found.forEach((document, rank) => Object.assign(nominate(document) ?? {}, { foundAt: rank }));
  const promise = ({ mention, strength, rank }: Link) =>
    (mention.share * (0.4 + mention.nameness) * strength) / (1 + rank / 2 + Number(mention.nested));
  for (const link of links.toSorted((a, b) => promise(b) - promise(a)).slice(0, maxLinks)) {
    const nomination = nominate(loadDocument(link.shelf, link.document));
    if (nomination) nomination.link ??= link;
  }
  const loaded = new Map(shelves.map((shelf) => [shelf, new Map<number, Chunk>()]));
  let room = maxHits;
  for (const { shelf, chunk: id, score } of searchShelves(shelves, query)) {
    const chunk = shelf.chunk(id);
    const nomination = nominate(loadDocument(shelf, chunk?.document));
    if (!chunk || nomination?.document.shelf !== shelf || nomination.scores.size >= hitsPerDocument) continue;
    loaded.get(shelf)?.set(id, chunk);
    nomination.scores.set(id, score);
    if ((room -= 1) === 0) break;
  }

  function bestSections({ document, link, foundAt }: Nomination, titleMatch: Match): number[] {
    const isSubject =
      foundAt !== undefined || (link && !link.mention.nested && link.rank < 2 && link.mention.share > 0.15);
    if (!isSubject || document.firstChunk === document.lastChunk) return [];
    const beyondTitle = (_: QueryTerm, index: number) => 1.01 - (titleMatch[index] ?? 0);
    return document.shelf
      .sectionTerms(document)
      .map(({ id, heading, terms: text }) => {
        const present = query.terms
          .flatMap((term) => [term.stem, ...term.synonyms, ...term.related])
          .filter((term) => text.includes(term) && ` ${text.replaceAll('\n', ' ')} `.includes(` ${term} `));
        return {
          id,
          score: coverage(query, matchOf(present), beyondTitle) + coverage(query, matchOf(terms(heading)), beyondTitle),
        };
      })
      .filter(({ score }) => score > 0.2)
      .sort((a, b) => b.score - a.score)
      .slice(0, sectionsPerArticle)
      .map(({ id }) => id);
  }

  return [...nominations.values()].map((nomination) => {
    const { document, link, foundAt, scores } = nomination;
    const titleTerms = terms(bareTitle(document.title));
    const inTitle = matchOf(terms(document.title));
    const titleMatch = inTitle.map((strength, index) => (link?.mention.terms.includes(index) ? 1 : strength));
    const ids = new Set([
      ...(link || foundAt !== undefined ? [document.firstChunk] : []),
      ...scores.keys(),
      ...bestSections(nomination, titleMatch),
    ]);
    const chunks = [...ids]
      .sort((a, b) => a - b)
      .flatMap((id): CandidateChunk[] => {
        const chunk = loaded.get(document.shelf)?.get(id) ?? document.shelf.chunk(id);
        if (!chunk) return [];
        const texts = chunk.text.split('\n');
        const sentences = chunk.terms.split('\n').map((line, index) => {
          const held = line.split(' ');
          return { text: texts[index] ?? '', terms: held, match: matchOf(held), index };
        });
        const headingMatch = matchOf(terms(chunk.heading));
        const match = sentences.reduce(
          (all, sentence) => either(all, sentence.match),
          either(titleMatch, headingMatch),
        );
        // Every section of an article has its title's words.
        if (id !== document.firstChunk && match.every((strength, at) => strength === titleMatch[at])) return [];
        return [
          {
            id,
            heading: chunk.heading,
            isLead: id === document.firstChunk,
            searchScore: scores.get(id) ?? 0,
            headingMatch,
            match,
            sentences,
          },
        ];
      });
    return measured(query, {
      document,
      link,
      foundAt,
      titleMatch,
      titleShare:
        titleTerms.filter((term) => query.terms.some(({ stem }) => stem === term)).length / (titleTerms.length || 1),
      chunks,
    });
  });
}
