import { z } from 'zod';
import { NoResult } from '../../exact/card.ts';
import { forecastPlace, WEATHER_SERVICE, weatherAt } from '../../exact/weather.ts';
import { lifetimes } from '../../lifetimes.ts';
import { AnswerFailure } from '../../writing.ts';
import { cardStep, isoDate, optional, placeName } from './card-step.ts';
import { defineTool } from './tool.ts';

export const weather = defineTool({
  name: 'weather',
  description: 'The forecast for "Town, Country" (default: the user’s) on yyyy-MM-dd.',
  input: z.object({ place: optional(placeName), date: optional(isoDate) }),
  run({ place, date }, turn) {
    const label = place?.name ?? 'Your town';
    return cardStep(turn, { tool: 'weather', label, subject: (card) => card.source?.url }, async (asker) => {
      try {
        return await weatherAt(forecastPlace(place, asker, turn.parts), date, asker, turn.parts);
      } catch (error) {
        turn.limitLifetime(lifetimes.degraded);
        if (!(error instanceof AnswerFailure)) throw error;
        turn.failedProviders.add(WEATHER_SERVICE);
        throw new NoResult('The weather service did not answer.');
      }
    });
  },
});
