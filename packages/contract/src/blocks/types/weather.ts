import { z } from 'zod';
import { forecastDaySchema, forecastInWords, skyNames, skySchema, forecastDayName } from '../../forecast.ts';
import { defineBlock } from '../define.ts';

export const weather = defineBlock({
  payload: z.object({
    place: z.string(),
    /** The forecast's time at that place, as yyyy-MM-ddTHH:mm. */
    localTime: z.string(),
    unit: z.enum(['C', 'F']),
    now: z.object({ sky: skySchema, temperature: z.number(), feelsLike: z.number().nullable() }),
    days: z.array(forecastDaySchema),
  }),
  icon: 'cloud-sun',
  parts({ place, localTime, unit, now, days }) {
    const current = {
      label: `${place}, ${localTime.replace('T', ' ')}`,
      value: `${skyNames[now.sky]}, ${Math.round(now.temperature)} °${unit}`,
    };
    const coming = days.map((day) => ({ label: forecastDayName(day), value: forecastInWords(day) }));
    return [{ type: 'facts', facts: [current, ...coming] }];
  },
});
