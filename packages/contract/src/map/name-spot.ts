export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const boxAround = (x: number, y: number, width: number, height: number): Box => ({
  left: x - width / 2,
  right: x + width / 2,
  top: y - height / 2,
  bottom: y + height / 2,
});

export const overlap = (a: Box, b: Box) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const NAME_HEIGHT = 14;
/** A name may run over a border by this share of its width at each end. */
const OVERHANG = 0.15;

const steps = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
const fromTheMiddle = steps
  .flatMap((across) => steps.map((down) => ({ across, down, away: Math.hypot(across - 0.5, down - 0.5) })))
  .sort((a, b) => a.away - b.away);

interface Country {
  /** The bounds of what shows of it. */
  shown: Box;
  holds: (x: number, y: number) => boolean;
}

/** The free place nearest a country's middle where a name of this width lies on its land, if there is one. */
export function nameSpot({ shown, holds }: Country, width: number, taken: Box[]): Box | undefined {
  const [reach, rise] = [width * (0.5 - OVERHANG), NAME_HEIGHT / 2];
  if (shown.right - shown.left < 2 * reach || shown.bottom - shown.top < NAME_HEIGHT) return undefined;
  for (const { across, down } of fromTheMiddle) {
    const x = shown.left + across * (shown.right - shown.left);
    const y = shown.top + down * (shown.bottom - shown.top);
    const box = boxAround(x, y, width, NAME_HEIGHT);
    if (taken.some((other) => overlap(box, other))) continue;
    if (holds(x - reach, y) && holds(x + reach, y) && holds(x, y - rise) && holds(x, y + rise)) return box;
  }
  return undefined;
}
