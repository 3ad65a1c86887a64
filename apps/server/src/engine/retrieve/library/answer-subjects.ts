import { isComparison } from '../question/intent.ts';
import { namesIn } from '../question/topic.ts';
import type { Query } from '../ranking/query.ts';
import type { Subject } from '../types.ts';
import { isPluralOfName } from './named-readings.ts';
import { openingOf, type Reading } from './passages.ts';
import type { Shelf, StoredDocument } from './shelf.ts';
import { describeSubject, documentsNamed } from './subjects.ts';

interface Lead {
  reading: Reading;
  sentence: string;
}

/**
 * Whether a reading is sure enough to be pictured. One word has many bearers ("Salem the cat", "the Cornell method"),
 * so unless this bearer is famous, its text must bear out the rest of the question.
 */
function isSurelyMeant(query: Query, { candidate }: Reading, named: Reading[]): boolean {
  const { link, document, coverage } = candidate;
  if (!link || isPluralOfName(query, candidate)) return false;
  const { terms: own, nameness, share } = link.mention;
  // The largest country is not meant by "the second largest country"; when it is meant, the lead quote says so.
  if (document.form === 'record' && /^\w{3,}est (?:country|planet)/.test(link.mention.key)) return false;
  if (own.length > 1 && (nameness > 0.6 || link.strength >= 0.8)) return true;
  const isFamous =
    document.kind === 'place' || document.kind === 'country'
      ? document.importance >= 0.55
      : document.kind === 'person' && document.importance >= 0.58 && share >= 0.3;
  if (isFamous && nameness > 0.85) return true;
  const allNamed = named.reduce((sum, { candidate: each }) => sum + (each.link?.mention.share ?? 0), 0);
  return (isComparison(query.text) ? Math.max(coverage, allNamed) : coverage) >= (link.strength === 1 ? 0.66 : 0.74);
}

/** What the lead quote gives as the answer: its own text's subject, or the one other thing that it names. */
function answerIn(shelves: Shelf[], { reading, sentence }: Lead, isAnyNamed: boolean): StoredDocument[] {
  const { document, link } = reading.candidate;
  if (openingOf(reading) === sentence || document.form === 'record') return link ? [] : [document];
  const others = namesIn(sentence.replace(/\S+['’]s\b/g, '')).filter((name) => !document.title.includes(name));
  return others.length === 1 && !isAnyNamed ? documentsNamed(shelves, others.join(), 1).slice(0, 1) : [];
}

/** The things that get a photo, facts or a pin. */
export function subjectsOf(
  shelves: Shelf[],
  { query, language, named, lead }: { query: Query; language: string; named: Reading[]; lead?: Lead },
): Subject[] {
  const quoted = lead?.reading.candidate;
  // "The capital of Georgia" is also a name of Atlanta, and "Congo" of two countries: the one that answers is pictured.
  if (quoted?.document.kind === 'country' && quoted.link) return [describeSubject(shelves, quoted.document, true)];
  const meant = named.filter(
    (reading) =>
      // Words of another language cannot bear a name out.
      language !== 'en' ||
      reading.candidate.link?.mention === quoted?.link?.mention ||
      isSurelyMeant(query, reading, named),
  );
  return [
    ...meant.map(({ candidate }) => describeSubject(shelves, candidate.document, true)),
    ...(lead ? answerIn(shelves, lead, meant.length > 0) : []).map((document) =>
      describeSubject(shelves, document, false),
    ),
  ];
}
