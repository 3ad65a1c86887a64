import { randomUUID } from 'node:crypto';
import { createApp } from './app.ts';
import { createClaimChecker } from './claims/checker.ts';
import { openScratchDatabase } from './db/database.ts';
import { createGather } from './evidence/gather.ts';
import type { EvidenceSource } from './evidence/types.ts';
import { createAnswers } from './features/answers/answers.ts';
import { answerRoutes } from './features/answers/routes.ts';
import { askWriter } from './features/ask/writer.ts';
import { createSessions } from './features/auth/sessions.ts';
import { findOrCreateUser } from './features/auth/users.ts';
import { createClient, readBody } from './model/endpoint/client.ts';
import { textModel } from './model/text-model.ts';
import { openPlatform, type Platform } from './platform.ts';
import type { Services } from './services.ts';
import { MINUTE, SECOND } from './time.ts';

const ROUNDS = 20;
const apart = {
  LOG_LEVEL: 'silent',
  CHECK_MODEL: 'off',
  SIGNING_KEY: undefined,
  ASKS_PER_10_MIN: 1000,
  ANSWERS_AT_ONCE: 1000,
} as const;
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

/** The real ask writer, cut off from the model and from everything outside. */
function rehearsingWriter(services: Services, platform: Platform) {
  const gather = createGather({ platform, library: services.library, sources: [pages] });
  return askWriter({
    ...services,
    platform,
    // Without a subject, no picture or fact is looked up.
    evidence: { ...services.evidence, gather: async (inquiry) => ({ ...(await gather(inquiry)), subjects: [] }) },
    model: { ...services.model, ready: true, ...textModel(reply, MINUTE) },
    claims: createClaimChecker(platform),
  });
}

/**
 * Code takes several times as long until V8 has compiled it, which the first users after a start would wait for.
 * So asks are rehearsed from the socket to a scratch database, with a log, metrics and signing key of their own.
 */
export async function warmUp(services: Services): Promise<void> {
  const config = { ...services.platform.config, ...apart };
  const platform = await openPlatform(config, { db: openScratchDatabase() });
  try {
    const answers = await createAnswers(platform, { ...services.writers, ask: rehearsingWriter(services, platform) });
    const sessions = await createSessions(platform);
    const app = await createApp({ ...services, platform, answers, sessions }, [answerRoutes]);
    platform.onClose(() => app.close());
    const user = await findOrCreateUser(platform.db, { email: 'warm-up@example.org' }, platform.now(), 'USD');
    const client = createClient(await app.listen({ host: '127.0.0.1', port: 0 }), await sessions.open(user.id));
    platform.onClose(client.close);

    const signal = () => AbortSignal.timeout(30 * SECOND);
    const ask = (text: string, refresh: boolean) =>
      client.send('/answers', signal(), { id: randomUUID(), kind: 'ask', text, refresh }).then(readBody);
    // The second round is served from the cache.
    for (let round = 0; round < ROUNDS; round++) {
      await Promise.all(questions.map((text) => ask(text, round > 1)));
    }
  } catch (err) {
    services.platform.log.warn({ err }, 'The warm-up failed, so the first answers will be slower');
  } finally {
    await platform.close();
  }
}
