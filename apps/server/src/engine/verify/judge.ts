import type { Support } from '@visual-ai-answer/contract';
import { findClaimFigures } from '../../base/language/figures/notations.ts';
import { words } from '../../base/language/words.ts';
import { belongsToNeighbour, isAbout, type Column } from './column.ts';
import { hasInventedName } from './foreign-names.ts';
import { matchIn, passageHas } from './match.ts';
import type { CompareMeaning } from './meaning/meaning.ts';
import { indexPassage, stretchOf, type IndexedPassage, type Sentence } from './passage.ts';
import { FIGURE_WEIGHT, has, readStatement, type Statement } from './statement.ts';
import { bearsOut, supportFrom } from './support.ts';
import type { JudgeGrounds } from './types.ts';
import { workedOut } from './worked-out.ts';

/** Supported claims list their passages; an unsourced one lists none. */
export type Verdict = Support[] | 'withdrawn';

export interface Assertion {
  text: string;
  cited: number[];
  /** For a table cell, its column: the figure must be said of that, not of its neighbour. */
  about?: { column: string; neighbours: string[] };
}

export type Judge = (assertion: Assertion) => Promise<Verdict>;

const amount = String.raw`[\d½¼]|\b(?:half(?: an?)?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|\w{3,5}ty|hundred|thousand)`;
const measure = String.raw`(?:mg|mcg|[µμ]g|mls?|iu|g|tsp|tbsp)\b|mill?i[gl]|microgram|gram|tablet|pill|capsule|drop|puff|unit|(?:tea|table)?spoon`;
export const doseUnit = new RegExp(`(?:${amount})[ -]?(?:${measure})`, 'i');
const doseWords =
  /\b(?:dos(?:e|es|is|age|ing)|tak(?:e|en|ing)|give|administer\w*|inject\w*|every \d|per k(?:g|ilo)|tablets?|pills?|capsules?)\b|mg\/kg/i;

const picksOne = /^[^\d]*\b(?:is|was|are) (?:the |much )?(?:\w{3,}er|more \w+)\b[^\d]*$/;
const ECHO_WORDS = 5;

function runsOf(text: string): string[] {
  return words(text).flatMap((_, at, all) =>
    at + ECHO_WORDS <= all.length ? all.slice(at, at + ECHO_WORDS).join(' ') : [],
  );
}

export function createJudge(grounds: JudgeGrounds, compare: CompareMeaning): Judge {
  const { sources, question, language, doseSources, earlier = [] } = grounds;
  const confidential = new Set(earlier.flatMap(runsOf)).difference(new Set(runsOf(question)));
  const passages = sources.map(indexPassage);
  const asked = stretchOf(question, language === 'en');
  const isTranslated = (passage: IndexedPassage) => passage.english !== (language === 'en');

  // "Mars is the bigger planet" has only a passage's words, yet rests on nothing unless one sentence has both sides.
  const sides = /\bor\b/.test(question)
    ? readStatement(`So ${question}.`, language).elements.filter((each) => each.kind !== 'figure' && each.token.capital)
    : [];
  const weighsTheChoice = (sentence: Sentence) =>
    sides.every((side) => has(sentence, side) || has(sentence.passage.heading, side));

  async function supportIn(
    statement: Statement,
    candidates: IndexedPassage[],
    about?: Column,
  ): Promise<Support[] | undefined> {
    const match = matchIn(statement, candidates);
    if (about && !isAbout(about, statement, match)) return undefined;
    if (picksOne.test(statement.text) && !match.sentences.some(weighsTheChoice)) return undefined;
    const found = await bearsOut(statement, match, question, compare);
    return found && supportFrom(statement, match, found);
  }

  /** Across languages only figures, and names that are spelled alike, can be compared. */
  function translatedSupport(
    statement: Statement,
    candidates: IndexedPassage[],
    cited: number[],
  ): Support[] | undefined {
    const shared = statement.elements.filter(
      (element) =>
        element.kind === 'figure' || (element.token.capital && candidates.some((each) => passageHas(each, element))),
    );
    const anchors = { ...statement, elements: shared };
    const figures = shared.filter((element) => element.kind === 'figure');
    const own = candidates.filter(({ n }) => cited.includes(n));
    for (const choice of own.length > 0 ? [own, candidates] : [candidates]) {
      const match = matchIn(anchors, choice);
      if (match.absent.length > 0) continue;
      // A name alone may be a chance likeness, so only a passage with one of the figures is cited.
      const passages = match.passages.filter((each) => figures.some((figure) => passageHas(each, figure)));
      if (figures.length > 0) return supportFrom(anchors, { ...match, passages }, ['figures']);
      if (choice === own) return own.map(({ n }) => ({ n, marks: [], found: [] }));
    }
    return undefined;
  }

  /** The claim as it is to be looked for, or nothing if it has a figure or name that no passage has. */
  function grounded(statement: Statement, cited: number[]): Statement | undefined {
    const translated = passages.some((each) => (cited.includes(each.n) || language !== 'en') && isTranslated(each));
    const everything = () => [asked, ...passages.flatMap(({ heading, sentences }) => [heading, ...sentences])];
    const spellsNamesItsWay = language === 'de' || (translated && language !== 'en');
    if (spellsNamesItsWay && hasInventedName(statement.text, language, everything)) return undefined;

    const facts = statement.elements.filter(
      (element) => element.kind === 'figure' || (element.kind === 'name' && !translated && !has(asked, element)),
    );
    for (const candidates of [passages.filter(({ n }) => cited.includes(n)), passages]) {
      const [unstated, ...more] = facts.filter((fact) => !candidates.some((passage) => passageHas(passage, fact)));
      if (!unstated) return statement;
      const result = more.length === 0 && workedOut(statement, unstated, candidates);
      if (result) return result;
    }
    return undefined;
  }

  /** "Twice as far" is too loose to be withdrawn, yet where two figures bear it out, those are its support. */
  function withRoughRatio(statement: Statement): Statement | undefined {
    const figure = findClaimFigures(statement.text).find(({ unit, vague }) => vague && unit?.dimension === 'ratio');
    return figure && workedOut(statement, { kind: 'figure', figure, weight: FIGURE_WEIGHT }, passages);
  }

  async function verdictOn(statement: Statement | undefined, { text, cited, about }: Assertion): Promise<Verdict> {
    const isDose = doseUnit.test(text) && (doseSources !== undefined || doseWords.test(text));
    const needsSource = isDose || (confidential.size > 0 && runsOf(text).some((run) => confidential.has(run)));
    // A dose is never worked out.
    if (!statement || (isDose && statement.isWorkedOut)) return cited.length > 0 || needsSource ? 'withdrawn' : [];

    const allowed = passages.filter(({ n }) => !isDose || !doseSources || doseSources.includes(n));
    const comparable = allowed.filter((passage) => !isTranslated(passage));
    const own = comparable.filter(({ n }) => cited.includes(n));
    const column = about && {
      own: readStatement(about.column, language),
      neighbours: about.neighbours.map((each) => readStatement(each, language)),
    };

    let support = own.length > 0 ? await supportIn(statement, own, column) : undefined;
    if (support) {
      // A second citation stays if its passage bears the claim out by itself.
      for (const other of own.filter(({ n }) => !support?.some((each) => each.n === n))) {
        support.push(...((await supportIn(statement, [other], column)) ?? []));
      }
    }
    if (own.length < comparable.length) support ??= await supportIn(statement, comparable, column);
    const foreign = allowed.filter((each) => isTranslated(each) && !(column && belongsToNeighbour(column, each)));
    support ??= translatedSupport(statement, foreign, cited);
    // Arithmetic that holds only by chance leaves a figure that no passage has.
    const mustGo = needsSource || (statement.isWorkedOut && cited.length > 0);
    return support?.sort((a, b) => a.n - b.n) ?? (mustGo ? 'withdrawn' : []);
  }

  return async (assertion) => {
    const statement = grounded(readStatement(assertion.text, language), assertion.cited);
    const calculated = statement && withRoughRatio(statement);
    const verdict = calculated && (await verdictOn(calculated, assertion));
    return Array.isArray(verdict) && verdict.length > 0 ? verdict : verdictOn(statement, assertion);
  };
}
