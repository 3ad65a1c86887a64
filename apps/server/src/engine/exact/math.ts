import { createRequire } from 'node:module';
import type { MathJsInstance } from 'mathjs';

let math: MathJsInstance | undefined;

/** Loaded at first use, from the single-file build, which spares reading a thousand modules. */
export function loadMath(): MathJsInstance {
  if (math) return math;
  math = createRequire(import.meta.url)('mathjs/lib/browser/math.js') as MathJsInstance;
  math.config({ number: 'BigNumber', precision: 64, relTol: 1e-60, absTol: 1e-63 });
  return math;
}
