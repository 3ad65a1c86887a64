type Spot = { x: number; y: number };

const ROUNDS = 12;
/** Markers on one spot part in directions that never repeat. */
const GOLDEN_ANGLE = 2.4;

/** Nudges markers apart until each can be read and tapped. One that stands alone does not move. */
export function spread<Pin extends Spot>(given: Pin[], gap: number): Pin[] {
  const pins = given.map((pin) => ({ ...pin }));
  for (let round = 0; round < ROUNDS; round++) {
    pins.forEach((pin, index) => {
      for (const other of pins.slice(0, index)) {
        const distance = Math.hypot(pin.x - other.x, pin.y - other.y);
        if (distance >= gap) continue;
        const angle = distance > 0 ? Math.atan2(pin.y - other.y, pin.x - other.x) : index * GOLDEN_ANGLE;
        const push = (gap - distance) / 2;
        pin.x += Math.cos(angle) * push;
        pin.y += Math.sin(angle) * push;
        other.x -= Math.cos(angle) * push;
        other.y -= Math.sin(angle) * push;
      }
    });
  }
  return pins;
}
