import { webUrl } from '@visual-ai-answer/contract/primitives';
import { z } from 'zod';
import { plainText } from '../../../base/language/html.ts';
import { shorten } from '../../../base/language/sentences.ts';
import { SECOND } from '../../../base/time.ts';
import { publisherOf, TITLE_CHARS, type Document } from '../document.ts';
import { statedDay } from '../stated-day.ts';

export const RESULTS_PER_QUERY = 10;
export const searchLimits = { timeoutMs: 12 * SECOND, maxBytes: 2_000_000 };
const SNIPPET_CHARS = 4_000;

const address = webUrl.max(2_000);
const optionalText = z.string().default('').catch('');
const resultSchema = z.object({
  url: address,
  title: optionalText,
  snippet: optionalText,
  date: optionalText,
  picture: optionalText,
});

/** A reply's results, each still to be checked, so that one odd row does not lose the others. */
export const rows = z.array(z.record(z.string(), z.unknown()).catch({}));

/** Engines mark the words that match. Any other tag is what the page is about, as in "List<String>". */
const withoutMarkup = (text: string) => plainText(text.replace(/<(?!\/?(?:b|strong|em|i|mark|span|br|p)\b)/gi, '&lt;'));

/** A search engine's results as documents that are yet to be read. */
export function webResults(results: Partial<Record<keyof typeof resultSchema.shape, unknown>>[]): Document[] {
  return results
    .slice(0, 3 * RESULTS_PER_QUERY)
    .flatMap((result) => resultSchema.safeParse(result).data ?? [])
    .map(({ url, title, snippet, date, picture }) => ({
      url,
      title: shorten(withoutMarkup(title), TITLE_CHARS) || publisherOf(url),
      publisher: publisherOf(url),
      date: statedDay(date),
      snippet: withoutMarkup(shorten(snippet, SNIPPET_CHARS)),
      text: '',
      pictures: picture && address.safeParse(picture).success ? [{ url: picture, origin: 'result' }] : [],
    }));
}
