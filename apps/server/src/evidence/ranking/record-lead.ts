import { terms } from '../../text/words.ts';
import type { Query } from './query.ts';

/** What a record states: the words that ask for it, and how its sentence goes. */
const relations = (
  [
    ['language speak', 'official national primary dominant common mostly', /^The official languages? of/],
    ['currency money', 'form accept bring need local official best', /^The currenc(?:y|ies) of/],
    ['capital capitol', 'city modern state', /^The capitals? of/],
    ['border neighbour neighbor', 'country share land surround', / borders /],
    ['zone timezone', 'time standard state', /^The time zones? of/],
    ['continent', 'lie', / is a (?:landlocked )?(?:country|territory) in /],
    ['population live inhabitants', 'total city', /\bpopulation of\b|\binhabitants\b/],
    ['boil', 'point temperature', /\bboil/],
    ['melt', 'point temperature', /\bmelt/],
  ] as const
).map(([cues, extras, sentence]) => ({ cues: terms(cues), allowed: terms(`${cues} ${extras}`), sentence }));

/** A record's sentence for a question that names its subject and asks one of those things, as it is now, and no more. */
export function recordLead(query: Query, sentences: string[], namedBy: number[]): string | undefined {
  const text = query.text.replace(/^how many (?:people|inhabitants)\b/, '');
  if (/\b(?:was|were|did|before|not|where|why|when|many)\b|^(?:is|are|do|does|can)\b/.test(text)) return undefined;
  if (/\blives?\b/.test(text) && query.wanted !== 'quantity') return undefined;
  // The first sentence says where the subject is, as "in Colombia, South America" does.
  const whereabouts = terms(sentences[0]?.match(/\p{Lu}\S+/gu)?.join(' ') ?? '');
  const asked = query.terms.filter(
    ({ stem, frames }, index) => !frames && !namedBy.includes(index) && !whereabouts.includes(stem),
  );
  const relation = relations.find(
    ({ cues, allowed }) =>
      query.terms.some(({ stem }) => cues.includes(stem)) && asked.every(({ stem }) => allowed.includes(stem)),
  );
  return relation && sentences.find((sentence) => relation.sentence.test(sentence));
}
