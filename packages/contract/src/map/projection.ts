import type { Point } from '../primitives.ts';
import type { Camera, MapContent, Size } from './types.ts';

const WORLD_PX = 512;
const EQUATOR_METRES = 40_075_000;
const MAX_LATITUDE = 85;
/** The sides are wider, to keep markers from under the button in the corner. */
const MARGIN = { x: 64, y: 36 };
const STREET_ZOOM = 15;
const TOWN_ZOOM = 11;

/** Web Mercator, with the world from 0 to 1 in both directions. */
export function toWorld({ lat, lon }: Point): { x: number; y: number } {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function latitudeAt(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

export function worldWidth({ zoom }: Camera): number {
  return WORLD_PX * 2 ** zoom;
}

/** Takes the short way round, so places on both sides of the date line stay together. */
export function toScreen(point: Point, camera: Camera, { width, height }: Size): { x: number; y: number } {
  const [at, centre] = [toWorld(point), toWorld(camera)];
  const east = at.x - centre.x - Math.round(at.x - centre.x);
  return { x: width / 2 + east * worldWidth(camera), y: height / 2 + (at.y - centre.y) * worldWidth(camera) };
}

function extent(values: number[]) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}

export function cameraFor({ markers, route, camera }: MapContent, { width, height }: Size): Camera {
  const points = [...markers, ...route];
  if (points.length < 2)
    return camera ?? (points[0] ? { ...points[0], zoom: TOWN_ZOOM } : { lat: 20, lon: 0, zoom: 0 });

  const world = points.map(toWorld);
  const direct = extent(world.map(({ x }) => x));
  const overDateLine = extent(world.map(({ x }) => (x < 0.5 ? x + 1 : x)));
  const across = overDateLine.span < direct.span ? overDateLine : direct;
  const down = extent(world.map(({ y }) => y));
  const room = (length: number, margin: number) => Math.max(length - 2 * margin, margin);
  const fitting = Math.min(room(width, MARGIN.x) / across.span, room(height, MARGIN.y) / down.span);
  return {
    lon: ((across.middle % 1) - 0.5) * 360,
    lat: latitudeAt(down.middle),
    zoom: Math.min(Math.log2(fitting / WORLD_PX), STREET_ZOOM),
  };
}

/** What a camera sees, for the phones' maps. They take it as bounds, half of each delta from the middle. */
export function regionOf(camera: Camera, { width, height }: Size) {
  const { y } = toWorld(camera);
  const half = height / worldWidth(camera) / 2;
  const [north, south] = [latitudeAt(Math.max(0, y - half)), latitudeAt(Math.min(1, y + half))];
  return {
    latitude: (north + south) / 2,
    longitude: camera.lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min((width / worldWidth(camera)) * 360, 359),
  };
}

/** A round distance of at most this many pixels, for a scale bar. */
export function scaleOf(camera: Camera, mostPx: number): { metres: number; px: number; label: string } {
  const metresPerPx = (EQUATOR_METRES * Math.cos((camera.lat * Math.PI) / 180)) / worldWidth(camera);
  const most = metresPerPx * mostPx;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { metres, px: metres / metresPerPx, label: metres < 1000 ? `${metres} m` : `${metres / 1000} km` };
}
