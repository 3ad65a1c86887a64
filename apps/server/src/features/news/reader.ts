import type { Preferences } from '@visual-ai-answer/contract';
import { isAllowed, queryOf } from '../../engine/retrieve/query.ts';
import type { Headline } from './article.ts';

/** Whom stories are picked for. */
export interface Reader {
  preferences: Preferences;
  /** That of their phone. */
  locale?: string;
}

/** Leaves out hidden publishers and blocked sites. */
export function visibleTo({ news, blockedSites = [] }: Preferences): (article: Headline) => boolean {
  const { sites } = queryOf('', { sites: { blocked: blockedSites } });
  return ({ publisher, url }) =>
    !news?.hiddenPublishers?.includes(publisher) && (blockedSites.length === 0 || isAllowed(url, sites));
}
