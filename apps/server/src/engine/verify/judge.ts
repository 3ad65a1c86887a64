import { setTimeout as sleep } from 'node:timers/promises';
import { attachmentOf } from '@visual-ai-answer/contract';
import { SECOND } from '../../base/time.ts';
import { givesFigure, isAddressed, isWorthUnderlining } from './advice.ts';
import { Assertion } from './compare/assertion.ts';
import { bearsOut, compare, type Comparison } from './compare/compare.ts';
import { best, countIn } from './compare/overlap.ts';
import { RIVAL_FIT, type Placing } from './compare/placing.ts';
import { Sentence } from './compare/sentence.ts';
import { mayBeSpeltOut, missingFigures } from './compare/translation.ts';
import { isWorkedOut, type Given } from './compare/worked-out.ts';
import { mayBack } from './doses/guard.ts';
import { withoutDoseWording } from './doses/wording.ts';
import { marksOf } from './marks.ts';
import { evidenceOf, SourceText } from './source-text.ts';
import type { Grounds, Statement, Verdict } from './types.ts';

/** The share of its words that a source must have to be cited where the model did not cite it. */
const GAINS_CITATION = 0.8;
/** The same for a further source of a claim that others bear out. */
const ADDS_TO_CITATION = 0.25;
/** The same for a whole page, which has more words by chance than a passage. */
const FOUND_IN_PAGE = 0.7;
/** Fewer words than these are in almost any source. */
const FEWEST_TO_GAIN = 3;
/** A longer one is a list or a table of figures, and placing each of them would hold up other answers. */
const LONGEST_CLAIM_CHARS = 800;
const PAGE_WAIT_MS = 1.5 * SECOND;

interface Case {
  claim: Assertion;
  cited: SourceText[];
  given: Given;
  /** The sources that it could be given instead, read on demand. */
  others: () => SourceText[];
}

function supportIn(texts: SourceText[], comparison: Comparison, { claim, given }: Case): Verdict {
  const supports = texts.flatMap((text) => {
    const quotesOf = ({ sentences }: Comparison) =>
      sentences.filter((each) => text.holds(each)).map((each) => each.text);
    if (texts.length === 1) return text.supportOf(quotesOf(comparison), comparison.found);
    const alone = compare(claim, evidenceOf([text], 'sentences'), given);
    if (quotesOf(comparison).length > 0) return text.supportOf(quotesOf(comparison), alone.found);
    const agrees = !alone.reversal && alone.faults.every(({ fit }) => fit < RIVAL_FIT);
    return agrees && alone.share >= ADDS_TO_CITATION ? text.supportOf(quotesOf(alone), alone.found) : [];
  });
  if (!comparison.isUnsure) return { support: supports };
  return { support: supports.map((support) => ({ ...support, found: [] })), isInDoubt: true };
}

function closestSource({ claim, others }: Case): SourceText | undefined {
  const wanted = claim.terms.union(claim.about);
  const inLanguage = others().filter(({ language }) => language === claim.language);
  const { item, score } = best(
    inLanguage,
    ({ passage }) => best(passage, (sentence) => countIn(wanted, sentence)).score,
  );
  return score > 0 ? item : undefined;
}

/** All else that could have given the model a figure or a name. */
function elsewhereFor({ cited, others, given }: Case): Sentence[] {
  const { heading, sentences } = evidenceOf([...cited, ...others()], 'passage');
  return [heading, ...sentences, ...given.sentences];
}

/** A sentence may rightly apply what its source says to a thing that another source names. */
function withoutKnownNames(comparison: Comparison, elsewhere: Sentence[]): Comparison {
  const isKnown = ({ detail, contest, fit }: Placing) =>
    detail.kind === 'names' &&
    !contest &&
    fit < RIVAL_FIT &&
    elsewhere.some((each) => detail.placesIn(each).length > 0);
  return { ...comparison, faults: comparison.faults.filter((fault) => !isKnown(fault)), isUnsure: true };
}

const gainsCitation = (comparison: Comparison, { wording, figures, about, answersQuestion }: Assertion) =>
  bearsOut(comparison, GAINS_CITATION) &&
  !comparison.isUnsure &&
  !comparison.takesForGranted &&
  wording.size + figures.length + (answersQuestion || figures.length > 0 ? about.size : 0) >= FEWEST_TO_GAIN;

/** Where wording cannot be compared, as between languages, the model's citations stand unless a figure is missing. */
function judgeByFigures({ claim, cited, given }: Case): Verdict {
  const { sentences, heading } = evidenceOf(cited, 'sentences');
  const missing = missingFigures(claim, [heading, ...sentences, ...given.sentences]).filter(
    (figure) => !isWorkedOut(figure, claim, sentences, given),
  );
  if (!given.hasFigures && !missing.every((figure) => mayBeSpeltOut(figure, sentences)))
    return { support: [], unfound: missing.map(({ start, end }) => claim.text.slice(start, end)), isInDoubt: true };
  const all = missingFigures(claim, []).length;
  const support = cited.map((text) => {
    const { item, score } = best(
      all > 0 ? text.sentences : [],
      (sentence) => all - missingFigures(claim, [sentence]).length,
    );
    return item && score > 0 && missing.length === 0
      ? text.supportOf([item.text], ['figures'])
      : text.supportOf([], []);
  });
  return { support, isInDoubt: true };
}

/** Judges the statements of one answer, in their order. */
export class Judge {
  readonly #grounds: Grounds;
  readonly #givenSentences = new Map<string, Sentence>();
  #patience?: Promise<undefined>;
  /** An answer that cites nothing is a draft, a poem or the model's own knowledge. */
  restsOnSources = false;

  constructor(grounds: Grounds) {
    this.#grounds = grounds;
  }

  /** Nothing for a statement that is no claim. */
  async verdictOn(statement: Statement): Promise<Verdict | undefined> {
    const { sources, sawPictures } = this.#grounds;
    const verdict = await this.#verdictByText(statement);
    if (!verdict || verdict.support.length > 0 || !sawPictures?.()) return verdict;
    // What the model saw cannot be compared with anything, so it is neither found nor marked.
    if (statement.cited.length === 0) return undefined;
    const seen = sources.known.filter(
      (each) => statement.cited.includes(each.n) && attachmentOf(each)?.kind === 'picture',
    );
    return seen.length > 0 ? { support: seen.map(({ n }) => ({ n, marks: [], found: [] })) } : verdict;
  }

  async #verdictByText(statement: Statement): Promise<Verdict | undefined> {
    const { sources, question } = this.#grounds;
    if (sources.known.length === 0) return undefined;
    const words = withoutDoseWording(statement.words);
    const usable = sources.known.filter(mayBack(statement.words, this.#grounds));
    const read = (isCited: boolean) =>
      usable.filter(({ n }) => statement.cited.includes(n) === isCited).map((source) => SourceText.of(source));
    const claim = new Assertion(words, { ...statement, question });
    const given = this.givenIn(statement.language);
    if (claim.labelNumbers?.length) given.sentences.push(new Sentence(statement.about, statement.language));
    const matter = { claim, cited: read(true), others: () => read(false), given };
    if (words !== statement.words && matter.cited.length === 0) return undefined;
    if (words.length > LONGEST_CLAIM_CHARS) return matter.cited.length > 0 ? judgeByFigures(matter) : undefined;
    return statement.cited.length > 0 ? this.#judgeCited(matter, statement) : this.#judgeUncited(matter, statement);
  }

  givenIn(language: string): Given {
    const { question, usersWords = [], results = [], now = new Date(), sources, model } = this.#grounds;
    const thisYear = now.getUTCFullYear();
    for (const text of [question, ...usersWords, ...results, String(thisYear)]) {
      if (!this.#givenSentences.has(text)) this.#givenSentences.set(text, new Sentence(text, language));
    }
    const sentences = [...this.#givenSentences.values()];
    // A small model's own figure is more often made up than worked out.
    const hasFigures = !model?.isSmall && (givesFigure(sentences) || sources.known.some(attachmentOf));
    return { sentences, thisYear, hasFigures };
  }

  async #judgeCited(matter: Case, { isCitedByLabel }: Statement): Promise<Verdict | undefined> {
    const { claim, cited, given } = matter;
    const saysNothing = claim.wording.size + claim.figures.length === 0;
    let comparison = compare(claim, evidenceOf(cited, 'passage'), given);
    const readsOn = !bearsOut(comparison) && (await this.#readPages(cited));
    if (readsOn) comparison = compare(claim, evidenceOf(cited, 'sentences'), given);
    const needed = readsOn ? FOUND_IN_PAGE : undefined;
    if (bearsOut(comparison, needed)) return supportIn(cited, comparison, matter);
    if (saysNothing || cited.some(({ language }) => language !== claim.language)) return judgeByFigures(matter);

    const other = closestSource(matter);
    const texts = other ? [...cited, other] : cited;
    const wider = other ? compare(claim, evidenceOf(texts, 'sentences'), given) : comparison;
    if (other && gainsCitation(wider, claim)) return supportIn(texts, wider, matter);
    const elsewhere = elsewhereFor(matter);
    const lenient = withoutKnownNames(comparison, elsewhere);
    if (!claim.isBare && bearsOut(lenient, needed)) return supportIn(cited, lenient, matter);
    const marks = marksOf(claim, comparison, cited, elsewhere, given);
    // A cell such as "None" or "See below" is too slight to compare.
    const isSlight = claim.isBare && claim.labelNumbers && claim.figures.length + claim.names.length === 0;
    if (isSlight && !marks.conflict) return isCitedByLabel ? undefined : judgeByFigures(matter);
    return { support: [], ...marks, isInDoubt: cited.length > 0 };
  }

  #judgeUncited(matter: Case, { isAdvice, about }: Statement): Verdict | undefined {
    const { claim, given } = matter;
    const { model, question } = this.#grounds;
    // Small models forget to cite. Where any other goes on without citing, it is writing a draft.
    if (model && !model.isSmall && !this.restsOnSources && about !== question) return undefined;
    const source = !isAdvice && !isAddressed(claim) && closestSource(matter);
    if (!source) return undefined;
    const comparison = compare(claim, evidenceOf([source], 'sentences'), given);
    if (gainsCitation(comparison, claim) && !comparison.found.includes('calculation'))
      return supportIn([source], comparison, matter);
    if (given.hasFigures || givesFigure(given.sentences)) return undefined;
    const faults = comparison.faults.filter(({ detail }) => detail.figure && isWorthUnderlining(detail.figure));
    const marks = marksOf(claim, { ...comparison, faults, reversal: undefined }, [source], elsewhereFor(matter), given);
    if (!marks.conflict && !(marks.unfound && this.restsOnSources)) return undefined;
    return claim.isBare && claim.labelNumbers ? { support: [], unfound: marks.unfound } : { support: [], ...marks };
  }

  /** Tells whether there is more than the passages. Pages that are still loading get one short wait for the whole answer. */
  async #readPages(texts: SourceText[]): Promise<boolean> {
    const { sources, signal } = this.#grounds;
    this.#patience ??= sleep(PAGE_WAIT_MS, undefined, { signal, ref: false }).catch(() => undefined);
    for (const text of texts) {
      const { n } = text.source;
      const document = (await Promise.race([sources.wholeDocumentOf?.(n), this.#patience])) ?? sources.documentOf?.(n);
      if (document) text.readPage(document);
    }
    return texts.some(({ passage, sentences }) => sentences.length > passage.length);
  }
}
