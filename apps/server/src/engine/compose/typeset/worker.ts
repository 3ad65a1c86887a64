import type { Tex } from '@visual-ai-answer/contract';

export const formula = async (tex: Tex) => (await import('./formula.ts')).drawFormula(tex);

export const code = async (block: { code: string; language: string }) =>
  (await import('./highlight.ts')).highlight(block);
