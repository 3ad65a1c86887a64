import type { IndexedPassage, Sentence } from './passage.ts';
import { has, type Element, type Statement } from './statement.ts';

/** The few sentences that together say most of a statement. */
export interface Match {
  /** The closest first. */
  sentences: Sentence[];
  passages: IndexedPassage[];
  /** What those sentences and their titles do not say. */
  unsaid: Element[];
  /** What is nowhere in their passages. */
  absent: Element[];
}

const MOST_SENTENCES = 4;
/** A further passage must add more than a stray word. */
const OTHER_PASSAGE_COST = 1.2;

export function weightOf(elements: Element[]): number {
  return elements.reduce((sum, element) => sum + element.weight, 0);
}

export function passageHas(passage: IndexedPassage, element: Element): boolean {
  return has(passage.heading, element) || passage.sentences.some((sentence) => has(sentence, element));
}

function worth(element: Element): number {
  return element.kind === 'word' ? element.weight : element.weight * 1.5;
}

/** Greedy cover: each round takes the sentence that says most of what is still unsaid. */
export function matchIn(statement: Statement, candidates: IndexedPassage[]): Match {
  const options = candidates.flatMap((passage) => {
    const inHeading = statement.elements.filter((element) => has(passage.heading, element));
    return passage.sentences.map((sentence) => {
      const own = statement.elements.filter((element) => has(sentence, element));
      return { sentence, says: new Set([...own, ...inHeading]), closeness: weightOf(own) / 100 };
    });
  });
  const sentences: Sentence[] = [];
  const passages = new Set<IndexedPassage>();
  let unsaid = statement.elements;

  while (sentences.length < MOST_SENTENCES && unsaid.length > 0) {
    let best: { option: (typeof options)[number]; gain: number } | undefined;
    for (const option of options) {
      const added = unsaid.reduce((sum, element) => sum + (option.says.has(element) ? worth(element) : 0), 0);
      const cost = passages.size > 0 && !passages.has(option.sentence.passage) ? OTHER_PASSAGE_COST : 0;
      const gain = added - cost + option.closeness;
      if (added > cost && gain > (best?.gain ?? 0)) best = { option, gain };
    }
    if (!best) break;
    const { sentence, says } = best.option;
    sentences.push(sentence);
    passages.add(sentence.passage);
    unsaid = unsaid.filter((element) => !says.has(element));
  }

  const used = [...passages];
  const absent = unsaid.filter((element) => !used.some((passage) => passageHas(passage, element)));
  return { sentences, passages: used, unsaid, absent };
}

/** The matched sentences in reading order, each passage under its title, for a model to read. */
export function premiseOf({ sentences, passages }: Match): string {
  return passages
    .map((passage) => {
      const own = passage.sentences.filter((sentence) => sentences.includes(sentence));
      return [passage.heading.text && `${passage.heading.text}.`, ...own.map(({ text }) => text)].join(' ').trim();
    })
    .join(' ');
}
