import { shorten } from '../../../base/language/sentences.ts';
import { terms } from '../../../base/language/words.ts';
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

function introductionPassage(document: StoredDocument): Passage {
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

const maxChronicleSentences = 150;
const historySection = /history|origin|background|timeline|development|early|centur|\d{4}/i;
const asideSection =
  /legacy|popular|cultur|depiction|historiograph|etymology|reputation|memor|honou?r|other|influence/i;

/** The sentences with a date in the article of that title and in its "History of", with the source of each. */
export function chronicleOf(shelves: Shelf[], title: string): Passage[] {
  const articles = [`History of ${title}`, title].flatMap(
    (name) => documentsNamed(shelves, name, 1).find(({ form }) => form === 'article') ?? [],
  );
  return articles.flatMap((article) => {
    const { shelf, firstChunk, lastChunk, kind } = article;
    const chunks = Array.from(
      { length: lastChunk - firstChunk + 1 },
      (_, at) => shelf.chunk(firstChunk + at) ?? [],
    ).flat();
    const onHistory = kind === 'person' ? [] : chunks.filter(({ heading }) => historySection.test(heading));
    return (onHistory.length > 0 && article.title === title ? onHistory : chunks)
      .filter(({ heading }) => !asideSection.test(heading))
      .flatMap(({ text }) => text.split('\n').filter((sentence) => /\d{3}|century/.test(sentence)))
      .slice(0, maxChronicleSentences)
      .map((text) => ({ ...citationOf(article), text }));
  });
}
