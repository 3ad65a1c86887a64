import type { Source } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../../base/language/detect.ts';
import { sentenceSpans } from '../../../base/language/sentences.ts';
import type { Grounds } from '../types.ts';
import { amountsIn, amountsInCells, unfinishedAmountAt, type Amount } from './amounts.ts';
import { isBacked, isUsersOwn, mayBackDose, settingInSources } from './backing.ts';
import { isDose, isOfFood, type Setting } from './is-dose.ts';
import { inPlaceOfDose, withoutDoseWording } from './wording.ts';

const EARLIER_CHARS = 1500;
const ASKED_CHARS = 1000;
const WORD_CHARS = 12;
/** How far a sentence is read on each side of an amount, and so the most that is ever held back. */
const SENTENCE_CHARS = 240;

const askedIn = ({ question, usersWords = [] }: Grounds) =>
  [...usersWords.slice(-2), question].join('\n').slice(-ASKED_CHARS);
const shifted = (amount: Amount, by: number) => ({ ...amount, start: amount.start + by, end: amount.end + by });

const mustHide = (amount: Amount, setting: Setting, grounds: Grounds) =>
  isDose(amount, setting) && !isUsersOwn(amount, grounds) && !isBacked(amount, setting, grounds);

const settingOf = (amount: Amount, sentence: string, grounds: Grounds): Setting => ({
  sentence,
  lead: '',
  earlier: '',
  asked: askedIn(grounds),
  ...settingInSources(amount, grounds),
});

/** Tells which sources may be cited for a sentence: any, unless it gives a dose. */
export function mayBack(sentence: string, grounds: Grounds): (source: Source) => boolean {
  const isGiven = (amount: Amount) =>
    isDose(amount, settingOf(amount, sentence, grounds)) && !isUsersOwn(amount, grounds);
  return withoutDoseWording(sentence) !== sentence || amountsIn(sentence).some(isGiven) ? mayBackDose : () => true;
}

export function statesUnbackedDose(sentence: string, grounds: Grounds): boolean {
  return amountsIn(sentence).some((amount) => mustHide(amount, settingOf(amount, sentence, grounds), grounds));
}

/** Reads a reply line by line, and lets each piece through as soon as it cannot be part of a dose. */
class DoseGuard {
  readonly #grounds: Grounds;
  #earlier = '';
  #lead = '';
  #tableHeader = '';
  #line = '';
  #isFenced = false;
  /** How much of the line has been let through. */
  #passed = 0;
  #hidden = 0;

  constructor(grounds: Grounds) {
    this.#grounds = grounds;
  }

  read(piece: string): string {
    return piece
      .split(/(?<=\n)/)
      .map((part) => {
        this.#line += part;
        return part.endsWith('\n') ? this.endLine() : this.#pass(false);
      })
      .join('');
  }

  endLine(): string {
    const [shown, line] = [this.#pass(true), this.#line];
    this.#tableHeader = line.includes('|') ? this.#tableHeader || line : '';
    if (/^#|[:：]\**\s*$/.test(line)) this.#lead = line;
    if (/^\s*```/.test(line)) this.#isFenced = !this.#isFenced;
    this.#earlier = (this.#earlier + line).slice(-EARLIER_CHARS);
    [this.#line, this.#passed] = ['', 0];
    return shown;
  }

  /** A number that the reply broke off after may be a dose whose unit never came. */
  breakOff(): string {
    const at = Math.max(this.#passed, this.#unfinishedAt());
    const number = /^[\d.,]+(?= ?\p{L}?$)/u.exec(this.#line.slice(at))?.[0];
    const before = this.#line.slice(0, at);
    if (number && statesUnbackedDose(`${before.slice(-SENTENCE_CHARS)}${number} ml`, this.#grounds))
      this.#line = before;
    return this.endLine();
  }

  #pass(isWhole: boolean): string {
    // A cell's number may have its unit in the header, so a cell waits for its end.
    const cellStart = this.#tableHeader ? this.#line.lastIndexOf('|') + 1 : 0;
    const limit = isWhole ? this.#line.length : cellStart || this.#unfinishedAt();
    let shown = '';
    for (const amount of this.#amounts()) {
      if (amount.start >= limit) break;
      shown += this.#take(amount.start);
      const verdict = this.#verdictOn(amount, isWhole);
      if (verdict === 'wait') return shown;
      const written = this.#take(amount.end);
      shown += verdict === 'show' ? written : inPlaceOfDose(this.#language(), this.#hidden++ === 0);
    }
    return shown + this.#take(limit);
  }

  #take(upTo: number): string {
    return this.#line.slice(this.#passed, (this.#passed = Math.max(this.#passed, upTo)));
  }

  /** The start of the last word that was let through, whose rest may have come since. */
  get #readFrom(): number {
    const from = Math.max(0, this.#passed - WORD_CHARS);
    return from + this.#line.slice(from, this.#passed).lastIndexOf(' ') + 1;
  }

  #unfinishedAt(): number {
    return this.#readFrom + unfinishedAmountAt(this.#line.slice(this.#readFrom));
  }

  #amounts(): Amount[] {
    const from = this.#readFrom;
    const inCells = this.#tableHeader ? amountsInCells(this.#line, this.#tableHeader) : [];
    return [...amountsIn(this.#line.slice(from)).map((amount) => shifted(amount, from)), ...inCells]
      .filter(({ end }) => end > this.#passed)
      .sort((a, b) => a.start - b.start);
  }

  #verdictOn(inLine: Amount, isWhole: boolean): 'show' | 'hide' | 'wait' {
    const from = Math.max(0, inLine.start - SENTENCE_CHARS);
    const text = this.#line.slice(from, inLine.end + SENTENCE_CHARS);
    const span = this.#tableHeader ? undefined : sentenceSpans(text).find(({ end }) => end >= inLine.end - from);
    const { start = 0, end = text.length } = span ?? {};
    const [sentence, amount] = [text.slice(start, end), shifted(inLine, -from - start)];
    if (['common', 'bulk'].includes(amount.use) && isOfFood(amount, sentence.replace(/[a-z]+$/i, ''))) return 'show';
    // A citation may still follow the full stop, so a sentence has ended only when the next has begun.
    const hasEnded = isWhole || /\p{L}/u.test(text.slice(end)) || this.#line.length >= inLine.end + SENTENCE_CHARS;
    if (!hasEnded) return 'wait';
    const setting = {
      ...settingOf(amount, sentence, this.#grounds),
      lead: this.#lead + this.#tableHeader,
      earlier: this.#earlier + text.slice(0, start),
      isCode: this.#isFenced || text.slice(0, inLine.start - from).split('`').length % 2 === 0,
    };
    return mustHide(amount, setting, this.#grounds) ? 'hide' : 'show';
  }

  #language(): string {
    return detectLanguage(this.#line + this.#earlier, detectLanguage(this.#grounds.question));
  }
}

/** A reply's Markdown, with words in the place of each dose that neither a health authority nor the user gave. */
export async function* withoutUnbackedDoses(reply: AsyncIterable<string>, grounds: Grounds): AsyncGenerator<string> {
  const guard = new DoseGuard(grounds);
  const unlessEmpty = (text: string) => (text ? [text] : []);
  try {
    for await (const piece of reply) {
      const shown = guard.read(piece);
      if (shown) yield shown;
    }
  } catch (error) {
    yield* unlessEmpty(guard.breakOff());
    throw error;
  }
  yield* unlessEmpty(guard.endLine());
}
