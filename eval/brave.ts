import { brave } from '../apps/server/src/engine/retrieve/providers/brave.ts';
import { queryOf } from '../apps/server/src/engine/retrieve/query.ts';
import { listenOnLoopback } from '../apps/server/testing/loopback.ts';
import { percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { readLines } from './support/data.ts';

interface Reply {
  web: { results: { url: string; page_age?: string }[] };
}

/** The Brave provider on replies that another project recorded from the real service. */
export async function run(options: RunOptions): Promise<Figure[]> {
  const verdicts: boolean[] = [];
  for (const { body } of readLines<{ body: string }>(options, 'knowledge/http/brave.jsonl.gz')) {
    const service = await listenOnLoopback((_request, response) => response.end(body));
    const provider = brave('key', { BRAVE_URL: service.url, BRAVE_STORAGE_RIGHTS: 'on' });
    const found = await provider.search(queryOf('news'), new AbortController().signal).finally(service.close);
    for (const [at, recorded] of (JSON.parse(body) as Reply).web.results.entries()) {
      const { url, date, snippet = '' } = found[at] ?? {};
      const isPlain = snippet !== '' && !/<strong>|&\S+;/.test(snippet);
      verdicts.push(isPlain && url === recorded.url && date === (recorded.page_age?.slice(0, 10) ?? null));
    }
  }
  const name = `Results with their address, date and a plain snippet, of ${verdicts.length}`;
  return [{ name, value: percentOf(verdicts, Boolean), unit: '%', target: 100, atLeast: true }];
}
