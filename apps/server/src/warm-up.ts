import { randomUUID } from 'node:crypto';
import { answerRequestSchema, newAnswer } from '@visual-ai-answer/contract';
import { createClaimChecker } from './claims/checker.ts';
import { createGather } from './evidence/gather.ts';
import type { EvidenceSource } from './evidence/types.ts';
import { LiveAnswer } from './features/answers/live-answer.ts';
import { write } from './features/answers/write.ts';
import { askWriter } from './features/ask/writer.ts';
import { createMetrics } from './features/operations/metrics.ts';
import { textModel } from './model/text-model.ts';
import type { Services } from './services.ts';
import { MINUTE } from './time.ts';

const ROUNDS = 25;
const questions = [
  'How deep is the harbour of Zedmouth?',
  'Who designed the Zedmouth lighthouse?',
  'When did the railway reach Zedmouth?',
  'Why do ships wait for the tide at Zedmouth?',
];
const text = `The harbour of Zedmouth is 14 metres deep. Ann Lee designed its lighthouse, which was lit in 1872.
  Ships wait for the tide outside. The railway reached Zedmouth on 3 May 1880, and trade doubled.`;
const pages: EvidenceSource = {
  name: 'Warm-up',
  search: async () =>
    [1, 2, 3, 4, 5, 6].map((page) => ({
      title: 'Zedmouth',
      url: `https://example.org/${page}`,
      publisher: 'example.org',
      date: null,
      text,
    })),
};

async function* reply() {
  yield* ['The', ' harbour', ' is **14', ' metres** deep', ' [1', '].'];
}

/**
 * Code takes several times as long until V8 has compiled it, which the first users after a start would wait for.
 * So the way of an ask is run through a hundred times. Nothing is sent, stored or counted.
 */
export async function warmUp(services: Services): Promise<void> {
  const platform = { ...services.platform, metrics: createMetrics() };
  const gather = createGather({ platform, library: services.library, sources: [pages] });
  const ask = askWriter({
    ...services,
    platform,
    // Without a subject, no picture or fact is looked up.
    evidence: { ...services.evidence, gather: async (inquiry) => ({ ...(await gather(inquiry)), subjects: [] }) },
    model: { ...services.model, ready: true, ...textModel(reply, MINUTE) },
    claims: createClaimChecker({ ...platform, config: { ...platform.config, CHECK_MODEL: 'off' } }),
  });
  for (let round = 0; round < ROUNDS; round++) {
    await Promise.all(
      questions.map((text) => {
        const answer = newAnswer(answerRequestSchema.parse({ id: randomUUID(), kind: 'ask', text }), platform.now());
        return write(platform, { ...services.writers, ask }, new LiveAnswer(platform, '', answer), []);
      }),
    );
  }
}
