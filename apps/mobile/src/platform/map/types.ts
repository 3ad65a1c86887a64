import type { Point } from '@visual-ai-answer/contract';

export interface Marker extends Point {
  label: string;
  number?: number;
}

/** The centre, and MapLibre's zoom: at 0 the world is 512 px wide. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapProps {
  markers: Marker[];
  route: Point[];
  camera?: Camera;
  /** The MapLibre style that the web build draws. */
  styleUrl?: string;
  /** Lets the user pan and zoom. Inside a scrolling page a map holds still. */
  interactive?: boolean;
}
