import { boxAround, overlap, type Box } from './name-spot.ts';
import { toScreen } from './projection.ts';
import { spread } from './spread.ts';
import type { Camera, Marker, Size } from './types.ts';

const PIN_PX = 26;
/** Of a name in 13 px type. */
const NAME = { perLetter: 7.6, height: 16, gap: 18 };

export interface PlacedPin extends Marker {
  x: number;
  y: number;
  /** Where its name stands, if there is room beside it. */
  name?: Box & { x: number; anchor: 'start' | 'end' };
}

export const mapUrlOf = ({ lat, lon }: Marker) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`;

export function numbered(markers: Marker[]): Marker[] {
  const needsNumbers = markers.length > 1 && markers.every(({ number }) => number === undefined);
  return needsNumbers ? markers.map((marker, index) => ({ ...marker, number: index + 1 })) : markers;
}

/** Where no name may stand: off the sides, and under the pins, their names and the corner's button. */
export function covered(pins: PlacedPin[], { width, height }: Size): Box[] {
  return [
    ...pins.flatMap(({ x, y, name }) => [boxAround(x, y, PIN_PX, PIN_PX), ...(name ? [name] : [])]),
    ...[0, width].map((x) => boxAround(x, height / 2, 8, height)),
    boxAround(width, 0, 104, 104),
  ];
}

/** Markers on the screen, apart from each other. When `named`, each has its name at whichever side is free. */
export function placePins(markers: Marker[], camera: Camera, size: Size, named = false): PlacedPin[] {
  const pins: PlacedPin[] = spread(
    markers.map((marker) => ({ ...marker, ...toScreen(marker, camera, size) })),
    PIN_PX,
  );
  for (const pin of named ? pins : []) {
    const [width, taken] = [pin.label.length * NAME.perLetter, covered(pins, size)];
    pin.name = (['start', 'end'] as const)
      .map((anchor) => {
        const side = anchor === 'start' ? 1 : -1;
        const x = pin.x + side * NAME.gap;
        return { ...boxAround(x + (side * width) / 2, pin.y, width, NAME.height), x, anchor };
      })
      .find((box) => !taken.some((other) => overlap(box, other)));
  }
  return pins;
}
