import {
  attachmentOf,
  citedNumbers,
  markdownOf,
  ownersOutlineOf,
  renumberCitations,
  skills,
  type Answer,
  type Source,
} from '@visual-ai-answer/contract';
import { isAllowed, queryOf } from '../retrieve/query.ts';
import type { SourceList } from '../retrieve/source-list.ts';

export interface EarlierTurn {
  question: string;
  /** Markdown: all that the user saw. */
  answer: string;
  /** Under their numbers in the thread. */
  cited: Source[];
  uncited: Source[];
}

function questionOf({ request, title }: Answer): string {
  switch (request.kind) {
    case 'ask':
      return request.text || title;
    case 'skill':
      return `${skills[request.skill].label}${request.targetLang ? ` into ${request.targetLang}` : ''}:\n\n${request.text || title}`;
    case 'trip': {
      const { origin, destination, startDate, days, travelers } = request.trip;
      return `Plan ${days} days in ${destination.name} from ${startDate}, for ${travelers} coming from ${origin.name}.`;
    }
    case 'news':
      return `Show me the news story "${title}".`;
  }
}

function recall(turn: Answer, sources: SourceList): EarlierTurn {
  const numbers = new Map(turn.sources.map((source) => [source.n, sources.recall(source)]));
  const renumbered = turn.sources.map((source) => ({ ...source, n: numbers.get(source.n) ?? source.n }));
  const { parts } = ownersOutlineOf({ ...turn, blocks: turn.blocks.filter(({ type }) => type !== 'coverage') });
  const shown = renumberCitations(markdownOf(parts), (n) => numbers.get(n) ?? n, turn);
  // A news page's reports are evidence in each turn that follows it.
  if (turn.request.kind === 'news') return { question: questionOf(turn), answer: shown || '…', cited: [], uncited: [] };
  const cited = new Set([
    ...citedNumbers(shown),
    ...turn.blocks.flatMap(({ sourceRefs }) => sourceRefs.map((n) => numbers.get(n))),
  ]);
  return {
    question: questionOf(turn),
    answer: shown || '…',
    cited: renumbered.filter(({ n }) => cited.has(n)),
    // Each turn picks its own pages of an attachment.
    uncited: renumbered.filter((source) => !cited.has(source.n) && !attachmentOf(source)),
  };
}

/** The thread as the user saw it, oldest first. Its sources become known to `sources`, a blocked one without its text. */
export function recallTurns(thread: Answer[], sources: SourceList, blocked?: string[]): EarlierTurn[] {
  const { sites } = queryOf('', { sites: { blocked } });
  const usable = (source: Source) => (isAllowed(source.url, sites) ? source : { ...source, passage: '' });
  return thread.map((turn) => recall({ ...turn, sources: turn.sources.map(usable) }, sources));
}
