import { distanceKm, type Place, type Rates } from '@visual-ai-answer/contract';
import type { Library } from '../../../engine/retrieve/library/library.ts';
import type { Wikimedia } from '../../../engine/wikimedia/client.ts';
import type { AnswerModel } from '../../../engine/model/answer-model.ts';
import { SECOND } from '../../../base/time.ts';
import type { Places } from '../../../engine/places/places.ts';
import { isWrittenOfAsGone } from '../../../engine/places/sights/classify.ts';
import { isSameSight, type KnownSight } from '../../../engine/places/sights/known-sight.ts';
import { fromData, surroundingsOf, worthVisiting, type Surroundings } from './from-data.ts';
import { fromGuide, guideFor } from './from-guide.ts';
import { modelSights } from './from-model.ts';
import type { Destination } from './types.ts';
import type { Candidate } from './usual-sight.ts';
import { wikipediaSights } from './wikipedia.ts';
import { wikivoyageSights } from './wikivoyage.ts';

export interface Sources {
  places: Places;
  library: Pick<Library, 'titled'>;
  wikimedia: Wikimedia;
  model: AnswerModel;
}

const LIVE_WAIT_MS = 4 * SECOND;
const MODEL_WAIT_MS = 30 * SECOND;
/** With fewer sights than this in the data, the model is asked. */
const FEWEST_SIGHTS = 3;
const liveSources = [
  { name: 'Wikivoyage', site: 'wikivoyage', read: wikivoyageSights },
  { name: 'Wikipedia', site: 'wikipedia', read: wikipediaSights },
] as const;

const within = (signal: AbortSignal, ms: number) => AbortSignal.any([signal, AbortSignal.timeout(ms)]);

/** The pack's table cannot tell a lost building from a standing one, but its article can. */
async function stillStanding(sights: KnownSight[], around: Surroundings, { library }: Sources): Promise<KnownSight[]> {
  const standing: KnownSight[] = [];
  for (const sight of sights) {
    const { article } = sight.wiki ? await library.titled(sight.wiki) : {};
    const isGone = article && sight.category !== 'ruins' && isWrittenOfAsGone(article.text);
    if (!isGone) standing.push(sight);
  }
  return standing;
}

async function outsideGuide(asked: Place, rates: Rates, sources: Sources, signal: AbortSignal, asksModel: boolean) {
  const { places, wikimedia, model } = sources;
  const nearby = surroundingsOf(places, asked);
  const around = {
    ...nearby,
    known: await stillStanding(worthVisiting(nearby.known, nearby, places), nearby, sources),
  };
  const missing: string[] = [];
  const orNothing = (name: string) => () => (missing.push(name), []);

  const reading = liveSources
    .filter(({ site }) => wikimedia.has(site))
    .map(({ name, read }) => read(wikimedia, around, within(signal, LIVE_WAIT_MS)).catch(orNothing(name)));
  const pages = (await Promise.all(reading)).flat();
  const found: Candidate[] = pages
    .flatMap(({ sights }) => sights)
    .filter((sight) => distanceKm(sight, around.base) <= around.radiusKm * 2);
  const hasFew = !around.entry && worthVisiting([...around.known, ...found], around, places).length < FEWEST_SIGHTS;
  if (asksModel && model.ready && hasFew) {
    found.push(...(await modelSights(model, around, within(signal, MODEL_WAIT_MS)).catch(orNothing('the model'))));
  }
  signal.throwIfAborted();

  const destination = fromData(around, found, places, rates);
  const fromPack = around.known.map((sight) => {
    const url = `https://en.wikipedia.org/wiki/${encodeURIComponent((sight.wiki ?? sight.name).replaceAll(' ', '_'))}`;
    return { title: sight.wiki ?? sight.name, url, publisher: 'Wikipedia', sights: [sight] };
  });
  const credits = [
    ...new Map([...pages, ...fromPack].map((page) => [`${page.publisher} ${page.title}`, page])).values(),
  ];
  const credited = credits.map(({ sights, ...page }) => ({
    source: { ...page, passage: sights.map(({ name }) => name).join(', '), date: null, licence: 'CC BY-SA 4.0' },
    stopIds: destination.sights
      .filter((sight) => sights.some((other) => isSameSight(sight, other)))
      .map(({ id }) => id),
  }));
  destination.sources.push(...credited);
  return { destination, missing: missing.sort() };
}

/** The guide if it covers the place; otherwise the pack, Wikivoyage and Wikipedia, and last the model. */
export async function findDestination(
  asked: Place,
  rates: Rates,
  sources: Sources,
  signal: AbortSignal,
  { asksModel = true } = {},
): Promise<{ destination: Destination; missing: string[] }> {
  const entry = guideFor(sources.places, asked);
  return entry
    ? { destination: fromGuide(entry, asked, sources.places), missing: [] }
    : outsideGuide(asked, rates, sources, signal, asksModel);
}
