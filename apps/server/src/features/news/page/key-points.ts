import { withoutCitations } from '@visual-ai-answer/contract';
import { terms } from '../../../base/language/words.ts';
import { keyPointsBlock } from './blocks.ts';
import { borneOut } from './borne-out.ts';
import { show, type Page } from './page.ts';
import { quotedPoints, withUntoldCounts, type Cited } from './quotes.ts';
import { mainReports } from './selection.ts';

const MOST_POINTS = 5;
/** A point that is less new than this repeats one before it. */
const NEW_SHARE = 0.25;

/** In a paragraph, a point ends with each sentence that cites. */
const pointEnd = /(?<=[.!?] ?(?:\[\d{1,3}\]){1,9}|\d\][.!?]) (?=\p{L})/u;

function repeats(point: Cited, earlier: Cited): boolean {
  const termsIn = ({ text }: Cited) => new Set(terms(withoutCitations(text)));
  const added = [...termsIn(point).difference(termsIn(earlier))];
  return added.length < termsIn(point).size * NEW_SHARE && !added.some((term) => /\d/.test(term));
}

/** Shows the model's points one under the other, each once it is borne out, so that none is moved or taken back. */
export class KeyPoints {
  readonly #page: Page;
  readonly #shown: Cited[] = [];
  /** A point that needs a second opinion, and those after it. */
  readonly #waiting: string[] = [];
  #lacksOpening = false;

  constructor(page: Page) {
    this.#page = page;
  }

  get isFull(): boolean {
    return this.#shown.length >= MOST_POINTS;
  }

  async add(line: string): Promise<void> {
    const { isSmall, isSlow } = this.#page.parts.model;
    for (const text of line.split(pointEnd)) {
      const isBehind = this.#waiting.length > 0;
      const [point] = isBehind ? [] : await borneOut([text], this.#page, { withSecondOpinion: false });
      if (point || isSmall || isSlow) this.#settle(point);
      else this.#waiting.push(text);
    }
  }

  async settleDoubts(): Promise<void> {
    for (const point of await borneOut(this.#waiting.splice(0), this.#page)) this.#settle(point);
  }

  /** With no point, the outlets are quoted. A small model may miss the main count, so a headline that has it is added. */
  finish(): void {
    const { story, sources, parts } = this.#page;
    const reports = mainReports(story);
    const told = withoutCitations(this.#shown.map(({ text }) => text).join('\n'));
    const missed = parts.model.isSmall ? withUntoldCounts(reports, told) : [];
    const quoted = told ? quotedPoints(missed, sources, 0) : quotedPoints(reports, sources);
    if (quoted.length > 0) show(keyPointsBlock([...this.#shown, ...quoted]), this.#page);
  }

  /** The first point says what happened, and the others lean on it. If it fails, the main headline takes its place. */
  #settle(point: Cited | undefined): void {
    const { story, sources } = this.#page;
    const isFirst = this.#shown.length === 0;
    this.#lacksOpening ||= isFirst && !point;
    if (!point) return;
    const opening = isFirst && this.#lacksOpening ? quotedPoints(mainReports(story).slice(0, 1), sources, 0) : [];
    for (const each of [...opening, point]) this.#show(each);
  }

  #show(point: Cited): void {
    if (this.isFull || this.#shown.some((earlier) => repeats(point, earlier))) return;
    this.#shown.push(point);
    show(keyPointsBlock(this.#shown), this.#page);
  }
}
