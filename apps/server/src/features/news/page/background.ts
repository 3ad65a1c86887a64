import { plainInline, type BlockOf } from '@visual-ai-answer/contract';
import { SECOND } from '../../../base/time.ts';
import { restingOn } from './blocks.ts';
import type { Page } from './page.ts';
import { openingOf, quoteOf } from './quotes.ts';

export const backgroundIds = ['background-1', 'background-2'];
const OPENING_CHARS = 450;
const PATIENCE_MS = 3 * SECOND;

/** The openings of the articles that the model named. They are English, and a row of a table introduces nothing. */
export async function backgroundBlocks(named: string[], page: Page): Promise<BlockOf<'text'>[]> {
  const { sources, parts, writing, language } = page;
  if (!/^en\b/.test(language)) return [];
  const titles = named.slice(0, backgroundIds.length).map((title) => plainInline(title).trim());
  const signal = AbortSignal.any([writing.signal, AbortSignal.timeout(PATIENCE_MS)]);
  const subjects = await parts.subjects.titled(titles, { wanted: ['article'], signal });
  const findings = [...subjects.values()].flatMap(({ article }) => {
    const passage = article && openingOf(article.text, OPENING_CHARS);
    return passage ? { document: article, passage } : [];
  });
  if (findings.length === 0) return [];
  return sources.add(findings).flatMap((source, place) => {
    const [id, quote] = [backgroundIds[place], quoteOf(source, source.passage.length)];
    const title = place === 0 ? 'Background' : undefined;
    const payload = { text: quote.text, quote: true };
    return id ? { type: 'text', id, icon: 'book-open', title, payload, ...restingOn([quote]) } : [];
  });
}
