import { bareTitle } from '../../evidence/library/classify.ts';
import type { Findings, Subject } from '../../evidence/types.ts';
import { nameKey, terms } from '../../text/words.ts';
import type { Turn } from './prompt.ts';

const byKind: Record<Subject['kind'], string[]> = {
  place: ['What is {} known for?', 'What is the history of {}?', 'Where is {}?'],
  country: ['What is the history of {}?', 'What is the population of {}?', 'What languages are spoken in {}?'],
  person: ['What is {} known for?', 'Show a timeline of the life of {}', 'Where was {} born?'],
  element: ['What is {} used for?', 'Who discovered {}?', 'What is the melting point of {}?'],
  other: ['Explain {} in simple terms', 'What is the history of {}?', 'Why is {} important?'],
};

const anyTopic = ['Explain that in simple terms', 'Give me an example', 'What else should I know?'];

const about: Record<string, string> = {
  en: 'Tell me about {}',
  es: 'Háblame de {}',
  fr: 'Parle-moi de {}',
  de: 'Erzähl mir von {}',
  it: 'Parlami di {}',
  pt: 'Fala-me de {}',
};

/** Three next questions, made from the subjects and sources at hand, so that the library can answer them. */
export function suggestFollowUps({ question, subjects, passages }: Findings, earlier: Turn[]): string[] {
  const [main] = subjects;
  const isAsked = (title: string) => ` ${nameKey(question.text)} `.includes(` ${nameKey(title)} `);
  const topic = [main?.title, ...passages.map(({ title }) => title).filter(isAsked)]
    .map((title) => bareTitle(title ?? ''))
    .find(Boolean);
  if (!topic) return question.language === 'en' ? anyTopic : [];
  const fill = (template: string, name: string) => template.split('{}').join(name);
  const deeper =
    question.language === 'en' ? byKind[main?.kind ?? 'other'].map((template) => fill(template, topic)) : [];
  const others = [...subjects.slice(1), ...passages.filter(({ licence }) => licence)].map(({ title }) =>
    bareTitle(title),
  );
  const wider = [...others.filter((name) => name !== topic), topic].map((name) =>
    fill(about[question.language] ?? '{}', name),
  );

  const asked = [question.text, ...earlier.map((turn) => turn.question)].map((text) => new Set(terms(text)));
  const isNew = (suggestion: string) => {
    const own = new Set(terms(suggestion));
    return !asked.some(
      (before) => own.isSubsetOf(before) && (own.size > terms(topic).length || before.size === own.size),
    );
  };
  const fresh = deeper.filter(isNew);
  return [...new Set([...fresh.slice(0, 2), ...wider.slice(0, -1).slice(0, 1), ...fresh, ...wider])].slice(0, 3);
}
