import { useEffect, useState } from 'react';

/** Follows a count upwards by one in each task, so that blocks which arrive together do not make one long task. */
export function useOneByOne(count: number): number {
  const [drawn, setDrawn] = useState(count);
  const next = Math.min(drawn + 1, count);
  if (next === count && next !== drawn) setDrawn(next);
  useEffect(() => {
    if (next === drawn) return;
    const timer = setTimeout(() => setDrawn(next));
    return () => clearTimeout(timer);
  }, [drawn, next]);
  return next;
}
