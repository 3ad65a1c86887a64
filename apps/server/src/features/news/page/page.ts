import type { Block } from '@visual-ai-answer/contract';
import type { AnswerModel } from '../../../engine/model/answer-model.ts';
import type { Retrieval } from '../../../engine/retrieve/retrieval.ts';
import type { SourceList } from '../../../engine/retrieve/source-list.ts';
import type { Subjects } from '../../../engine/retrieve/subjects.ts';
import type { ClaimChecker } from '../../../engine/verify/types.ts';
import type { Writing } from '../../../engine/writing.ts';
import type { Article } from '../article.ts';
import type { News } from '../news.ts';
import type { Story } from '../stories/story.ts';

export interface PageParts {
  news: Pick<News, 'story' | 'earlierReports' | 'unwantedSites'>;
  model: AnswerModel;
  claims: ClaimChecker;
  retrieval: Retrieval;
  subjects: Pick<Subjects, 'titled'>;
}

/** One story's page while it is written. */
export interface Page {
  story: Story<Article>;
  sources: SourceList;
  /** What the model writes in. */
  language: string;
  timeZone: string;
  writing: Writing;
  parts: PageParts;
}

/** Sends a block, after any earlier report that it is the first to cite. */
export function show(block: Block, { sources, writing }: Page): void {
  sources.cite(block.sourceRefs);
  writing.emit(block);
}
