import { createClaimChecker } from './claims/checker.ts';
import { createEvidence } from './evidence/evidence.ts';
import { openLibrary } from './evidence/library/library.ts';
import { createWikimedia } from './evidence/wikimedia/client.ts';
import { sharedQuota } from './evidence/wikimedia/quota.ts';
import { createAnswers } from './features/answers/answers.ts';
import type { Writers } from './features/answers/writer.ts';
import { askWriter } from './features/ask/writer.ts';
import { createCodes } from './features/auth/codes.ts';
import { createSessions } from './features/auth/sessions.ts';
import { createMedia } from './features/media/media.ts';
import { createNewsDesk } from './features/news/desk.ts';
import { newsWriter } from './features/news/writer.ts';
import { forgetLapsedLimits } from './features/operations/rate-limit.ts';
import { openPlaces } from './features/places/places.ts';
import { createRates } from './features/rates/rates.ts';
import { skillWriter } from './features/skills/writer.ts';
import { tripWriter } from './features/trips/writer.ts';
import { createWeather } from './features/weather/weather.ts';
import { createAnswerModel } from './model/choose-model.ts';
import type { Platform } from './platform.ts';
import { HOUR } from './time.ts';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Builds the parts that make answers, and resolves once their data is loaded. */
export async function createServices(platform: Platform) {
  const [library, places] = await Promise.all([openLibrary(platform), openPlaces(platform)]);
  const media = createMedia(platform);
  const model = createAnswerModel(platform);
  const claims = createClaimChecker(platform);
  const wikimedia = createWikimedia(platform, sharedQuota(platform));
  const rates = await createRates(platform);
  const weather = createWeather(platform);
  const news = createNewsDesk({ platform, media });
  const evidence = createEvidence({ platform, library, wikimedia, news: news.source });

  const parts = { platform, library, places, media, model, claims, wikimedia, rates, weather, news, evidence };
  const writers: Writers = {
    ask: askWriter(parts),
    skill: skillWriter(parts),
    trip: tripWriter(parts),
    news: newsWriter(parts),
  };
  const answers = await createAnswers(platform, writers);

  platform.schedule('lapsed rate limits', HOUR, () => forgetLapsedLimits(platform));
  return { ...parts, writers, answers, codes: createCodes(platform), sessions: await createSessions(platform) };
}
