import { findFigures, type Figure } from '../../../base/language/figures/figures.ts';
import { splitSentences } from '../../../base/language/sentences.ts';
import { isStopWord, stem, words } from '../../../base/language/words.ts';

/** A figure with what it counts. Two figures can be compared when they share a key. */
export interface Measure {
  keys: string[];
  label: string;
  figure: Figure;
  /** The figure as written, with its hedge and currency: "at least 12". */
  written: string;
  sentence: string;
}

/** What outlets count in words of their own choosing. Each label has its words after the figure, and before it. */
const tolls = Object.entries({
  Killed: ['killed dead die dies died deaths fatalities perished lives', 'kill kills killed killing death deaths dead'],
  Injured: [
    'injured hurt wounded injuries',
    'injure injures injured injuring injuries hurt hurts hurting wounds wounded wounding',
  ],
  Missing: ['missing unaccounted', 'missing'],
  Arrested: ['arrested arrests detained', 'arrest arrests arrested arresting detain detains detained'],
  Evacuated: ['evacuated evacuees', 'evacuate evacuates evacuated evacuating'],
  Displaced: ['displaced homeless', 'displaces displaced displacing'],
  Rescued: ['rescued', 'rescue rescues rescued rescuing'],
}).map(([label, [after = '', before = '']]) => ({ label, after: after.split(' '), before: before.split(' ') }));

const listOf = (text: string) => new Set(text.split(/\s+/));
/** These may stand between a figure and its toll. */
const links =
  listOf(`are is was were have has had been being now so far reported reportedly confirmed feared believed said
  still remain seriously badly slightly critically people persons others other more lost their left`);
const leadIns =
  listOf(`toll count number of to at least than more over about around nearly almost some up as many an another
  estimated has have had is was now rises rose risen climbs climbed reaches reached hits stands passes tops jumps`);
const groups =
  listOf(`passengers workers residents civilians soldiers protesters migrants tourists students miners crew members
  people persons others`);
/** These tell a time or a part, which differ without anyone being wrong. */
const notCounts =
  listOf(`second seconds minute minutes hour hours day days week weeks month months year years decades am pm th st nd rd
  children women men january february march april may june july august september october november december`);

const hedge = /(?:\b(?:at least|more than|over|about|around|nearly|almost|up to|some) )?(?:[$€£] ?)?$/i;
/** Reports of a disaster recall earlier ones, whose figures contradict nobody. */
const looksBack =
  /\b(?:(?:in|the|a) (?:\w+ )?(?:19|20)\d\d|last (?:year|month)|(?:month|year|decade)s? ago)\b(?<!since \d{4})/i;
const clauseBreak = /[,;:.–—()]| (?:and|but|while) /i;

/** "12 ferry passengers" */
function describesGroup([first = '', second = '']: string[]): boolean {
  return groups.has(second) && !tolls.some(({ after }) => after.includes(first));
}

function tollOf(before: string[], after: string[]): string | undefined {
  const next = after.find((word, at) => !links.has(word) && !groups.has(word) && !(at === 0 && describesGroup(after)));
  const [earlier = '', previous = ''] = ['', '', ...before.filter((word) => !leadIns.has(word))].slice(-2);
  const following = tolls.find((toll) => toll.after.includes(next ?? ''));
  const preceding = tolls.find((toll) => toll.before.includes(previous));
  // In "3 dead 9 injured", the word before the 9 belongs to the 3.
  return ((/\d/.test(earlier) && following) || (preceding ?? following ?? tollIn(before)))?.label;
}

/** "The death toll from the quake rose to" */
function tollIn(before: string[]) {
  const clause = before.join(' ');
  if (!/ (?:to|at|least|than|reaches|reached|passes|tops)$/.test(clause)) return undefined;
  const named = /\b(death) toll\b|\bnumber of (?:people )?(\w+)/.exec(clause);
  return named ? tolls.find((toll) => toll.before.includes(named[1] ?? named[2] ?? '')) : undefined;
}

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

/** Anything else must count the same thing beside the same word: "300 homes flooded", "a $5bn deal". */
function countOf(figure: Figure, before: string[], after: string[]): Pick<Measure, 'keys' | 'label'> | undefined {
  if (before.at(-1) === 'magnitude' || after[0] === 'magnitude') return { keys: ['magnitude'], label: 'Magnitude' };
  const [noun = '', ...rest] = figure.unit ? [figure.unit.dimension, ...after] : after;
  if (!noun || noun === 'time' || isStopWord(noun)) return undefined;
  const tells = (word: string) => !isStopWord(word) && !leadIns.has(word) && !/\d|^(?:dollar|euro)s?$/.test(word);
  const neighbours = [rest.slice(0, 3).find(tells), before.slice(-4).findLast(tells)].filter(
    (word) => word !== undefined,
  );
  const label = figure.unit ? neighbours[0] : noun;
  return label
    ? { keys: neighbours.map((word) => `${stem(noun)} ${stem(word)}`), label: capitalised(label) }
    : undefined;
}

function measuresInSentence(sentence: string): Measure[] {
  return findFigures(sentence).flatMap((figure) => {
    const [head, tail] = [sentence.slice(0, figure.start), sentence.slice(figure.end)];
    const before = words(head.split(clauseBreak).at(-1) ?? '');
    const after = words(tail.split(clauseBreak)[0] ?? '');
    const digits = sentence.slice(figure.start, figure.end);
    const isOrdinal = /^(?:first|second|third|\w+th)$/i.test(digits);
    if (figure.form !== 'amount' || isOrdinal || notCounts.has(after[0] ?? '') || /^:\d/.test(tail)) return [];

    const toll = figure.unit ? undefined : tollOf(before, after);
    const counted = toll ? { keys: [toll], label: toll } : figure.vague ? undefined : countOf(figure, before, after);
    const written = `${hedge.exec(head.slice(-16))?.[0].toLowerCase() ?? ''}${/\d/.test(digits) ? digits : digits.toLowerCase()}`;
    // "At least 20" is a count so far, and not a round figure that stands for 25 too.
    const compared = written.startsWith('at least') ? { ...figure, hedge: undefined } : figure;
    return counted ? { ...counted, figure: compared, written, sentence } : [];
  });
}

/** The label of the toll that a question such as "how many were hurt?" asks for, if it asks nothing narrower. */
export function tollAskedIn(question: string): string | undefined {
  const [how, many, ...rest] = words(question);
  const [word = '', ...more] = rest.filter((each) => !links.has(each));
  if (how !== 'how' || many !== 'many' || more.length > 0) return undefined;
  return tolls.find(({ after }) => after.includes(word))?.label;
}

/** English only. */
export function measuresIn(text: string): Measure[] {
  return splitSentences(text)
    .filter((sentence) => !looksBack.test(sentence))
    .flatMap(measuresInSentence);
}
