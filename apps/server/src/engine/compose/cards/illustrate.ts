import { citedNumbers, plainInline, withoutCitations, type ListCard } from '@visual-ai-answer/contract';
import { splitSentences } from '../../../base/language/sentences.ts';
import type { Document } from '../../retrieve/document.ts';
import type { Subject } from '../../retrieve/subjects.ts';
import type { Lookup } from '../lookup.ts';
import { isPageOfModel, isSameName, namesThing, qualifierOf, sharesTerm, type Naming } from '../naming.ts';
import { photoNamedIn, photoOfPage, photoOfThing, type Thing } from '../photos/find.ts';

export const MOST_ILLUSTRATED = 12;
const DEFINING_SENTENCES = 2;

/** Of the first page whose data has just one price, rating and time for the thing. */
function detailsOf(pages: Document[], naming: Naming) {
  for (const page of pages) {
    const stated = (page.items ?? [])
      .filter(
        ({ name, price, rating, minutes }) => (price ?? rating ?? minutes) && namesThing(name, naming, page.title),
      )
      .map(({ price, rating, minutes }) => ({ publisher: page.publisher, price, rating, minutes }));
    if (new Set(stated.map((each) => JSON.stringify(each))).size === 1) return { page, details: stated[0] };
  }
  return {};
}

/** An item's name is no title: "Casablanca" in a list of films is not the city. Its article must bear on the question. */
function bearsOn(topic: string, name: string, { document }: Subject): boolean {
  const definition = splitSentences(document?.text ?? '')
    .slice(0, DEFINING_SENTENCES)
    .join(' ');
  return qualifierOf(name) !== '' || sharesTerm(definition, topic, name);
}

/** The title that the model gave for an item, in any language, or that of an article among the sources. */
function titleOf(name: string, place: number, count: number, titles: string[], { composition }: Lookup) {
  const { sources } = composition;
  const given =
    titles.find((title) => isSameName(title, name)) ?? (titles.length === count ? titles[place] : undefined);
  const articles = sources.listed.flatMap(({ n }) => sources.documentOf(n)?.wiki ?? []);
  const listed = articles.find(
    ({ title, language }) => language === 'en' && !qualifierOf(name) && isSameName(title, name),
  );
  return { name: given ?? listed?.title ?? name, isTitle: given !== undefined };
}

async function illustrated(card: ListCard, thing: Thing, lookup: Lookup): Promise<ListCard> {
  const cited = await lookup.pages(citedNumbers(`${card.name} ${card.text}`));
  const { page, details } = detailsOf(cited, thing);
  const own = cited.find((each) => isPageOfModel(thing.name, { ...each, text: each.text || (each.snippet ?? '') }));
  // A recipe's time belongs with that recipe's photo.
  const found =
    (page && (await photoNamedIn([page], thing, lookup))) ??
    (own && (await photoOfPage(own, lookup))) ??
    (await photoOfThing(thing, lookup));
  return { ...card, photo: found?.photo, details };
}

/** Adds to each card the photo, price, rating and time that data has for that very thing. */
export async function illustrateCards(cards: ListCard[], titles: string[], lookup: Lookup): Promise<ListCard[]> {
  const { question, thread } = lookup.composition;
  const topic = [...thread.slice(-1).map(({ title }) => title), question].join(' ');
  const named = cards
    .slice(0, MOST_ILLUSTRATED)
    .map(({ name }, at) => titleOf(plainInline(withoutCitations(name)).trim(), at, cards.length, titles, lookup));
  const subjects = await lookup.subjectsTitled(
    named.flatMap(({ name }) => name || []),
    'picture',
  );
  return Promise.all(
    cards.map(async (card, at) => {
      const { name, isTitle = false } = named[at] ?? {};
      if (!name) return card;
      const subject = [subjects.get(name)].find((found) => found && (isTitle || bearsOn(topic, name, found)));
      return illustrated(
        card,
        { name, isTitle, subject, context: `${topic} ${card.name} ${withoutCitations(card.text)}` },
        lookup,
      );
    }),
  );
}
