import { startTransition, useEffect, useState } from 'react';

const STEP = 4;

/** How many of a long page's parts to draw so far. A few are added each frame, so that no frame takes long. */
export function useGrowing(parts: number): number {
  const [drawn, setDrawn] = useState(STEP);
  // Once whole, it stays whole: a part that an edit adds must not hide the last one.
  const whole = drawn >= parts;
  if (whole && drawn !== Infinity) setDrawn(Infinity);
  useEffect(() => {
    if (whole) return;
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(drawn + STEP)));
    return () => cancelAnimationFrame(frame);
  }, [drawn, whole]);
  return drawn;
}
