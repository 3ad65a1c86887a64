import type { Answer } from '@visual-ai-answer/contract';
import { bareTitle } from '../../evidence/library/classify.ts';
import type { Findings, Passage, Question } from '../../evidence/types.ts';
import { splitSentences } from '../../text/sentences.ts';
import { termsOf } from './article.ts';
import { measuresIn, tollAskedIn } from './page/measures.ts';
import { asksForLatest } from './search.ts';

/** "Tell me about Colombia" leaves the story for a subject of the page's background, and stands by itself. */
export function asksAboutBackground(text: string, page: Answer): boolean {
  const wanted = termsOf(text.replace(/^\s*tell me (?:more )?about/i, ''), 'en');
  const cited = page.blocks.flatMap(({ id, sourceRefs }) => (id.startsWith('background-') ? sourceRefs : []));
  return page.sources.some(({ n, title }) => cited.includes(n) && termsOf(bareTitle(title), 'en') === wanted);
}

function leadAmong(reports: Passage[], question: Question): Findings['lead'] {
  const toll = tollAskedIn(question.asked);
  const answerIn = ({ text }: Passage) =>
    asksForLatest(question) ? splitSentences(text)[0] : measuresIn(text).find(({ label }) => label === toll)?.sentence;
  for (const passage of reports.toSorted((a, b) => (b.date ?? '').localeCompare(a.date ?? ''))) {
    const sentence = answerIn(passage);
    if (sentence) return { passage, sentence };
  }
  return undefined;
}

/** A question from a news page seldom names its story, so a search alone would miss the story's reports. */
export function withStoryReports(findings: Findings, reports: Passage[]): Findings {
  if (reports.length === 0) return findings;
  // The search took "this" for a word of the headline, so the stories that it found are strays.
  const others = findings.passages.filter(({ story }) => !story);
  return { ...findings, lead: leadAmong(reports, findings.question), subjects: [], passages: [...reports, ...others] };
}
