import type { Platform } from '../../base/platform.ts';
import type { Places } from '../places/places.ts';
import type { createWeather } from './forecasts.ts';
import type { RateService } from './rates.ts';

export interface ExactParts {
  platform: Platform;
  places: Places;
  rates: RateService;
  weather: ReturnType<typeof createWeather>;
}
