import { webUrl } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { downloadJson, OutsideError } from '../../../base/net/download.ts';
import { plainText } from '../../../base/language/html.ts';
import { shorten } from '../../../base/language/sentences.ts';
import type { EvidenceSource, Passage } from '../types.ts';

const maxResults = 10;
const maxResultChars = 4_000;

/** Left alone, SearXNG waits 3 s for its slowest engine, by when the answer has gone on without any of them. */
const searchOptions = { format: 'json', timeout_limit: '2', safesearch: '1' };

const reply = z.object({ results: z.array(z.unknown()), unresponsive_engines: z.array(z.unknown()).default([]) });
const result = z.object({
  url: webUrl.max(2_000),
  title: z.string().nullish(),
  content: z.string().nullish(),
  publishedDate: z.string().nullish().catch(null),
});

function toPassage({ url, title, content, publishedDate }: z.infer<typeof result>): Passage {
  const publisher = new URL(url).hostname.replace(/^www\./, '');
  return {
    title: shorten(plainText(title ?? ''), 200) || publisher,
    url,
    publisher,
    text: plainText(shorten(content ?? '', maxResultChars)),
    date: /^\d{4}-\d\d-\d\d/.exec(publishedDate ?? '')?.[0] ?? null,
  };
}

export function searxng(address: string): EvidenceSource {
  return {
    name: 'Web search',
    async search({ keywords, language }, signal) {
      const query = new URLSearchParams({ q: keywords.join(' '), language, ...searchOptions });
      const options = { signal, timeoutMs: 5_000, maxBytes: 2_000_000 };
      const { results, unresponsive_engines } = await downloadJson(`${address}/search?${query}`, reply, options);
      if (results.length === 0 && unresponsive_engines.length > 0) {
        throw new OutsideError('was refused by its engines', { status: 200, headers: new Headers() });
      }
      return results
        .slice(0, maxResults)
        .flatMap((row) => result.safeParse(row).data ?? [])
        .map(toPassage)
        .filter(({ text }) => text);
    },
  };
}
