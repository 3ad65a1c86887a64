import type { CaptionedPhoto } from '@visual-ai-answer/contract';
import { commonness } from '../../../base/language/vocabulary.ts';
import { words } from '../../../base/language/words.ts';
import { withoutQualifier } from '../../places/names.ts';
import type { Document } from '../../retrieve/document.ts';
import type { Subject } from '../../retrieve/subjects.ts';
import type { Content } from '../content.ts';
import { shortDescriptionOf } from '../description.ts';
import type { Lookup } from '../lookup.ts';
import { qualifierOf, sharesTerm, type Naming } from '../naming.ts';
import { mainPictures, pictureOfSubject, picturesNaming, picturesOfStep } from './candidates.ts';
import { firstPhoto, tallyOf } from './choice.ts';

/** The size of the word list past which a word says something about a subject. */
const EVERYDAY = 10;

export interface Thing extends Naming {
  /** The model gave the name as a Wikipedia title, so it means what it usually means. */
  isTitle: boolean;
  subject?: Subject;
}

/** "Jaguar" and "Old Town" could be many things. "Red panda" as a title, "Dune (2021 film)" and "WH-1000XM5" cannot. */
function isUnmistakable({ name, isTitle }: Thing): boolean {
  const own = words(name);
  if (qualifierOf(name) || (own.length > 1 && /\d/.test(name))) return true;
  return isTitle && own.length > 1;
}

/** A search knows nothing of the question, so a result for a name with namesakes must also share a telling word with it. */
async function searchedPages(thing: Thing, { composition, parts, signal }: Lookup): Promise<Document[]> {
  if (composition.isPrivate || tallyOf(composition).searches-- <= 0) return [];
  const { name, context, subject } = thing;
  const found = await parts.searchPictures(`${withoutQualifier(name)} ${qualifierOf(name)}`, composition.sites, signal);
  if (found.length === 0 || isUnmistakable(thing)) return found;
  const telling = words(`${context} ${subject?.description ?? ''}`)
    .filter((word) => commonness(word) !== EVERYDAY)
    .join(' ');
  return found.filter(({ title, snippet }) => sharesTerm(`${title} ${snippet}`, telling, name));
}

function titled(found: CaptionedPhoto, name: string, subject?: Subject): CaptionedPhoto {
  // What an old article says of a person may no longer hold.
  return { photo: found.photo, title: withoutQualifier(name), caption: subject?.point && shortDescriptionOf(subject) };
}

export const photoNamedIn = (pages: Document[], naming: Naming, lookup: Lookup) =>
  firstPhoto(
    pages.flatMap((page) => picturesNaming(page, naming)),
    lookup,
  );

/** From the pack or Commons, or else from the answer's sources, or else from an image search. */
export async function photoOfThing(thing: Thing, lookup: Lookup): Promise<CaptionedPhoto | undefined> {
  const found =
    (await firstPhoto(pictureOfSubject(thing.subject), lookup)) ??
    (await photoNamedIn(await lookup.pages(), thing, lookup)) ??
    (await photoNamedIn(await searchedPages(thing, lookup), thing, lookup));
  return found && titled(found, thing.name, thing.subject);
}

/** A source's own picture. For a `step`, one whose caption fits it comes first. */
export async function photoOfPage(page: Document, lookup: Lookup, step = ''): Promise<CaptionedPhoto | undefined> {
  const subject = await lookup.subjectOf(page, 'picture');
  const ofSubject = await firstPhoto(pictureOfSubject(subject), lookup);
  if (subject && ofSubject) return titled(ofSubject, subject.title, subject);
  return firstPhoto([...picturesOfStep(page, step), ...mainPictures(page)], lookup);
}

/** One large photo, or a strip. */
export function photoBlockOf(found: (CaptionedPhoto | undefined)[]): Content | undefined {
  const [first, ...more] = found.flatMap((each) =>
    each ? { ...each.photo, title: each.title, caption: each.caption } : [],
  );
  return first && { type: 'photo', icon: 'image', payload: { ...first, ...(more.length > 0 && { more }) } };
}
