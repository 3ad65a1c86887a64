import { plainInline } from '@visual-ai-answer/contract';
import { SECOND } from '../../base/time.ts';
import { unlessAborted } from '../../base/wait.ts';
import type { Document } from '../retrieve/document.ts';
import type { SubjectRequest } from '../retrieve/subjects.ts';
import type { Composition } from './composer.ts';
import type { VisualParts } from './parts.ts';

const LOOKUP_MS = 6 * SECOND;
/** Each step leaves time for the next. A page has been loading since the search, so it gets little more. */
const WAIT_MS = { page: SECOND, subjects: 2.5 * SECOND };
const LONGEST_NAME_CHARS = 120;

export interface Name {
  /** On English Wikipedia. */
  title: string;
  /** In the answer's language, where the model gave it: "Vienna = Wien". */
  shown?: string;
}

const unquoted = (name: string) => name.trim().replace(/^["“](.*)["”]$/, '$1');

/** The names in a direction's brackets. */
export function namesIn(argument: string, most: number): Name[] {
  return argument
    .split(/[;；|]/)
    .map((name) => plainInline(name).split(/[=＝]/, 2).map(unquoted))
    .filter((sides) => sides[0] && sides.every(({ length }) => length <= LONGEST_NAME_CHARS))
    .map(([title = '', shown]) => ({ title, ...(shown && { shown }) }))
    .filter(({ title }, at, all) => all.findIndex((other) => other.title === title) === at)
    .slice(0, most);
}

export const titlesIn = (argument: string, most: number) => namesIn(argument, most).map(({ title }) => title);

/** One direction's search for data. Whatever fails or comes too late is only missing. */
export class Lookup {
  readonly composition: Composition;
  readonly parts: VisualParts;
  readonly signal: AbortSignal;
  readonly #pages = new Map<number, Promise<Document | undefined>>();

  constructor(composition: Composition, parts: VisualParts, timeUp: AbortSignal, ms = LOOKUP_MS) {
    this.composition = composition;
    this.parts = parts;
    this.signal = AbortSignal.any([timeUp, AbortSignal.timeout(ms)]);
  }

  subjectsTitled(titles: string[], ...wanted: SubjectRequest['wanted']) {
    return this.parts.subjects.titled(titles, this.#request(wanted));
  }

  subjectOf(page: Document, ...wanted: SubjectRequest['wanted']) {
    return this.parts.subjects.of(page, this.#request(wanted));
  }

  page(n: number): Promise<Document | undefined> {
    const page =
      this.#pages.get(n) ??
      unlessAborted(this.composition.publicPageOf(n), this.#within(WAIT_MS.page)).catch(() => undefined);
    this.#pages.set(n, page);
    return page;
  }

  /** By default, of all the answer's sources. */
  async pages(numbers = this.composition.sources.listed.map(({ n }) => n)): Promise<Document[]> {
    return (await Promise.all(numbers.map((n) => this.page(n)))).filter((page) => page !== undefined);
  }

  #request(wanted: SubjectRequest['wanted']): SubjectRequest {
    return { wanted, offline: this.composition.isPrivate, signal: this.#within(WAIT_MS.subjects) };
  }

  #within(ms: number): AbortSignal {
    return AbortSignal.any([this.signal, AbortSignal.timeout(ms)]);
  }
}
