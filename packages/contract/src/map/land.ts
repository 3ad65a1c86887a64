import { boxAround, nameSpot, type Box } from './name-spot.ts';
import { covered, type PlacedPin } from './pins.ts';
import { cameraFor, toWorld, worldWidth } from './projection.ts';
import type { Camera, MapContent, Size } from './types.ts';

/** Closer than this, the outline's coasts are too coarse and would put harbours at sea. */
export const CLOSEST_OUTLINE_ZOOM = 8;
/** Without tiles, one marker says nothing until coasts and borders are in view. */
const COUNTRY_ZOOM = 2.7;
/** What lies farther outside the view is drawn as if it lay here. */
const OFFSCREEN_PX = 300;
/** Of a country's name in 11 px type. */
const NAME = { perLetter: 6.2, gap: 6 };

interface Spot {
  x: number;
  y: number;
}

/** A country's coast and borders in world units, with its bounds. */
export interface Ring extends Box {
  points: Spot[];
  /** On a country's largest piece of land. */
  name?: string;
}

/** A GeoJSON feature. */
export interface CountryShape {
  geometry: { type: 'Polygon'; coordinates: number[][][] } | { type: 'MultiPolygon'; coordinates: number[][][][] };
  properties: { name?: string };
}

function ringOf(positions: number[][]): Ring {
  const ring: Ring = { points: [], left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const [lon = 0, lat = 0] of positions) {
    const point = toWorld({ lon, lat });
    // Russia and Fiji run on over the date line instead of jumping across the map.
    point.x -= Math.round(point.x - (ring.points.at(-1) ?? point).x);
    ring.points.push(point);
    ring.left = Math.min(ring.left, point.x);
    ring.right = Math.max(ring.right, point.x);
    ring.top = Math.min(ring.top, point.y);
    ring.bottom = Math.max(ring.bottom, point.y);
  }
  return ring;
}

const areaOf = ({ left, right, top, bottom }: Box) => (right - left) * (bottom - top);

export function ringsOf({ geometry, properties }: CountryShape): Ring[] {
  const rings = (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()).map(ringOf);
  const [largest] = rings.sort((a, b) => areaOf(b) - areaOf(a));
  if (largest) largest.name = properties.name;
  return rings;
}

/** The camera of a map that has only the outline to show. */
export function outlineCameraFor(content: MapContent, size: Size): Camera {
  const camera = cameraFor(content, size);
  return content.markers.length + content.route.length < 2
    ? { ...camera, zoom: Math.min(camera.zoom, COUNTRY_ZOOM) }
    : camera;
}

function encloses(outline: Spot[], x: number, y: number): boolean {
  let isInside = false;
  outline.forEach((to, at) => {
    const from = outline.at(at - 1) ?? to;
    if (from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y))
      isInside = !isInside;
  });
  return isInside;
}

const within = (value: number, length: number, margin = 0) => Math.max(-margin, Math.min(length + margin, value));

/** A ring's points in pixels from `corner`, without those that would not show apart. */
function outlineOnScreen({ points }: Ring, corner: Spot, scale: number, { width, height }: Size): Spot[] {
  const outline: Spot[] = [];
  let last = { x: Infinity, y: Infinity };
  for (const point of points) {
    const x = within((point.x - corner.x) * scale, width, OFFSCREEN_PX);
    const y = within((point.y - corner.y) * scale, height, OFFSCREEN_PX);
    if (Math.abs(x - last.x) + Math.abs(y - last.y) > 1.5) outline.push((last = { x, y }));
  }
  return outline;
}

/** The land in view as an SVG path, and the countries' names where the pins leave room for them. */
export function landInView(land: Ring[], camera: Camera, size: Size, pins: PlacedPin[]) {
  const [scale, centre] = [worldWidth(camera), toWorld(camera)];
  const labels =
    pins.length === 1 ? pins.map(({ x, y, label }) => boxAround(x, y - 32, 24 + label.length * 8, 30)) : [];
  const taken = [...covered(pins, size), ...labels];
  const names: (Spot & { name: string })[] = [];
  let path = '';
  for (const turn of [-1, 0, 1]) {
    const corner = { x: centre.x - size.width / 2 / scale + turn, y: centre.y - size.height / 2 / scale };
    for (const ring of land) {
      const shown = {
        left: within((ring.left - corner.x) * scale, size.width),
        right: within((ring.right - corner.x) * scale, size.width),
        top: within((ring.top - corner.y) * scale, size.height),
        bottom: within((ring.bottom - corner.y) * scale, size.height),
      };
      const outline = areaOf(shown) > 0 ? outlineOnScreen(ring, corner, scale, size) : [];
      if (outline.length < 3) continue;
      path += `M${outline.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
      if (!ring.name) continue;
      const spot = nameSpot(
        { shown, holds: (x, y) => encloses(outline, x, y) },
        ring.name.length * NAME.perLetter,
        taken,
      );
      if (!spot) continue;
      names.push({ name: ring.name, x: (spot.left + spot.right) / 2, y: spot.bottom - 3 });
      taken.push({ ...spot, left: spot.left - NAME.gap, right: spot.right + NAME.gap });
    }
  }
  return { path, names };
}
