import { splitSentences } from '../../../base/language/sentences.ts';
import { terms } from '../../../base/language/words.ts';
import type { Section } from './index-file.ts';
import { among, type Match } from './match.ts';
import { rarityOf, type QueryWord } from './query-words.ts';

type Candidate = Section & { title: string; match: Match };

/** Of the query's whole weight. A match is slight when it is a word or two, and no title. */
const LEAST_SHARE = { telling: 0.35, slight: 0.5 };
/** How far evidence must be above what some section would have by chance. Later sections stray from their subject. */
const MARGIN = { introduction: 2, later: 6 };

const namesIn = (words: QueryWord[]) => words.filter(({ isName }) => isName);
const rarestOf = (words: QueryWord[]) => words.toSorted((a, b) => b.rarity - a.rarity)[0];

/** Names count twice. */
const weightOf = (words: QueryWord[]) => rarityOf(words) + rarityOf(namesIn(words));

/** The most that any one sentence has, with the title. */
function weightTogether({ title, text }: Candidate, words: QueryWord[]): number {
  return Math.max(...splitSentences(text).map((sentence) => weightOf(among(words, terms(`${title} ${sentence}`)))));
}

/** One ordinary word is the query's subject only if it is the rarest, or the rest fits too: not "car" in "my car rattles". */
function subjectWords({ held, naming }: Match, words: QueryWord[]): QueryWord[] {
  const isBorneOut = namesIn(held).length > 0 || held.length === words.length;
  return naming.length > 1 || naming[0] === rarestOf(words) || isBorneOut ? naming : [];
}

/**
 * A section is on the topic when it has much of the query, and chance does not explain that: a few common words meet
 * somewhere in any large library. The part of the query that is its title needs no evidence.
 */
export function isOnTopic(candidate: Candidate, words: QueryWord[], sectionCount: number): boolean {
  const { held, isDescribed } = candidate.match;
  if (isDescribed) return true;
  const subject = subjectWords(candidate.match, words);
  const rarestName = rarestOf(namesIn(words));
  const isOfAnother = subject.length === 0 && rarestName && !held.includes(rarestName);
  const leastShare = LEAST_SHARE[held.length > 2 || subject.length > 0 ? 'telling' : 'slight'];
  if (isOfAnother || weightOf(held) < leastShare * weightOf(words)) return false;

  const chance = Math.log(sectionCount) + MARGIN[candidate.isFirst ? 'introduction' : 'later'];
  const needed = chance * (1 - weightOf(subject) / weightOf(words));
  // Words that stand apart count half.
  const apart = weightOf(held) / 2;
  return apart >= needed || (2 * apart >= needed && apart + weightTogether(candidate, words) / 2 >= needed);
}
