import type { Camera, MapContent } from '@visual-ai-answer/contract';

export type { Camera, Marker, Size } from '@visual-ai-answer/contract';

export interface MapProps extends MapContent {
  /** The MapLibre style, for a map that is not the system's. */
  styleUrl?: string;
  /** Sets the markers' names beside them, where there is room. */
  named?: boolean;
  /** Lets the user pan and zoom. Inside a scrolling page a map holds still. */
  interactive?: boolean;
}

export interface TilesProps extends Camera {
  /** Without one, MapLibre draws nothing and only supplies the gestures. */
  styleUrl?: string;
  onMove?: (camera: Camera) => void;
  onEnd: (ending: 'drawn' | 'failed') => void;
}
