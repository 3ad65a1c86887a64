import { distanceKm } from '@visual-ai-answer/contract';
import type { Picture } from '../../media/picture.ts';
import { nameKey } from '../../../base/language/words.ts';
import type { Subject } from '../types.ts';
import { bareTitle, classify } from './classify.ts';
import { likelihood, meaningsOf } from './link.ts';
import { citationOf } from './passages.ts';
import { introductionOf, loadDocument, newestCopy, type Shelf, type StoredDocument } from './shelf.ts';

const settlement = /\b(?:city|cities|capital|town|municipality|metropolis|commune|port)\b/;
const firstLevelDivision = /\b(?:U\.S\. state|state (?:located )?in the|a state in|province|county|region of)\b/;
const maxTwinKm = 50;

/** The documents that a name may mean, likeliest first. */
export function documentsNamed(shelves: Shelf[], name: string, minStrength = 0.6): StoredDocument[] {
  return meaningsOf(shelves, [nameKey(name)], 'en')
    .filter(({ strength }) => strength >= minStrength)
    .sort((a, b) => likelihood(b) - likelihood(a))
    .slice(0, 12)
    .flatMap(({ shelf, document }) => loadDocument(shelf, document) ?? [])
    .map((document) => newestCopy(shelves, document));
}

/** Without a picture's caption, or the stray half of a pronunciation, before the sentence that says what it is. */
function fromDefinition(introduction: string[]): string[] {
  const at = introduction.slice(0, 3).findIndex((sentence) => /\b(?:is|was|are|were|refers|means)\b/.test(sentence));
  return introduction.slice(Math.max(0, at));
}

/** Whether a record of data and a text of the same name are about one thing: Georgia is also an American state. */
function isSameThing(record: StoredDocument, text: StoredDocument, introduction: string[]): boolean {
  const [opening = '', next = ''] = fromDefinition(introduction);
  const isMarkedIn = (passage: string) => record.marks?.some((mark) => passage.includes(mark)) ?? false;
  if (text.kind === 'person') return false;
  if (record.kind === 'element' || record.kind === 'other') return isMarkedIn(opening);
  if (record.kind === 'country')
    return (
      isMarkedIn(`${opening} ${next}`.toLowerCase()) && !firstLevelDivision.test(opening) && !/\bwas\b/.test(opening)
    );
  if (!settlement.test(opening) || !record.point) return false;
  if (!text.point) return isMarkedIn(`${text.title} ${opening} ${next}`);
  return distanceKm(text.point, record.point) < maxTwinKm;
}

/** A record and an article on the same thing complete each other. */
function twinOf(shelves: Shelf[], document: StoredDocument, introduction: string[]): StoredDocument | undefined {
  const namesakes = documentsNamed(shelves, bareTitle(document.title), 0.7);
  if (document.form === 'record') {
    return namesakes.find((other) => other.form === 'article' && isSameThing(document, other, introductionOf(other)));
  }
  return namesakes.find((other) => other.form === 'record' && isSameThing(other, document, introduction));
}

/** The pack's photo of exactly this thing. `context` must name the place when the name alone could be anywhere. */
export function photoOf(shelves: Shelf[], name: string, context = ''): Picture | undefined {
  const surroundings = ` ${nameKey(context)} `;
  return shelves
    .flatMap((shelf) => shelf.photos(nameKey(name)))
    .find(({ place }) => !place || surroundings.includes(` ${place} `))?.picture;
}

/** A guide's "Visiting Rome" is about Rome, which is the place of that name at its point. */
function placeGuidedBy(shelves: Shelf[], { title, point }: StoredDocument): StoredDocument | undefined {
  const [, name] = /^Visiting (.+)/.exec(title) ?? [];
  return name && point
    ? documentsNamed(shelves, name).find((other) => other.point && distanceKm(point, other.point) < maxTwinKm)
    : undefined;
}

/** All that the library knows of a document's subject. */
export function describeSubject(shelves: Shelf[], found: StoredDocument, named: boolean): Subject {
  const document = placeGuidedBy(shelves, found) ?? found;
  const introduction = introductionOf(document);
  const twin = twinOf(shelves, document, introduction);
  const [record, text] = document.form === 'record' ? [document, twin] : [twin, document];
  const sentences = text && text !== document ? introductionOf(text) : introduction;
  const definition = fromDefinition(sentences);
  const isMisread = document.form === 'article' && document.kind === 'other' && definition[0] !== sentences[0];
  const kind = record?.kind ?? (isMisread ? classify(definition).kind : document.kind);
  const lead = sentences.join(' ');

  // Photos and sights are filed under Wikipedia's titles, which belong to the best-known bearer of a name.
  const [bestKnown] = documentsNamed(shelves, document.title, 0.8);
  const ownsName = text?.publisher === 'Wikipedia' || [document.identity, twin?.identity].includes(bestKnown?.identity);
  const title = text?.publisher === 'Wikipedia' ? text.title : document.title;
  const isProperName = document.form !== 'definition' || /^\p{Lu}/u.test(title);
  const sightPoint = ownsName ? shelves.map((shelf) => shelf.point(nameKey(title))).find(Boolean) : undefined;
  const guidePoint = ownsName
    ? documentsNamed(shelves, title, 0.8).find(
        (other) =>
          other.form === 'article' && other.kind === 'place' && other.point && nameKey(other.title) === nameKey(title),
      )?.point
    : undefined;
  return {
    title: document.form === 'definition' && record?.kind === 'country' ? record.title : document.title,
    url: found.url,
    citation: citationOf(text ?? document),
    named,
    kind,
    description: definition[0],
    lead,
    point:
      kind === 'place' || kind === 'country' ? (text?.point ?? record?.point ?? sightPoint ?? guidePoint) : text?.point,
    picture: ownsName && isProperName ? photoOf(shelves, title, lead) : undefined,
    facts: record?.facts ?? [],
    factsFrom: record && citationOf(record),
    wiki:
      text?.publisher === 'Wikipedia'
        ? { title: text.title, language: text.language, image: text.image, qid: text.qid }
        : undefined,
  };
}
