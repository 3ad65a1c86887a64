import type { Subject } from '../../../evidence/types.ts';
import { findFigures } from '../../../quantities/figures.ts';
import { shorten, splitSentences } from '../../../text/sentences.ts';
import { lifeEvents, withoutAsides, yearOf } from './events.ts';
import { factSentence } from './scene.ts';

/** One thing that is known of a subject, and the sentence that it comes from. */
export interface Measure {
  label: string;
  value: string;
  sentence: string;
  from: Subject['citation'];
}

export const IN_SHORT = 'In short';
const SENTENCES_READ = 8;

/** A measure counts only where its word stands right before or right after a figure of its dimension. */
const cues: [label: string, dimension: string | undefined, before: RegExp, after: RegExp][] = [
  ['Height', 'length', /\b(?:height|elevation|altitude)\b[^.,;\d]{0,30}$/i, /^ (?:tall|high|above sea level)/],
  ['Length', 'length', /\blength\b[^.,;\d]{0,30}$|\blongest \w+ \($/i, /^[ -](?:long|in length)/],
  ['Diameter', 'length', /\bdiameter\b[^.,;\d]{0,30}$/i, /^ (?:across|in diameter)/],
  ['Depth', 'length', /\bdepth\b[^.,;\d]{0,30}$/i, /^ deep/],
  ['Area', 'area', /\b(?:area|covers?|covering)\b[^.,;\d]{0,30}$/i, /^ in area/],
  ['Weight', 'mass', /\b(?:weighs?|weight|mass)\b[^.,;\d]{0,30}$/i, /^ in weight/],
  ['Population', undefined, /\bpopulation (?:of|is|was) (?:\w+ ){0,2}$/i, /^ inhabitants/],
];

function figuresIn(sentence: string, { kind }: Subject): Pick<Measure, 'label' | 'value'>[] {
  return findFigures(sentence).flatMap(({ start, end, unit, form }) => {
    const [before, after] = [sentence.slice(0, start), withoutAsides(sentence.slice(end))];
    const [label] =
      cues.find(
        ([, dimension, lead, tail]) => unit?.dimension === dimension && (lead.test(before) || tail.test(after)),
      ) ?? [];
    // "Its largest city has a population of…" is not about the country.
    const isOfAPart = label === 'Population' && (kind !== 'country' || /\b(?:city|capital|urban)\b/.test(before));
    return label && form === 'amount' && !isOfAPart ? [{ label, value: sentence.slice(start, end) }] : [];
  });
}

/** From the subject's record first, then from its introduction. */
export function measuresOf(subject: Subject): Measure[] {
  const { lead, facts, factsFrom, citation: from, description = '', kind } = subject;
  const definition = /(?:\b(?:is|was|are|were)|:) (.+?)\.?$/.exec(withoutAsides(description))?.[1];
  const life = kind === 'person' ? lifeEvents(description) : [];
  return [
    ...facts.map((fact) => ({ ...fact, sentence: factSentence(fact), from: factsFrom ?? from })),
    ...life.map(({ label, date, sentence }) => ({ label, value: date, sentence, from })),
    ...splitSentences(lead)
      .slice(0, SENTENCES_READ)
      .flatMap((sentence) => figuresIn(sentence, subject).map((figure) => ({ ...figure, sentence, from }))),
    ...(definition ? [{ label: IN_SHORT, value: shorten(definition, 160), sentence: description, from }] : []),
  ];
}

/** In the base unit of its dimension. */
export function amountOf({ label, value }: Measure): number | undefined {
  if (label === 'Born') return yearOf(value);
  const [figure] = findFigures(value);
  const [reading] = figure?.readings ?? [];
  return reading && (reading.value + (figure?.unit?.offset ?? 0)) * (figure?.unit?.factor ?? 1);
}
