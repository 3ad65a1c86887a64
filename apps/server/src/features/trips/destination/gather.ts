import { distanceKm } from '@visual-ai-answer/contract';
import { SECOND } from '../../../base/time.ts';
import type { AnswerModel } from '../../../engine/model/answer-model.ts';
import type { Places } from '../../../engine/places/places.ts';
import { isSameSight } from '../../../engine/places/sights/known-sight.ts';
import type { Finding } from '../../../engine/retrieve/document.ts';
import type { Retrieval } from '../../../engine/retrieve/retrieval.ts';
import { withListings } from './from-model.ts';
import { modelListings, type Reader } from './listings.ts';
import { byAppeal } from './ranking.ts';
import type { Surroundings } from './surroundings.ts';
import type { Candidate, Credit } from './usual-sight.ts';
import { checkedSights, withTownArticle, type References } from './vouching.ts';
import { wikipediaSights } from './wikipedia.ts';
import { wikivoyageSights } from './wikivoyage.ts';

export interface Sources extends References {
  places: Places;
  model: AnswerModel;
  retrieval: Pick<Retrieval, 'search'>;
  reader?: Reader;
}

export const waitMs = { wikimedia: 4 * SECOND, search: 12 * SECOND, model: 30 * SECOND };
/** A request reads twenty introductions. */
const MOST_CHECKED = 40;
/** With fewer sights than this that something vouches for, the web is searched. */
const ENOUGH_SIGHTS = 10;
const PAGES_READ = 5;
const liveSources = [
  { name: 'Wikivoyage', site: 'wikivoyage', read: wikivoyageSights },
  { name: 'Wikipedia', site: 'wikipedia', read: wikipediaSights },
] as const;

const vouchedIn = (sights: Candidate[]) => sights.filter(({ standing }) => standing === 'vouched');

function creditOf({ document: { title, url, publisher, date, licence }, passage }: Finding): Credit {
  return { title, url, publisher, date, licence, passage };
}

/** One row for each sight, with what its duplicates add. The first source's name and point are kept. */
function merged(sights: Candidate[]): Candidate[] {
  const kept: Candidate[] = [];
  for (const sight of sights) {
    const same = kept.find((other) =>
      other.wiki && sight.wiki ? other.wiki === sight.wiki : isSameSight(sight, other),
    );
    if (!same) kept.push({ ...sight });
    else Object.assign(same, { wiki: same.wiki ?? sight.wiki, renown: Math.max(same.renown, sight.renown) });
  }
  return kept;
}

/** The sights of a town outside the guide that something vouches for, and the sources that could not be reached. */
export async function gatherSights(around: Surroundings, sources: Sources, signal: AbortSignal, asksModel: boolean) {
  const { wikimedia, model, retrieval, reader } = sources;
  const missing = new Set<string>();
  const within = (ms: number) => AbortSignal.any([signal, AbortSignal.timeout(ms)]);
  const orNothing = (name: string) => () => (missing.add(name), []);
  const check = (sights: Candidate[]) =>
    checkedSights(sights, sources, within(waitMs.wikimedia), (name) => missing.add(name));

  async function searched(maxChars: number): Promise<Finding[]> {
    const queries = [`things to do in ${around.label}`, `${around.label} attractions opening hours admission prices`];
    const search = { queries, maxChars, maxPages: PAGES_READ, patient: true, signal: within(waitMs.search) };
    const { findings, failed } = await retrieval.search(search);
    for (const name of failed) missing.add(name);
    return findings;
  }

  async function chosenByModel(candidates: Candidate[], isThin: boolean): Promise<Candidate[]> {
    const open = candidates.filter(({ standing }) => standing !== 'gone');
    const listed = model.isSmall ? [] : open.flatMap(({ credit }) => credit ?? []).slice(0, ENOUGH_SIGHTS * 2);
    const room = model.evidenceChars * (listed.length > 0 ? 0.7 : 1);
    const findings = isThin ? await searched(room).catch(orNothing('web search')) : [];
    const pages = [...listed, ...findings.map(creditOf)];
    if (model.isSmall && pages.length === 0) return candidates;

    const asking = modelListings(model, { town: around.label, candidates: open, pages, reader }, within(waitMs.model));
    const items = findings.flatMap(({ document }) => document.items ?? []);
    const evidence = { around, candidates, pages, items, trustsModel: !model.isSmall };
    const { known, added } = withListings(await asking.catch(orNothing('the model')), evidence);
    return [...known, ...(await check(added))];
  }

  const reading = liveSources
    .filter(({ site }) => wikimedia.has(site))
    .map(({ name, read }) => read(wikimedia, around, within(waitMs.wikimedia)).catch(orNothing(name)));
  const live = (await Promise.all(reading))
    .flat()
    .filter((sight) => distanceKm(sight, around.base) <= around.radiusKm * 2);
  const best = (sights: Candidate[]) =>
    byAppeal(sights, around).filter(({ standing }, rank) => rank < MOST_CHECKED * (standing === 'vouched' ? 2 : 1));
  const checked = await check(best(merged([...live, ...best(around.known)])));
  const candidates = await withTownArticle(checked, around, sources);

  const isThin = vouchedIn(candidates).length < ENOUGH_SIGHTS;
  const isWorthAsking = !around.entry && (isThin || !(model.isSmall || model.isSlow));
  const sights = asksModel && model.ready && isWorthAsking ? await chosenByModel(candidates, isThin) : candidates;
  signal.throwIfAborted();
  return { sights: vouchedIn(sights), missing: [...missing].sort() };
}
