import { sourceRefsOf, type Claim } from '@visual-ai-answer/contract';
import { bareTitle } from '../../../evidence/library/classify.ts';
import type { Subject } from '../../../evidence/types.ts';
import { comparisonOf } from '../../../model/markdown/comparison.ts';
import { findFigures } from '../../../quantities/figures.ts';
import { shorten, splitSentences } from '../../../text/sentences.ts';
import { extractOf, factSentence, type Detail, type Scene } from './scene.ts';

/** A row's value for one subject, and the sentence that it comes from. */
interface Entry {
  label: string;
  value: string;
  sentence: string;
  /** Left out for the subject's article. */
  from?: Subject['factsFrom'];
}

/** A measure counts only where its word stands right before or right after a figure of its dimension. */
const measures: [label: string, dimension: string, before: RegExp, after: RegExp][] = [
  [
    'Height',
    'length',
    /\b(?:height|elevation|altitude)\b[^.,;\d]{0,30}$/i,
    /^(?: \([^()]*\))? (?:tall|high|above sea level)/,
  ],
  ['Length', 'length', /\blength\b[^.,;\d]{0,30}$/i, /^(?: \([^()]*\))?[ -](?:long|in length)/],
  ['Diameter', 'length', /\bdiameter\b[^.,;\d]{0,30}$/i, /^(?: \([^()]*\))? (?:across|in diameter)/],
  ['Depth', 'length', /\bdepth\b[^.,;\d]{0,30}$/i, /^(?: \([^()]*\))? deep/],
  ['Area', 'area', /\b(?:area|covers?|covering)\b[^.,;\d]{0,30}$/i, /^(?: \([^()]*\))? in area/],
  ['Weight', 'mass', /\b(?:weighs?|weight|mass)\b[^.,;\d]{0,30}$/i, /^ in weight/],
];

function measuresIn(sentence: string): Entry[] {
  return findFigures(sentence).flatMap(({ start, end, unit }) => {
    const [before, after] = [sentence.slice(0, start), sentence.slice(end)];
    const measure = measures.find(
      ([, dimension, lead, tail]) => unit?.dimension === dimension && (lead.test(before) || tail.test(after)),
    );
    return measure ? [{ label: measure[0], value: sentence.slice(start, end), sentence }] : [];
  });
}

function entriesOf({ lead, facts, factsFrom }: Subject): Entry[] {
  const sentences = splitSentences(lead);
  const [first = ''] = sentences;
  const definition = /\b(?:is|was|are|were) (.+?)\.?$/.exec(first.replace(/ ?\([^()]*\)/g, ''))?.[1];
  return [
    ...facts.map((fact) => ({ ...fact, sentence: factSentence(fact), from: factsFrom })),
    ...sentences.slice(0, 6).flatMap(measuresIn),
    ...(definition ? [{ label: 'What it is', value: shorten(definition, 110), sentence: first }] : []),
  ];
}

export function comparisonFrom(scene: Scene): Detail | undefined {
  const sides = scene.subjects.slice(0, 3).map((subject) => ({ subject, entries: entriesOf(subject) }));
  if (scene.shape !== 'comparison' || sides.length < 2) return undefined;
  const entryOf = (side: (typeof sides)[number], label: string) => side.entries.find((entry) => entry.label === label);
  const labels = [...new Set(sides[0]?.entries.map(({ label }) => label))].filter((label) =>
    sides.every((side) => entryOf(side, label)),
  );

  return {
    passages: sides.flatMap((side) =>
      labels
        .flatMap((label) => entryOf(side, label) ?? [])
        .flatMap(({ from, sentence }) =>
          from ? [{ ...from, text: sentence }] : extractOf(scene, side.subject, [sentence]),
        ),
    ),
    build(sources) {
      const claims: Claim[] = [];
      const rows = labels.flatMap((label) => {
        const cells = sides.flatMap((side) => {
          const entry = entryOf(side, label);
          return (entry && sources.cite(entry.from?.url ?? side.subject.url, entry.sentence, entry.value)) ?? [];
        });
        if (cells.length < sides.length) return [];
        claims.push(...cells);
        return [[label, ...cells.map(({ text }) => text)]];
      });
      const payload = comparisonOf([['', ...sides.map(({ subject }) => bareTitle(subject.title))], ...rows], false);
      return (
        payload && {
          type: 'comparison',
          id: 'comparison',
          icon: 'columns-2',
          title: 'Side by side',
          payload,
          claims,
          sourceRefs: sourceRefsOf(claims),
        }
      );
    },
  };
}
