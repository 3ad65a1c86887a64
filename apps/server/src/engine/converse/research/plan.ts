import type { Step } from '@visual-ai-answer/contract';
import { onOneLine, shorten } from '../../../base/language/sentences.ts';
import { fold, terms } from '../../../base/language/words.ts';

export interface PlannedPart {
  title: string;
  queries: string[];
}

interface Part extends Pick<Step, 'id' | 'label' | 'status'> {
  urls: Set<string>;
  searchesUnderWay: number;
}

/** The question as typed, which is searched before the model plans. */
const FIRST_PART = 'First look';
const TITLE_CHARS = 100;

/** The parts of a research as the user sees them. Each is one step of the answer, however often it is searched. */
export class Plan {
  readonly #parts = new Map<string, Part>();
  readonly #onChange: (step: Step) => void;

  constructor(onChange: (step: Step) => void) {
    this.#onChange = onChange;
  }

  add(title: string): void {
    const part = this.#partNamed(title);
    if (part.status === 'planned') this.#show(part, 'planned');
  }

  /** Shows a part as running, and returns the function that ends this search of it. */
  start(title = FIRST_PART): (ending: Pick<Step, 'status' | 'pages'>) => void {
    const part = this.#partNamed(title);
    part.searchesUnderWay++;
    this.#show(part, 'running', part.urls.size || undefined);
    return ({ status, pages }) =>
      this.#show(part, --part.searchesUnderWay > 0 ? 'running' : pages ? 'done' : status, pages);
  }

  /** Adds pages to a part, and tells how many different ones it has. */
  pagesWith(urls: string[], title = FIRST_PART): number {
    const part = this.#partNamed(title);
    for (const url of urls) part.urls.add(url);
    return part.urls.size;
  }

  /** A bare query belongs to a waiting part when it has most of that title's words. Otherwise it is a part of its own. */
  partsFor(queries: string[]): PlannedPart[] {
    return queries.map((query) => {
      const asked = new Set(terms(query));
      const shareOf = ({ label }: Part) => {
        const own = new Set(terms(label));
        return own.intersection(asked).size / own.size;
      };
      const [closest] = this.#waiting.filter((part) => shareOf(part) >= 0.5).sort((a, b) => shareOf(b) - shareOf(a));
      return { title: closest?.label ?? query, queries: [query] };
    });
  }

  skipWaiting(): void {
    for (const part of this.#waiting) this.#show(part, 'skipped');
  }

  get #waiting(): Part[] {
    return [...this.#parts.values()].filter(({ status }) => status === 'planned');
  }

  #partNamed(title: string): Part {
    const label = shorten(onOneLine(title), TITLE_CHARS);
    const id = `part-${this.#parts.size + 1}`;
    const part = this.#parts.get(fold(label)) ?? { id, label, status: 'planned', urls: new Set(), searchesUnderWay: 0 };
    this.#parts.set(fold(label), part);
    return part;
  }

  #show(part: Part, status: Step['status'], pages?: number): void {
    part.status = status;
    this.#onChange({ id: part.id, tool: 'search', label: part.label, status, pages });
  }
}
