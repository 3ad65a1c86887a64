import { agrees } from '../../../base/language/figures/agreement.ts';
import { valueOf, type Figure } from '../../../base/language/figures/figures.ts';
import { monthNumber, monthNumberInAnyLanguage } from '../../../base/language/months.ts';
import { areAliases, isEverydayWord, isFormOf, type Name } from '../../../base/language/names.ts';
import type { Assertion } from './assertion.ts';
import { isWithin, type Extent, type Sentence } from './sentence.ts';

/** What must be exact in a claim: a figure, a name, or the few words of a bare answer. */
export interface Detail extends Extent {
  kind: 'figures' | 'names' | 'wording';
  figure?: Figure;
  /** A year or a month. */
  isDate?: boolean;
  /** A source may lack it, as it may any other word, but may not have another in its place. */
  isOptional?: boolean;
  /** It is more than everyday words, so a reader would want to know that no source has it. */
  isTelling?: boolean;
  /** Where a sentence says the same. */
  placesIn: (sentence: Sentence) => Extent[];
  /** Where a sentence has something that could stand in its place. */
  likesIn: (sentence: Sentence) => Extent[];
}

/** A count up to this may be a word in the source, or the length of a list there. */
const SMALL_COUNT = 12;
/** Up to this length a name is mostly an abbreviation of everyday words: OK, RAM, UK. */
const SHORT_NAME_CHARS = 3;

/** What a figure without a unit counts: "300 skilled workers". */
function countedBy(figure: Figure, { words, text, language }: Sentence): string[] {
  if (figure.unit || figure.form !== 'amount' || language !== 'en' || figure.pairedWith !== undefined) return [];
  const phrase = /^(?:[ -][a-z]{3,}){1,3}/.exec(text.slice(figure.end, figure.end + 60))?.[0] ?? '';
  const following = words.filter((word) => isWithin(word, { start: figure.end, end: figure.end + phrase.length }));
  const stop = following.findIndex(({ term, plain }) => !term || plain === 'degrees' || plain === 'times');
  return following.slice(0, stop < 0 ? undefined : stop).flatMap(({ term }) => term ?? []);
}

function isBesideMonth(figure: Figure, { words }: Sentence): boolean {
  const at = words.findIndex((word) => isWithin(word, figure));
  return [words[at - 1], words[at + 1]].some((word) => word && monthNumberInAnyLanguage(word.plain));
}

function figureDetail(figure: Figure, claim: Assertion): Detail {
  const counted = countedBy(figure, claim);
  function countsTheSame(stated: Figure, sentence: Sentence): boolean {
    if (counted.length === 0) return true;
    if (counted.some((term) => sentence.terms.has(term) && !stated.unit)) return true;
    const other = countedBy(stated, sentence);
    return !stated.unit && (other.length === 0 || other.some((term) => claim.terms.has(term) || claim.about.has(term)));
  }
  const isSamePair = ({ pairedWith }: Figure) =>
    (figure.pairedWith ?? pairedWith) === (pairedWith ?? figure.pairedWith);
  // The 27 of "27 November" stands in for no figure outside a date.
  const isDay = (stated: Figure, sentence: Sentence) =>
    stated.form === 'amount' && !stated.unit && isBesideMonth(stated, sentence);
  const isOwnDay = figure.form !== 'year' && isBesideMonth(figure, claim);
  const isSmallCount =
    figure.form === 'amount' && !figure.unit && figure.pairedWith === undefined && valueOf(figure) <= SMALL_COUNT;
  return {
    start: figure.start,
    end: figure.end,
    kind: 'figures',
    isDate: figure.form === 'year',
    isTelling: !isSmallCount,
    figure,
    placesIn: (sentence) => [
      ...sentence.figures.filter(
        (stated) => agrees(figure, stated) && isSamePair(stated) && countsTheSame(stated, sentence),
      ),
      ...(figure.form === 'date' ? sentence.words : []).filter(
        ({ plain }) => monthNumberInAnyLanguage(plain) === valueOf(figure),
      ),
    ],
    likesIn: (sentence) => sentence.figures.filter((stated) => !stated.vague && (isOwnDay || !isDay(stated, sentence))),
  };
}

/** A weekday, a time zone or an abbreviation that the claim itself explains. */
function isIncidental(name: Name, { names, figures }: Assertion): boolean {
  return (
    /^\p{L}+day$/u.test(name.words.join(' ')) ||
    figures.some(({ form, end }) => form === 'clock' && isWithin(name, { start: end, end: end + 3 })) ||
    names.some((other) => other.start < name.start && areAliases(name, other))
  );
}

function nameDetail(name: Name, claim: Assertion): Detail {
  const isPart = (plain: string) => name.words.some((word) => isFormOf(word, plain));
  const rare = name.words.filter((word) => !isEverydayWord(word) || monthNumber(word));
  const month = monthNumber(name.words.join(' '));
  const telling = rare.length > 0 ? rare : name.words;

  function placesIn(sentence: Sentence): Extent[] {
    const parts = sentence.words.filter(({ plain }) => isPart(plain));
    const held = telling.filter((word) => parts.some(({ plain }) => isFormOf(word, plain)));
    const places = parts.flatMap((word): Extent[] => {
      const stated = sentence.names.find((other) => isWithin(word, other));
      // "Reyes" is Ana Reyes, but "Ana Dubois" is not.
      const isShortFor = stated?.words.every(isPart) && (held.length > 0 || word.plain === name.words.at(-1));
      return held.length === telling.length || isShortFor ? [stated ?? word] : [];
    });
    const dated = month ? sentence.figures.filter((each) => each.form === 'date' && valueOf(each) === month) : [];
    return [...places, ...dated, ...sentence.names.filter((other) => areAliases(name, other))];
  }
  const isShort = name.end - name.start <= SHORT_NAME_CHARS;
  const isProper = rare.length > 0 || name.country !== undefined;
  // A source seldom names the country that it is written in or about.
  const isTelling = rare.length > 0 && !isShort && !name.country;
  // Everyday words in capitals are mostly a label or a title in the model's own style.
  const isOptional =
    isShort ||
    isIncidental(name, claim) ||
    (!isProper && (name.words.length > 1 || claim.text.includes(':', name.end)));
  return {
    start: name.start,
    end: name.end,
    kind: 'names',
    isDate: Boolean(month),
    isOptional,
    isTelling,
    placesIn,
    likesIn: ({ names }) => names,
  };
}

function bareWords({ text, wording }: Assertion): Detail {
  const placesIn = ({ words }: Sentence) => words.filter(({ term }) => term && wording.has(term));
  return { start: 0, end: text.length, kind: 'wording', placesIn, likesIn: () => [] };
}

export function detailsOf(claim: Assertion): Detail[] {
  // "Two" is often no figure, unless it is the whole answer.
  const figures = claim.figures.filter(({ vague, unit }) => !vague || unit || claim.wording.size === 0);
  const details = [
    ...figures.map((figure) => figureDetail(figure, claim)),
    ...claim.names.map((name) => nameDetail(name, claim)),
  ];
  const isPhrase = claim.isBare && claim.wording.size > 0 && !claim.repeatsQuestion;
  return details.length === 0 && isPhrase ? [bareWords(claim)] : details;
}
