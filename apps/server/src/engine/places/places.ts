import { fileURLToPath } from 'node:url';
import type { Point } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import { packFiles } from '../pack/layout.ts';
import type { Platform } from '../../base/platform.ts';
import { BuildError } from '../../base/built-file.ts';
import { createRepair, isDamage } from '../../base/repair.ts';
import {
  geoNamesFile,
  guideFiles,
  guideTable,
  openSightsFile,
  railFiles,
  townFiles,
  type GuideEntry,
  type TownEntry,
} from './guide/entry.ts';
import { prepareAround } from './around.ts';
import { basesOf } from './bases.ts';
import { createGazetteer } from './gazetteer.ts';
import { holidaysIn } from './holidays.ts';
import { landOf } from './land.ts';
import { placeIndexOf } from './place-index.ts';
import { railOf, type RailNetwork } from './rail.ts';
import { openLastBuilt, openReference } from './reference-file.ts';
import type { KnownSight } from './sights/known-sight.ts';

export interface Airport extends Point {
  /** IATA. */
  code: string;
  name: string;
  country: string;
  timeZone: string;
  isLarge: 0 | 1;
}

export interface CarFreePlace {
  name: string;
  /** Where cars are left, and the minutes from there. An island has none. */
  gateway?: string;
  minutes: number;
}

const CAR_FREE_KM = 2;

export type Places = Awaited<ReturnType<typeof openPlaces>>;
type Lookup = (...args: never[]) => unknown;
type Needs = Pick<Platform, 'now' | 'onClose'> & {
  config: Pick<Platform['config'], 'CACHE_DIR' | 'DATA_DIR' | 'PACK_DIR'>;
  log: Pick<Platform['log'], 'error'>;
};

const installed = (...names: string[]) => names.map((name) => fileURLToPath(import.meta.resolve(name)));

/** A pack that cannot be read leaves the last good one in use. */
async function openPackSights({ config, log }: Needs): Promise<Database | undefined> {
  const file = config.PACK_DIR && packFiles(config.PACK_DIR).sights;
  if (!file) return undefined;
  try {
    return await openReference(config.DATA_DIR, 'sights', [file, openSightsFile], file);
  } catch (error) {
    if (!(error instanceof BuildError)) throw error;
    log.error(`The pack's sights were not loaded. ${error.message}`);
    return openLastBuilt(config.DATA_DIR, 'sights');
  }
}

function entriesOf<Entry>(db: Database, table: string) {
  const around = prepareAround<Point & { entry: string }>(db, table);
  return (point: Point, km: number) => around(point, km).map(({ entry }) => JSON.parse(entry) as Entry);
}

async function openFiles(needs: Needs) {
  const folder = needs.config.CACHE_DIR;
  const year = needs.now().getUTCFullYear();
  const files = await Promise.all([
    openReference(folder, 'cities', [
      geoNamesFile,
      guideTable('regions'),
      guideTable('english-names'),
      ...installed('world-countries'),
    ]),
    openReference(folder, 'destinations', [
      ...guideFiles(),
      ...townFiles(),
      guideTable('landmarks'),
      guideTable('bases'),
      guideTable('car-free'),
      guideTable('price-levels'),
    ]),
    openReference(folder, 'geography', [
      guideTable('airports'),
      guideTable('fixed-links'),
      guideTable('airport-changes'),
    ]),
    openReference(folder, 'holidays', installed('date-holidays'), String(year)),
    openReference(folder, 'rail', [...railFiles(), guideTable('stations')]),
    openPackSights(needs),
  ]);
  const [cities, destinations, geography, holidays, rail, sights] = files;

  const priceLevel = destinations.prepare<[string], number>('SELECT level FROM price_levels WHERE country = ?').pluck();
  const airport = geography.prepare<[string], Airport>('SELECT * FROM airports WHERE code = ?');
  const sightsAround = sights && prepareAround<KnownSight>(sights, 'sights', 'renown >= @least');

  const packRowsAround = (point: Point, km: number, leastRenown = 0) =>
    (sightsAround?.(point, km, leastRenown) ?? []).sort((a, b) => b.renown - a.renown);
  const gazetteer = createGazetteer(placeIndexOf(cities), placeIndexOf(destinations), sights && placeIndexOf(sights));
  const network = rail.prepare('SELECT network FROM rail').pluck().get() as string;
  const carFreeAround = entriesOf<CarFreePlace>(destinations, 'car_free');
  const entries = {
    /** Nearest first. */
    guideAround: entriesOf<GuideEntry>(destinations, 'guide'),
    townEntriesAround: entriesOf<TownEntry>(destinations, 'towns'),
  };

  const lookups = {
    ...gazetteer,
    ...entries,
    ...basesOf(destinations, gazetteer, entries),
    ...railOf(JSON.parse(network) as RailNetwork),
    ...landOf(geography),
    holidayOn: holidaysIn(holidays, year),
    airportsAround: prepareAround<Airport>(geography, 'airports'),
    airport: (code: string) => airport.get(code),
    /** Against the United States, which is 1. */
    priceLevel: (country: string) => priceLevel.get(country),
    carFreeAt: (point: Point): CarFreePlace | undefined => carFreeAround(point, CAR_FREE_KM)[0],
    /** Best first, with the rows whose titles do not say what they are. */
    packRowsAround,
    packSightsAround: (...search: Parameters<typeof packRowsAround>) =>
      packRowsAround(...search).filter(({ standing }) => standing !== 'unknown'),
  } satisfies Record<string, Lookup>;
  return { lookups, close: () => files.forEach((db) => db?.close()) };
}

/** What is known of the world's places without a network. It all stays on disk. */
export async function openPlaces(needs: Needs) {
  let files = await openFiles(needs);
  const repair = createRepair({
    of: 'the gazetteer',
    log: needs.log,
    async reopen() {
      const damaged = files;
      files = await openFiles(needs);
      damaged.close();
    },
  });
  needs.onClose(() => repair.ended().then(() => files.close()));

  /** A lookup cannot wait, so one that meets a damaged file fails, and has it built again. */
  function repairing(name: keyof typeof files.lookups): Lookup {
    return (...args) => {
      try {
        return (files.lookups[name] as Lookup)(...args);
      } catch (error) {
        if (isDamage(error)) void repair.start();
        throw error;
      }
    };
  }
  const names = Object.keys(files.lookups) as (keyof typeof files.lookups)[];
  const lookups = Object.fromEntries(names.map((name) => [name, repairing(name)])) as typeof files.lookups;
  return { ...lookups, isSound: repair.isSound };
}
