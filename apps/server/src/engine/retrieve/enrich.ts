import { LRUCache } from 'lru-cache';
import { DAY, MINUTE } from '../../base/time.ts';
import type { Evidence, Subject } from './types.ts';
import type { Wikimedia } from '../wikimedia/client.ts';
import { commonsPictures } from '../wikimedia/commons.ts';
import { wikidataFacts } from '../wikimedia/facts.ts';

type Extras = Pick<Subject, 'picture' | 'facts'>;

export function createEnricher(wikimedia: Wikimedia): Evidence['enrich'] {
  const known = new LRUCache<string, Extras>({ max: 2000, ttl: DAY });

  async function lookUp({ url, wiki, picture }: Subject, signal: AbortSignal): Promise<Extras> {
    const { image, qid } = wiki ?? {};
    const replies = await Promise.allSettled([
      image && !picture
        ? commonsPictures(wikimedia, [image], signal).then((pictures) => pictures.get(image))
        : undefined,
      qid && wikimedia.has('wikidata') ? wikidataFacts(wikimedia, qid, signal) : [],
    ]);
    const [credited, facts] = replies;
    const extras = {
      picture: credited.status === 'fulfilled' ? credited.value : undefined,
      facts: facts.status === 'fulfilled' ? facts.value : [],
    };
    known.set(url, extras, replies.some(({ status }) => status === 'rejected') ? { ttl: MINUTE } : {});
    return extras;
  }

  return async (subject, signal) => {
    const { picture, facts } = known.get(subject.url) ?? (await lookUp(subject, signal));
    const url = wikimedia.has('wikidata') && wikimedia.pageUrl({ site: 'wikidata' }, subject.wiki?.qid ?? '');
    // One strip has one source, and a country's own record says more than Wikidata's figures do.
    const fromWikidata = url && facts.length > 0 && subject.kind !== 'country';
    const factsFrom = { title: subject.title, url: url || '', publisher: 'Wikidata', date: null, licence: 'CC0' };
    return { ...subject, picture: subject.picture ?? picture, ...(fromWikidata && { facts, factsFrom }) };
  };
}
