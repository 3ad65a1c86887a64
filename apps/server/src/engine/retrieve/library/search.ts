import { shorten, splitSentences } from '../../../base/language/sentences.ts';
import { byTitle, type Indexes } from './by-title.ts';
import type { Entry } from './entry.ts';
import type { IndexReader } from './index-file.ts';
import { matchOf, type Match } from './match.ts';
import { bestHits } from './postings.ts';
import { rarityOf, sectionCountOf, wordsOf, type QueryWord } from './query-words.ts';
import { isOnTopic } from './topic.ts';
import { WORDNET } from './wordnet.ts';

const SECTIONS_PER_INDEX = 12;
const MOST_ENTRIES = 5;
const SECTIONS_PER_ENTRY = 2;
const SNIPPET_CHARS = 240;
/** What a word adds to its score for naming the entry, and again for describing it. */
const SUBJECT_BONUS = 0.3;

export function bestSections(index: IndexReader, words: QueryWord[]) {
  const wanted = words.map(({ postings, rarity }) => ({ lists: postings.get(index) ?? [], weight: rarity }));
  return bestHits(wanted, index.sectionIds(), SECTIONS_PER_INDEX).flatMap((hit) => {
    const section = index.section(hit.section);
    if (!section) return [];
    const details = index.detailsOf(section.entry);
    const indexed = words.filter((_, at) => hit.held & (1 << at));
    const match = matchOf(words, indexed, section, details);
    const unindexed = match.held.filter((word) => !indexed.includes(word));
    const ofSubject = match.isDescribed ? [...match.naming, ...words] : match.naming;
    const score = hit.score + rarityOf(unindexed) / 2 + SUBJECT_BONUS * rarityOf(ofSubject);
    const { title, url, publisher } = details;
    return { ...section, index, title, url, publisher, match, score };
  });
}

/** Its old one-line entries must be named or described, and have more of the query than anything else does. */
function withWordNetAsLastResort(sections: ReturnType<typeof bestSections>) {
  const others = sections.filter(({ publisher }) => publisher !== WORDNET);
  const mostHeld = Math.max(0, ...others.map(({ match }) => match.held.length));
  const isNeeded = ({ held, naming, isDescribed }: Match) =>
    (isDescribed || naming.length > 0) && held.length > mostHeld;
  return sections.filter(({ publisher, match }) => publisher !== WORDNET || isNeeded(match));
}

/** The entries on the query's topic, best first, and then the best doubtful ones, each with its introduction and its best sections. */
export function searchLibrary(indexes: Indexes, query: string): Entry[] {
  const all = [...indexes.articles, indexes.tables];
  const [words, sectionCount] = [wordsOf(query, all), sectionCountOf(all)];
  const sections = all.flatMap((index) => bestSections(index, words)).sort((a, b) => b.score - a.score);
  const onTopic = withWordNetAsLastResort(sections.filter((section) => isOnTopic(section, words, sectionCount)));
  const doubtful = sections.filter((section) => section.index !== indexes.tables && !onTopic.includes(section));

  const byEntry = [...Map.groupBy([...onTopic, ...doubtful], ({ url }) => url).values()];
  return byEntry.slice(0, MOST_ENTRIES).flatMap((copies) => {
    const [newest] = copies.toSorted((a, b) => all.indexOf(a.index) - all.indexOf(b.index));
    if (!newest) return [];
    const texts = copies.flatMap(({ index, text }) => (index === newest.index ? text : []));
    const entry = newest.index.excerpt(newest.entry, texts.slice(0, SECTIONS_PER_ENTRY));
    const [title] = entry.titles ?? [];
    const point = entry.point ?? (title && entry.wiki ? byTitle(indexes, title).point : undefined);
    const isDoubtful = copies.every((section) => doubtful.includes(section));
    return { ...entry, point, isDoubtful, snippet: splitSentences(shorten(entry.text, SNIPPET_CHARS))[0] };
  });
}
