import { shorten } from '../../text/sentences.ts';
import { terms } from '../../text/words.ts';
import type { Passage } from '../types.ts';
import { linkNames } from './link.ts';
import { citationOf } from './passages.ts';
import { readQuestion } from './read-question.ts';
import { introductionOf, loadDocument, newestCopy, type Shelf, type StoredDocument } from './shelf.ts';
import { documentsNamed } from './subjects.ts';

const introductionChars = 1_200;

function sharedTerms(document: StoredDocument, context: string[]): number {
  const held = new Set(terms(`${document.title} ${introductionOf(document).join(' ')}`));
  return context.filter((term) => held.has(term)).length;
}

/** The likeliest meaning of a name, or the one whose introduction shares most with `context`. */
export function documentNamed(shelves: Shelf[], name: string, context = ''): StoredDocument | undefined {
  const contextTerms = [...new Set(terms(context))];
  return documentsNamed(shelves, name)
    .map((document, rank) => ({ document, fit: sharedTerms(document, contextTerms) - rank / 4 }))
    .sort((a, b) => b.fit - a.fit)[0]?.document;
}

export function introductionPassage(document: StoredDocument): Passage {
  let size = 0;
  const sentences = introductionOf(document).filter(
    (sentence, at) => (size += sentence.length + 1) <= introductionChars || at === 0,
  );
  return { ...citationOf(document), text: shorten(sentences.join(' '), introductionChars) };
}

/** Introductions to the things that a text names in full, the most telling first. */
export function backgroundFor(shelves: Shelf[], text: string, limit: number): Passage[] {
  const { query, words } = readQuestion(shelves, text, 'en');
  const documents = linkNames(shelves, query, words, 'en')
    .filter(
      ({ mention, strength, rank }) => !mention.nested && mention.nameness > 0.85 && strength >= 0.6 && rank === 0,
    )
    .sort((a, b) => b.mention.share - a.mention.share)
    .flatMap(({ shelf, document }) => loadDocument(shelf, document) ?? [])
    .filter(({ form, kind }) => form === 'article' || kind === 'country')
    .map((document) => newestCopy(shelves, document));
  return [...new Map(documents.map((document) => [document.identity, document])).values()]
    .slice(0, limit)
    .map(introductionPassage);
}
