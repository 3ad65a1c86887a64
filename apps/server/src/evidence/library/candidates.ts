import { terms } from '../../text/words.ts';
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
  /** BM25, as a share of the best on its shelf; 0 when the index did not return it. */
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

// Ranking costs about a microsecond for each chunk that matches, so common terms only count beside a rarer one.
const matchBudget = 2_500;
const maxLinks = 12;
const sectionsPerArticle = 6;

function searchShelf(shelf: Shelf, query: Query, limit: number) {
  const size = shelf.chunkCount();
  const wanted = query.terms.filter(({ frames }) => !frames);
  const counts = new Map(
    shelf.usage(wanted.flatMap((term) => [term.stem, ...term.synonyms])).map((usage) => [usage.term, usage.chunks]),
  );
  const groupOf = (term: QueryTerm) => {
    const forms = [term.stem, ...term.synonyms].filter(
      (form, at) => counts.has(form) && (at === 0 || (counts.get(form) ?? 0) < Math.max(200, size / 30)),
    );
    return {
      forms: forms.map((form) => `"${form}"`).join(' OR '),
      count: forms.reduce((sum, form) => sum + (counts.get(form) ?? 0), 0),
    };
  };
  const groups = wanted
    .map(groupOf)
    .filter(({ count }) => count > 0)
    .sort((a, b) => a.count - b.count)
    .slice(0, 7);
  const [rarest, ...others] = groups;
  if (!rarest) return [];
  const anyOf = (some: typeof groups) => `(${some.map(({ forms }) => forms).join(' OR ')})`;

  let spent = 0;
  const rare = groups.filter(({ count }) => (spent += count) <= matchBudget);
  const common = groups.slice(rare.length);
  const expressions =
    rare.length > 0
      ? [anyOf(rare), ...(common.length > 0 ? [`${anyOf(rare)} AND ${anyOf(common)}`] : [])]
      : [[rarest, ...others.slice(0, 1)].map((group) => anyOf([group])).join(' AND ')];
  if (common.length > 1 && groups.length > 2)
    expressions.push(
      common
        .slice(0, 3)
        .map((group) => anyOf([group]))
        .join(' AND '),
    );
  const found = [...new Set(expressions)].map((expression) => shelf.matches(expression, limit));
  const hits = found.flatMap((list, at) =>
    at === 0 && found.length > 1 && rare.length > 0 ? list.slice(0, limit / 3) : list,
  );
  const best = Math.max(...hits.map(({ score }) => score));
  return hits
    .sort((a, b) => b.score - a.score)
    .slice(0, limit)
    .map(({ chunk, score }) => ({ chunk, score: score / best }));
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
  const loaded = new Map<Shelf, Map<number, Chunk>>();
  for (const [at, shelf] of shelves.entries()) {
    const chunks = new Map<number, Chunk>();
    loaded.set(shelf, chunks);
    for (const { chunk: id, score } of searchShelf(shelf, query, at === 0 ? 10 : 36)) {
      const chunk = shelf.chunk(id);
      const nomination = nominate(loadDocument(shelf, chunk?.document));
      if (!chunk || nomination?.document.shelf !== shelf || nomination.scores.has(id)) continue;
      chunks.set(id, chunk);
      nomination.scores.set(id, score);
    }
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
      ...[...scores.keys()].slice(0, 4),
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
    return {
      document,
      link,
      foundAt,
      titleMatch,
      titleShare:
        titleTerms.filter((term) => query.terms.some(({ stem }) => stem === term)).length / (titleTerms.length || 1),
      chunks,
      coverage: Math.max(0, ...chunks.map(({ match }) => coverage(query, match))),
      nameCoverage: Math.max(0, ...chunks.map(({ match }) => nameCoverage(query, match))),
    };
  });
}
