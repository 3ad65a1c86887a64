import type { Platform } from '../../base/platform.ts';
import { createEnricher } from './enrich.ts';
import { createGather } from './gather.ts';
import type { Library } from './library/library.ts';
import { searxng } from './providers/searxng.ts';
import { wikipedia } from './providers/wikipedia.ts';
import type { Evidence, EvidenceSource } from './types.ts';
import type { Wikimedia } from '../wikimedia/client.ts';

interface EvidenceParts {
  platform: Platform;
  library: Library;
  wikimedia: Wikimedia;
  news: EvidenceSource;
}

export function createEvidence({ platform, library, wikimedia, news }: EvidenceParts): Evidence {
  const { SEARXNG_URL } = platform.config;
  const sources = [
    news,
    SEARXNG_URL ? searxng(SEARXNG_URL) : undefined,
    wikimedia.has('wikipedia') ? wikipedia(wikimedia, platform.now) : undefined,
  ].filter((source) => source !== undefined);
  return { gather: createGather({ platform, library, sources }), enrich: createEnricher(wikimedia) };
}
