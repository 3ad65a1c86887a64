import { bareTitle } from '../../evidence/library/classify.ts';
import type { Subject } from '../../evidence/types.ts';
import { nameKey, terms } from '../../text/words.ts';
import { nameInSentence } from './names.ts';
import type { Turn } from './prompt.ts';
import { shapeOf } from './shape.ts';
import type { Scene } from './visuals/scene.ts';
import { filled, wordingIn } from './wording.ts';

const SUGGESTIONS = 3;

/** For when there is nothing to follow up. These need no model and no pack. */
export const starters = ['How tall is the tallest mountain?', 'Earth or Mars: which is bigger?', '3 days in Lisbon'];

const inEnglish: Record<Subject['kind'], string[]> = {
  place: ['What is {} known for?', 'What is the history of {}?', 'Tell me about {}'],
  country: ['What is the history of {}?', 'What languages are spoken in {}?', 'Which countries border {}?'],
  person: ['Show a timeline of the life of {}', 'Where was {} born?', 'What is {} known for?'],
  element: ['What is {} used for?', 'What is the melting point of {}?', 'Who discovered {}?'],
  other: ['Tell me about {}'],
};

/** The other subjects, and those articles among the sources that name the main subject or are named by it. */
function relatedTo({ subjects: [main, ...others], findings: { passages, question }, shape }: Scene): string[] {
  const names = (text: string, title: string) => ` ${nameKey(text)} `.includes(` ${nameKey(bareTitle(title))} `);
  const articles = passages
    .filter(({ publisher }) => publisher === 'Wikipedia' && shape !== 'steps')
    .filter(({ title, text }) => names(main?.lead ?? question.text, title) || (main && names(text, main.title)))
    .map(({ title, text }) => ({ title, lead: text }));
  return [...others, ...articles]
    .filter(({ title }) => nameKey(title) !== nameKey(main?.title ?? ''))
    .map(nameInSentence);
}

function questionsOn(main: Subject, language: string): string[] {
  const { about, history, knownFor } = wordingIn(language);
  if (language !== 'en') return [history, knownFor, about].map((template) => filled(template, bareTitle(main.title)));
  const hasHistory =
    main.kind === 'other' && !/^An? /.test(main.lead) && (main.lead.match(/\b(?:1\d|20)\d\d\b/g)?.length ?? 0) >= 3;
  return [...(hasHistory ? [history] : []), ...inEnglish[main.kind]].map((template) =>
    filled(template, nameInSentence(main)),
  );
}

/** Three next questions, made from the subjects and sources at hand, so that the library can answer them. */
export function suggestFollowUps(scene: Scene, earlier: Turn[], hasModel: boolean): string[] {
  const { question } = scene.findings;
  const [main] = scene.subjects;
  const { about, simpler, example, more } = wordingIn(question.language);
  const deeper = main ? questionsOn(main, question.language) : [];
  const wider = relatedTo(scene).map((name) => filled(about, name));
  const lastResort = hasModel || question.language !== 'en' ? [simpler, example, more] : starters;

  const meaningOf = (text: string) =>
    terms(text.replace(/^tell me about /i, ''))
      .sort()
      .join();
  const seen = new Set([question.text, ...earlier.map((turn) => turn.question)].map(meaningOf));
  return [...deeper.slice(0, 2), ...wider.slice(0, 1), ...deeper, ...wider, ...lastResort]
    .filter((suggestion) => scene.shape === 'plain' || shapeOf(suggestion) !== scene.shape)
    .map((suggestion) => suggestion.replace(/^Tell me about (an? .*)/, 'What is $1?'))
    .filter((suggestion) => !seen.has(meaningOf(suggestion)) && seen.add(meaningOf(suggestion)))
    .slice(0, SUGGESTIONS);
}
