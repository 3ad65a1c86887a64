import type { Point } from '../primitives.ts';

export interface Marker extends Point {
  label: string;
  number?: number;
  /** A few words on what it is. */
  detail?: string;
}

/** The centre, and MapLibre's zoom: at 0 the world is 512 px wide. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapContent {
  markers: Marker[];
  route: Point[];
  /** Used for a single marker or none. Several are fitted to the view. */
  camera?: Camera;
}
