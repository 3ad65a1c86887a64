import { nameKey, terms } from '../../base/language/words.ts';
import { withoutQualifier } from '../places/names.ts';

/** What titles and captions put around a name without changing what is meant. */
const framing = new Set(
  nameKey(
    'a an of how to make best easy classic authentic homemade traditional perfect simple recipe review guide facts photo picture image official visit visiting buy',
  ).split(' '),
);
/** After one of these comes where a thing is or what it comes with, and no more of its name. */
const linking = new Set(['in', 'at', 'on', 'with', 'from', 'by', 'during', 'review', 'recipe']);
const separator = /\s[-–—|·•]\s|[|:：!?]|\.\s/;
const aside = /^([^,(]*)(?:[,(]([^,)]*))?/;

const OPENING_CHARS = 1_000;

const keyWords = (text: string) => nameKey(text).split(' ').filter(Boolean);
const hasDigit = (word: string) => /\d/.test(word);

/** The "2021 film" of "Dune (2021 film)", or the "Texas" of "Paris, Texas". */
export const qualifierOf = (title: string) => title.slice(withoutQualifier(title).length).replace(/[(),]/g, '').trim();

export const isSameName = (a: string, b: string) => nameKey(withoutQualifier(a)) === nameKey(withoutQualifier(b));

/** Whether two texts have a word of meaning in common, other than those of `name`. */
export function sharesTerm(text: string, other: string, name = ''): boolean {
  return !new Set(terms(text)).difference(new Set(terms(name))).isDisjointFrom(new Set(terms(other)));
}

/** Whether a text has every word of a name, but for its qualifier and framing: "Easy shakshuka" is in "shakshuka for two". */
export function mentions(text: string, name: string): boolean {
  const own = keyWords(withoutQualifier(name)).filter((word) => !framing.has(word));
  const wanted = new Set(terms(own.join(' ')));
  return wanted.size > 0 && wanted.isSubsetOf(new Set(terms(nameKey(text))));
}

/** A maker may stand before a model number, and nothing else before a name: a red panda is no panda. */
function isJust(phrase: string[], name: string[]): boolean {
  const at = phrase.findIndex((_, start) => name.every((word, index) => phrase[start + index] === word));
  if (at < 0) return false;
  const before = phrase.slice(0, at).filter((word) => !framing.has(word));
  const after = phrase.slice(at + name.length);
  const mayHaveMaker = name.some(hasDigit) && at === 1;
  return (
    (before.length === 0 || mayHaveMaker) && (linking.has(after[0] ?? '') || after.every((word) => framing.has(word)))
  );
}

/**
 * Whether a page is of this model of a product. A shop's title runs on ("FP-10 Digital Piano, Black"), and the page's
 * text tells whether the name does too, as that of an "iPhone 15 Pro" would.
 */
export function isPageOfModel(name: string, page: { title: string; text: string }): boolean {
  const [wanted, title, text] = [keyWords(name), keyWords(page.title), keyWords(page.text.slice(0, OPENING_CHARS))];
  const last = wanted.at(-1) ?? '';
  if (wanted.length < 2 || !hasDigit(last) || title[0] !== wanted[0]) return false;
  const after = (all: string[]) => all[all.indexOf(last) + 1];
  return wanted.every((word) => title.includes(word)) && text.includes(last) && after(text) !== after(title);
}

export interface Naming {
  /** With any qualifier. */
  name: string;
  /** The question and what the answer says of the thing. */
  context: string;
}

/**
 * Whether a title or caption is of just this thing. To mention it is not enough: "Apple vs Microsoft", "iPhone 15 Pro"
 * and "Titanic (1997 film)" name neither Apple, the iPhone 15 nor the ship. `around` is more of the label's page.
 */
export function namesThing(label: string, { name, context }: Naming, around = ''): boolean {
  const [wanted, qualifier] = [keyWords(withoutQualifier(name)), qualifierOf(name)];
  if (wanted.length === 0) return false;
  if (nameKey(label) === nameKey(name)) return true;

  const opening = label.split(separator, withoutQualifier(name).split(separator).length).join(' ');
  const [, phrase = '', itsQualifier = ''] = aside.exec(opening) ?? [];
  if (![wanted, keyWords(name)].some((words) => isJust(keyWords(phrase), words))) return false;
  if (qualifier) return sharesTerm(/\d{4}/.exec(qualifier)?.[0] ?? qualifier, `${label} ${around}`);
  return !/^\s*[\p{Lu}\d]|^\S+$/u.test(itsQualifier) || sharesTerm(itsQualifier, context);
}
