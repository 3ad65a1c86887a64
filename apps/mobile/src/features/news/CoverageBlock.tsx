// STARTER
export function CoverageBlock(_: { block: import('@visual-ai-answer/contract').BlockOf<'coverage'> }) {
  return null;
}
