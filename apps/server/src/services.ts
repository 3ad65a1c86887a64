import { createClaimChecker } from './engine/verify/checker.ts';
import { createComposer } from './engine/compose/composer.ts';
import { createPictureSearch } from './engine/retrieve/picture-search.ts';
import { createRetrieval } from './engine/retrieve/retrieval.ts';
import { wikipedia } from './engine/retrieve/providers/wikipedia.ts';
import { createSubjects } from './engine/retrieve/subjects.ts';
import { openWebThread } from './engine/retrieve/web/thread.ts';
import { openLibrary } from './engine/retrieve/library/library.ts';
import { createWikimedia } from './engine/wikimedia/client.ts';
import { sharedQuota } from './engine/wikimedia/quota.ts';
import { createAnswers } from './engine/answers/answers.ts';
import { createAttachments } from './engine/attachments/attachments.ts';
import type { Writers } from './engine/writing.ts';
import { askWriter } from './engine/converse/writer.ts';
import { createCodes } from './features/auth/codes.ts';
import { createSessions } from './features/auth/sessions.ts';
import { createMedia } from './engine/media/media.ts';
import { createNews } from './features/news/news.ts';
import { newsWriter } from './features/news/writer.ts';
import { forgetLapsedLimits } from './base/rate-limit.ts';
import { openPlaces } from './engine/places/places.ts';
import { createRates } from './engine/exact/rates.ts';
import { skillWriter } from './features/skills/writer.ts';
import { tripWriter } from './features/trips/writer.ts';
import { createWeather } from './engine/exact/forecasts.ts';
import { createAnswerModel } from './engine/model/choose-model.ts';
import { createEncoder } from './engine/model/encoder/encoder.ts';
import type { Platform } from './base/platform.ts';
import { HOUR } from './base/time.ts';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Builds the parts that make answers, and resolves once their data is loaded. */
export async function createServices(platform: Platform, openWeb = openWebThread) {
  const [library, places, web] = await Promise.all([openLibrary(platform), openPlaces(platform), openWeb(platform)]);
  const media = createMedia(platform);
  const model = createAnswerModel(platform);
  const claims = createClaimChecker(platform);
  const wikimedia = createWikimedia(platform, sharedQuota(platform));
  const rates = await createRates(platform);
  const weather = createWeather(platform);
  const news = createNews({ platform, media });
  const references = wikimedia.has('wikipedia') ? [wikipedia(wikimedia, platform.now, library.keep)] : [];
  const providers = [...web.engines, news.provider, ...references, library.provider];
  const subjects = createSubjects({ platform, library, wikimedia });
  const retrieval = createRetrieval({ platform, providers, web });
  const compose = createComposer({
    subjects,
    media,
    places,
    searchPictures: createPictureSearch(providers, platform.now),
  });

  const parts = {
    platform,
    library,
    places,
    media,
    model,
    encoder: createEncoder(platform, model),
    claims,
    wikimedia,
    rates,
    weather,
    news,
    attachments: createAttachments({ platform, retrieval }),
    retrieval,
    subjects,
    compose,
  };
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
