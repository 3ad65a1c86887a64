import type { ForecastDay, Point, TripDay } from '@visual-ai-answer/contract';
import { z } from 'zod';
import type { Library } from '../../engine/retrieve/library/library.ts';
import type { Wikimedia } from '../../engine/wikimedia/client.ts';
import { commonsPictures } from '../../engine/wikimedia/commons.ts';
import { inGroupsOf, pagesReply } from '../../engine/wikimedia/pages.ts';
import type { Platform } from '../../base/platform.ts';
import { DAY, SECOND } from '../../base/time.ts';
import type { Media, Picture } from '../../engine/media/picture.ts';
import { everySight, type Destination, type Sight } from './destination/types.ts';

export interface ExtrasParts {
  platform: Pick<Platform, 'now' | 'log'>;
  library: Pick<Library, 'photoOf'>;
  wikimedia: Wikimedia;
  media: Media;
  weather: { forecast: (point: Point) => Promise<ForecastDay[]> };
}

const FORECAST_DAYS = 16;
const PHOTO_WAIT_MS = 5 * SECOND;
const CANDIDATES_PER_DAY = 3;
const pageImages = pagesReply(z.object({ title: z.string(), pageimage: z.string().optional() }));

/** The lead picture of each sight's article, if it is on Commons with a credit. */
async function commonsPhotos(sights: Sight[], wikimedia: Wikimedia, signal: AbortSignal): Promise<Map<Sight, Picture>> {
  if (!wikimedia.has('commons')) return new Map();
  const files = new Map(sights.flatMap((sight) => (sight.image ? [[sight, sight.image] as const] : [])));
  const unknown = wikimedia.has('wikipedia') ? sights.filter(({ wiki, image }) => wiki && !image) : [];
  for (const group of inGroupsOf(50, unknown)) {
    const params = {
      prop: 'pageimages',
      piprop: 'name',
      pilicense: 'free',
      redirects: 1,
      titles: group.map(({ wiki }) => wiki).join('|'),
    };
    const { pages, titleOf } = await wikimedia.request({ site: 'wikipedia' }, params, pageImages, signal);
    for (const sight of group) {
      const file = pages.find(({ title }) => title === titleOf(sight.wiki ?? ''))?.pageimage;
      // Other formats are mostly logos and maps.
      if (file && /\.(?:jpe?g|webp)$/i.test(file)) files.set(sight, file);
    }
  }
  const pictures = await commonsPictures(wikimedia, [...files.values()], signal);
  return new Map(
    [...files].flatMap(([sight, file]) => (pictures.has(file) ? [[sight, pictures.get(file) as Picture]] : [])),
  );
}

/** Gives each day that lacks one a photo of the best of its own sights that has any: the pack's, or else from Commons. */
export async function withPhotos(days: TripDay[], destination: Destination, parts: ExtrasParts, signal: AbortSignal) {
  const { library, wikimedia, media } = parts;
  const known = everySight(destination).filter(({ origin }) => origin !== 'model');
  /** Those that the day is named after come first, as its title stands on the photo. */
  function sightsOf({ stops, photo, title }: TripDay): Sight[] {
    const inTitle = ({ area, name }: Sight) => Number(title.includes(name) || title.includes(area ?? name));
    const own = photo ? [] : known.filter((sight) => stops.some(({ id }) => id === sight.id));
    return own.sort((a, b) => inTitle(b) - inTitle(a));
  }

  const pictures = new Map<Sight, Picture>();
  for (const sight of days.flatMap(sightsOf)) {
    const town = (sight.partOf && sight.area) ?? destination.name;
    const picture =
      (await library.photoOf(sight.wiki ?? sight.name, town)) ?? (await library.photoOf(sight.name, town));
    if (picture) pictures.set(sight, picture);
  }
  const wanted = days.map(sightsOf).filter((sights) => !sights.some((sight) => pictures.has(sight)));
  const candidates = wanted.flatMap((sights) => sights.filter(({ wiki }) => wiki).slice(0, CANDIDATES_PER_DAY));
  const live = await commonsPhotos(
    candidates,
    wikimedia.forExtras(),
    AbortSignal.any([signal, AbortSignal.timeout(PHOTO_WAIT_MS)]),
  ).catch(() => undefined);
  for (const [sight, picture] of live ?? []) pictures.set(sight, picture);

  const illustrated = days.map(async (day): Promise<TripDay> => {
    const sight = sightsOf(day).find((other) => pictures.has(other));
    const picture = sight && pictures.get(sight);
    return picture ? { ...day, photo: await media.adopt(picture), photoStopId: sight.id } : day;
  });
  return { days: await Promise.all(illustrated), failed: live ? [] : ['Wikimedia Commons'] };
}

/** Photos and the forecast, which take requests and so follow the plan. `failed` names what could not be reached. */
export async function withExtras(days: TripDay[], destination: Destination, parts: ExtrasParts, signal: AbortSignal) {
  const isNear = Date.parse(days[0]?.date ?? '') < parts.platform.now().getTime() + FORECAST_DAYS * DAY;
  const [illustrated, forecasts] = await Promise.all([
    withPhotos(days, destination, parts, signal),
    isNear ? parts.weather.forecast(destination.center).catch(() => undefined) : [],
  ]);
  return {
    days: illustrated.days.map((day) => ({ ...day, forecast: forecasts?.find(({ date }) => date === day.date) })),
    failed: [...illustrated.failed, ...(forecasts ? [] : ['the weather forecast'])],
  };
}
