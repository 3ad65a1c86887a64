import { startTransition, useEffect, useState } from 'react';

/** How many of a long page's parts to draw so far, and Infinity for all. A few are added each frame, so that no frame takes long. */
export function useGrowing(parts: number, step = 2): number {
  const [drawn, setDrawn] = useState(step);
  // Once whole, it stays whole: a part that an edit adds must not hide the last one.
  const whole = drawn >= parts;
  if (whole && drawn !== Infinity) setDrawn(Infinity);
  useEffect(() => {
    if (whole) return;
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(drawn + step)));
    return () => cancelAnimationFrame(frame);
  }, [drawn, step, whole]);
  return drawn;
}
