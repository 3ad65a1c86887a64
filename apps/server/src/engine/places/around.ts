import { distanceKm, type Point } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';

export const KM_PER_DEGREE = 111;

/**
 * Prepares a search of a table with `lat` and `lon` for the rows within a distance of a point, nearest first.
 * `condition` may use the parameter `@least`.
 */
export function prepareAround<Row extends Point>(db: Database, table: string, condition = '1') {
  // The longitudes are compared the short way round, which may cross the date line.
  const select = db.prepare<object, Row>(`
    SELECT * FROM ${table}
    WHERE lat BETWEEN @lat - @north AND @lat + @north
      AND min(abs(lon - @lon), 360 - abs(lon - @lon)) <= @east AND ${condition}`);

  return (point: Point, withinKm: number, least = 0): (Row & { km: number })[] => {
    const north = withinKm / KM_PER_DEGREE;
    const east = north / Math.cos((Math.min(89.9, Math.abs(point.lat) + north) * Math.PI) / 180);
    return select
      .all({ lat: point.lat, lon: point.lon, north, east, least })
      .map((row) => ({ ...row, km: distanceKm(point, row) }))
      .filter(({ km }) => km <= withinKm)
      .sort((a, b) => a.km - b.km);
  };
}
