// STARTER: to be replaced by its owner
import type { Evidence } from './types.ts';
export function createEvidence(_parts: object): Evidence {
  return {
    gather: async ({ text }) => ({
      question: { asked: text, text, keywords: [], language: 'en', aboutNow: false },
      passages: [],
      subjects: [],
      failed: [],
    }),
    enrich: async (s) => s,
  };
}
