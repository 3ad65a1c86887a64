import { terms } from '../../../base/language/words.ts';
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

const goesWithoutSaying = terms('solar system area');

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

/** A record's sentence on the largest or smallest of a kind, for a question that asks just that. */
export function extremeLead(query: Query, sentences: string[]): string | undefined {
  if (/^(?:is|are|was|how|why|when|who)\b|\b(?:was|were|not|after)\b/.test(query.text)) return undefined;
  const asked = query.terms.filter(({ frames }) => !frames).map(({ stem, synonyms }) => [stem, ...synonyms]);
  return sentences.find((sentence) => {
    const stated = terms(/^The (\w+est .*) is /.exec(sentence)?.[1] ?? '');
    return (
      stated.length > 0 &&
      asked.every((forms) => forms.some((form) => stated.includes(form))) &&
      stated.every((term) => goesWithoutSaying.includes(term) || asked.flat().includes(term))
    );
  });
}
