import type { Block, BlockOf } from '@visual-ai-answer/contract';
import type { Library } from '../../../evidence/library/library.ts';
import { sidesOf } from '../../../evidence/question/sides.ts';
import { focusOf } from '../../../evidence/question/understand.ts';
import type { Findings, Passage, Question, Subject } from '../../../evidence/types.ts';
import { commonness } from '../../../text/vocabulary.ts';
import { words, writtenWords } from '../../../text/words.ts';
import { shapeOf, type Shape } from '../shape.ts';
import type { SourceList } from '../source-list.ts';
import { lifeEvents } from './events.ts';

export interface Scene {
  findings: Findings;
  /** What the answer is surely about, the main thing first. */
  subjects: Subject[];
  shape: Shape;
}

/** A timeline, comparison or list of steps made of sources' own words, for when the model writes none. */
export interface Detail {
  /** Must be among the sources before `build` is called. */
  passages: Passage[];
  build: (sources: SourceList) => Block | undefined;
  /** The answer in one sentence, where the data settles it. */
  verdict?: (sources: SourceList) => BlockOf<'text'> | undefined;
}

/** "Roast a turkey" and "is it nice" name no place, as "in turkey" and "Nice" do. */
function isPlainWord({ title, kind }: Subject, { text }: Question, shape: Shape): boolean {
  const word = title.toLowerCase().replace(/, .*/, '');
  // "The history of chess" is not that of the musical.
  const [, work] = /^(\S+) \(.*(?:film|musical|album|song|band|series|novel)\)$/.exec(word) ?? [];
  if (work)
    return commonness(work) !== undefined && !/\b(?:film|movie|musical|album|song|band|series|novel)\b/i.test(text);
  if (kind !== 'place' && kind !== 'country') return false;
  const written = writtenWords(text);
  const at = written.indexOf(word);
  if (at > 0 && (shape === 'steps' || written.slice(Math.max(0, at - 2), at).includes('a'))) return shape !== 'map';
  if (at <= 0 || shape === 'map' || shape === 'comparison' || !commonness(word)) return false;
  return !/^(?:in|of|to|from|about|near|visit|visiting|does|did)$/i.test(written[at - 1] ?? '');
}

/** Each side is looked up beside the other's text, so that Mercury is a planet beside Mars and a metal beside gold. */
async function comparedIn(question: string, library: Library): Promise<Subject[]> {
  const names = sidesOf(question);
  const lookUp = async (contexts: string[]) => {
    const found = await Promise.all(names.map((name, at) => library.subjectNamed(name, contexts[at])));
    return found.every((subject) => subject !== undefined) ? found : [];
  };
  const likeliest = await lookUp([]);
  if (likeliest.length === 0) return [];
  return lookUp(names.map((_, at) => likeliest.at(at - 1)?.description ?? ''));
}

/** "Who was Napoleon" asks for a life, and "who was Napoleon's wife" does not. */
function asksForLife(question: string, [person]: Subject[]): boolean {
  const [, name] = /^(?:who (?:was|is)|tell me about) (.+)/i.exec(question) ?? [];
  if (!name || !person || (person.kind !== 'person' && lifeEvents(person.description ?? '').length === 0)) return false;
  const own = new Set(words(`${person.title} ${person.description?.split(/ (?:was|is) /)[0]}`));
  return words(name).every((word) => own.has(word));
}

/** A picture or pin of the wrong thing is worse than none, so a subject must be named, or be the lead quote's own. */
export async function sceneOf(findings: Findings, library: Library): Promise<Scene> {
  const { question, lead } = findings;
  const asking = focusOf(question.text);
  const shape = shapeOf(asking);
  const isLead = ({ url, title, named }: Subject) =>
    url === lead?.passage.url || (!named && lead?.sentence.includes(title));
  const named = findings.subjects.filter((subject) => subject.named && !isPlainWord(subject, question, shape));
  if (shape !== 'comparison') {
    const subjects = [...new Set([...findings.subjects.filter(isLead), ...named])];
    return { findings, subjects, shape: shape === 'plain' && asksForLife(asking, named) ? 'timeline' : shape };
  }
  const sides = await comparedIn(asking, library);
  return { findings, shape, subjects: sides.length > 1 ? sides : named };
}

/** A fact as a sentence of its source's passage. */
export function factSentence({ label, value }: Subject['facts'][number]): string {
  return `${label}: ${value}.`;
}
