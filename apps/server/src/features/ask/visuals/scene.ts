import type { Block } from '@visual-ai-answer/contract';
import type { Findings, Passage, Subject } from '../../../evidence/types.ts';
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

/** A picture or pin of the wrong thing is worse than none, so a subject must be named, or be the lead quote's own. */
export function sceneOf(findings: Findings, shape: Shape): Scene {
  const isLead = ({ url }: Subject) => url === findings.lead?.passage.url;
  const sure = findings.subjects.filter((subject) => subject.named || isLead(subject));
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
