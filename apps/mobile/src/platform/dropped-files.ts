import type { PickedFile } from '../data/environment.ts';

interface Listener {
  onFiles: (files: PickedFile[]) => void;
  /** Whether files are being held over the window. */
  onHover: (hovering: boolean) => void;
}

/** Follows files that are pasted or dropped, which only a browser does. Returns a function that stops it. */
export const watchDroppedFiles: (listener: Listener) => (() => void) | undefined = () => undefined;
