import type { Block } from '@visual-ai-answer/contract';
import { commonness } from '../../../claims/vocabulary.ts';
import type { Findings, Passage, Question, Subject } from '../../../evidence/types.ts';
import { words, writtenWords } from '../../../text/words.ts';
import type { Shape } from '../shape.ts';
import type { SourceList } from '../source-list.ts';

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
}

/** "Roast a turkey" and "is it nice" name no place, as "in turkey" and "Nice" do. */
function isPlainWord({ title, kind }: Subject, { text }: Question, shape: Shape): boolean {
  const word = title.toLowerCase();
  // Names are matched without a final s, but "the queen" is not Queens.
  const asked = words(text);
  if (kind === 'place' && word.endsWith('s') && asked.includes(word.slice(0, -1)) && !asked.includes(word)) return true;
  if ((kind !== 'place' && kind !== 'country') || shape === 'map' || shape === 'comparison' || !commonness(word))
    return false;
  const written = writtenWords(text);
  const at = written.indexOf(word);
  return at > 0 && !/^(?:in|of|to|from|about|near|visit|visiting|does|did)$/i.test(written[at - 1] ?? '');
}

/** A picture or pin of the wrong thing is worse than none, so a subject must be named, or be the lead quote's own. */
export function sceneOf(findings: Findings, shape: Shape): Scene {
  const isLead = ({ url }: Subject) => url === findings.lead?.passage.url;
  const sure = findings.subjects.filter(
    (subject) => isLead(subject) || (subject.named && !isPlainWord(subject, findings.question, shape)),
  );
  return {
    findings,
    shape,
    subjects:
      shape === 'comparison'
        ? sure.filter(({ named }) => named)
        : sure.sort((a, b) => Number(isLead(b)) - Number(isLead(a))),
  };
}

/** The subject's article, cut down to these sentences. */
export function extractOf({ findings }: Scene, subject: Subject, sentences: string[]): Passage[] {
  const article = findings.passages.find(({ url }) => url === subject.url);
  return article && sentences.length > 0 ? [{ ...article, text: sentences.join(' ') }] : [];
}

/** A fact as a sentence of its source's passage. */
export function factSentence({ label, value }: Subject['facts'][number]): string {
  return `${label}: ${value}.`;
}
