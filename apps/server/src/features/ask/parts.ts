import type { ClaimChecker } from '../../claims/types.ts';
import type { Library } from '../../evidence/library/library.ts';
import type { Evidence } from '../../evidence/types.ts';
import type { AnswerModel } from '../../model/answer-model.ts';
import type { Platform } from '../../platform.ts';
import type { Media } from '../media/picture.ts';
import type { createNewsDesk } from '../news/desk.ts';
import type { Places } from '../places/places.ts';
import type { RateService } from '../rates/rates.ts';
import type { createWeather } from '../weather/weather.ts';

export interface AskParts {
  platform: Platform;
  evidence: Evidence;
  library: Library;
  model: AnswerModel;
  claims: ClaimChecker;
  media: Media;
  news: ReturnType<typeof createNewsDesk>;
  places: Places;
  rates: RateService;
  weather: ReturnType<typeof createWeather>;
}
