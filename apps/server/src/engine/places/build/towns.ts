import { distanceKm, type Point } from '@visual-ai-answer/contract';
import { geoNamesTowns } from './geonames.ts';

const SAME_TOWN_KM = 10;
const squareOf = ({ lat, lon }: Point) => `${Math.round(lat)} ${Math.round(lon)}`;

/** GeoNames' towns and suburbs in memory, for the many look-ups that loading a pack takes. */
export function readTowns() {
  const towns = [...geoNamesTowns()];
  const byName = Map.groupBy(towns, ({ name }) => name);
  const bySquare = Map.groupBy(towns, squareOf);

  return {
    /** "Hyde Park" and "Castle Hill" are suburbs wherever a town of that name is close by. */
    hasOneNamed: (name: string, point: Point) =>
      byName.get(name)?.some((town) => distanceKm(town, point) < SAME_TOWN_KM),
    nearest(point: Point) {
      const near = (bySquare.get(squareOf(point)) ?? []).map((town) => ({ town, km: distanceKm(town, point) }));
      const town = near.sort((a, b) => a.km - b.km)[0]?.town;
      return town && { country: town.country, timeZone: town.timeZone };
    },
  };
}
