import { distanceKm, shortName, type FoundPlace, type Place, type Point } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import type { Gazetteer } from './gazetteer.ts';
import type { GuideEntry, TownEntry } from './guide/entry.ts';
import { placeKey } from './names.ts';

/** A place to sleep on a tour, and how long people usually stay. */
export interface Base {
  place: FoundPlace;
  nights: number;
}

interface Entries {
  guideAround: (point: Point, km: number) => GuideEntry[];
  townEntriesAround: (point: Point, km: number) => TownEntry[];
}

const SAME_TOWN_KM = 4;
const LARGE_CITY_SIGHTS = 30;
const LARGE_TOWN_PEOPLE = 100_000;
const MOST_BASES = 8;
/** Closer than this, one place is a day out from the other. */
const BASES_APART_KM = 60;

export function basesOf(db: Database, gazetteer: Gazetteer, { guideAround, townEntriesAround }: Entries) {
  const listed = db.prepare<[string, string], { name: string; nights: number }>(
    'SELECT name, nights FROM bases WHERE country = ? AND area = ? ORDER BY rowid',
  );

  function usualNights(point: Point): number {
    const [guide] = guideAround(point, SAME_TOWN_KM);
    if (guide) return guide.sights.length >= LARGE_CITY_SIGHTS ? 4 : 3;
    const isLarge = gazetteer.townsAround(point, SAME_TOWN_KM, LARGE_TOWN_PEOPLE).length > 0;
    return isLarge || townEntriesAround(point, SAME_TOWN_KM).length > 0 ? 2 : 1;
  }

  /** The area's main town, and the others that the guide has. */
  function unlistedBases(area: FoundPlace): Base[] {
    const regionOf = (point: Point) => (area.kind === 'country' ? '' : gazetteer.townAt(point)?.region);
    const region = regionOf(area);
    const inArea = gazetteer.guideTownsIn(area.country).filter((town) => regionOf(town) === region);
    const kept: FoundPlace[] = [];
    for (const town of [gazetteer.nearest(area) ?? area, ...inArea]) {
      if (kept.every((other) => distanceKm(other, town) > BASES_APART_KM)) kept.push(town);
    }
    return kept.slice(0, MOST_BASES).map((place) => ({ place, nights: usualNights(place) }));
  }

  /** Where a tour of a country, region or island sleeps, best first. None for a place that is one base itself. */
  function basesIn(place: Place): Base[] {
    const here = gazetteer.namesakes(shortName(place), place).filter((other) => distanceKm(other, place) < 1);
    const area = here.find(({ name }) => name === place.name) ?? here[0];
    if (!area || area.kind === 'city') return [];
    const rows = listed.all(area.country, area.kind === 'country' ? '' : placeKey(shortName(area)));
    const bases = rows.flatMap(({ name, nights }) => {
      const town = gazetteer.named(name.includes(',') ? name : `${name}, ${area.country}`, area);
      return town ? { place: town, nights } : [];
    });
    const isOfficial = !gazetteer.landmarksAround(area, 0.1).some(({ label }) => label === area.name);
    return bases.length === 0 && isOfficial && area.kind !== 'landmark' ? unlistedBases(area) : bases;
  }

  return { basesIn, usualNights };
}
