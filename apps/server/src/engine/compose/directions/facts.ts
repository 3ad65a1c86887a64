import type { Content } from '../content.ts';
import { Lookup, namesIn, type Name } from '../lookup.ts';
import type { VisualParts } from '../parts.ts';
import type { Direction } from './direction.ts';

const MOST_SUBJECTS = 3;
const MOST_FACTS = 4;

/** `::facts[Marie Curie]` shows key facts, and lists their source. Those of several things each get a heading. */
export const facts = (parts: VisualParts): Direction => ({
  follow(argument, composition, layout) {
    const names = namesIn(argument, MOST_SUBJECTS);
    const titles = names.map(({ title }) => title);
    if (titles.length === 0) return;
    const subjects = new Lookup(composition, parts, layout.timeUp).subjectsTitled(titles, 'facts');

    async function factsOf({ title, shown = title }: Name): Promise<Content | undefined> {
      const { items = [], source: document } = (await subjects).get(title)?.facts ?? {};
      if (!document || items.length === 0 || composition.signal.aborted) return undefined;
      const sourceRefs = composition.sources.add([{ document, passage: document.text }]).map(({ n }) => n);
      const payload = { facts: items.slice(0, MOST_FACTS) };
      return { type: 'facts', icon: 'info', payload, sourceRefs, ...(titles.length > 1 && { title: shown }) };
    }

    for (const name of names) layout.show(factsOf(name), 'facts');
  },
});
