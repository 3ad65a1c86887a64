import type { BlockOf, ForecastDay, Point, Sky } from '@visual-ai-answer/contract';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { downloadJson } from '../../base/net/download.ts';
import type { Platform } from '../../base/platform.ts';
import { MINUTE } from '../../base/time.ts';

const HOURS_APART = 3;

interface ForecastHour extends Pick<ForecastDay, 'sky' | 'rainChance'> {
  /** Local, as yyyy-MM-ddTHH:mm. */
  time: string;
  temperature: number;
}

/** In Celsius. */
export type Report = Omit<BlockOf<'weather'>['payload'], 'place' | 'unit'> & { hours: ForecastHour[] };

const readings = z.array(z.number().nullable());
const hourlyReadings = z.object({
  time: z.array(z.string()),
  weather_code: readings,
  temperature_2m: readings,
  precipitation_probability: readings.optional(),
});
export const openMeteoReply = z.object({
  current: z.object({
    time: z.string(),
    temperature_2m: z.number(),
    apparent_temperature: z.number().nullish(),
    weather_code: z.number(),
  }),
  daily: z.object({
    time: z.array(z.iso.date()),
    weather_code: readings,
    temperature_2m_max: readings,
    temperature_2m_min: readings,
    precipitation_probability_max: readings.optional(),
  }),
  hourly: hourlyReadings.optional().catch(undefined),
});

/** WMO weather codes, each range by its highest code. */
const skies: [number, Sky][] = [
  [1, 'clear'],
  [2, 'partlyCloudy'],
  [3, 'cloudy'],
  [48, 'fog'],
  [57, 'drizzle'],
  [67, 'rain'],
  [77, 'snow'],
  [82, 'rain'],
  [86, 'snow'],
];
const skyOf = (code: number) => skies.find(([highest]) => code <= highest)?.[1] ?? 'storm';

function hoursOf(hourly: z.infer<typeof hourlyReadings>): ForecastHour[] {
  return hourly.time.flatMap((time, index) => {
    const [code, temperature] = [hourly.weather_code[index], hourly.temperature_2m[index]];
    if (index % HOURS_APART !== 0 || code == null || temperature == null) return [];
    return { time, sky: skyOf(code), temperature, rainChance: hourly.precipitation_probability?.[index] ?? null };
  });
}

export function reportOf({ current, daily, hourly }: z.infer<typeof openMeteoReply>): Report {
  const days = daily.time.flatMap((date, index): ForecastDay[] => {
    const [code, high, low] = [
      daily.weather_code[index],
      daily.temperature_2m_max[index],
      daily.temperature_2m_min[index],
    ];
    if (code == null || high == null || low == null) return [];
    return [{ date, sky: skyOf(code), high, low, rainChance: daily.precipitation_probability_max?.[index] ?? null }];
  });
  const now = {
    sky: skyOf(current.weather_code),
    temperature: current.temperature_2m,
    feelsLike: current.apparent_temperature ?? null,
  };
  return { localTime: current.time, now, days, hours: hourly ? hoursOf(hourly) : [] };
}

export function createWeather({ config }: Pick<Platform, 'config'>) {
  // Open-Meteo allows 10,000 calls a day, so people who ask about one town share a call.
  const reports = new LRUCache<string, Report>({
    max: 500,
    ttl: 10 * MINUTE,
    // Else a report that is pushed out while it loads would fail those who wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(point) {
      const query = new URLSearchParams({
        current: Object.keys(openMeteoReply.shape.current.shape).slice(1).join(),
        daily: Object.keys(openMeteoReply.shape.daily.shape).slice(1).join(),
        hourly: Object.keys(hourlyReadings.shape).slice(1).join(),
        timezone: 'auto',
        forecast_days: '16',
      });
      const url = `${config.WEATHER_URL}/v1/forecast?${point}&${query}`;
      return reportOf(await downloadJson(url, openMeteoReply, { timeoutMs: 4000, maxBytes: 500_000 }));
    },
  });

  /** Nothing when the service is switched off; throws when it fails. */
  async function report({ lat, lon }: Point): Promise<Report | undefined> {
    return config.WEATHER_URL ? reports.fetch(`latitude=${lat.toFixed(2)}&longitude=${lon.toFixed(2)}`) : undefined;
  }

  return { report, forecast: async (point: Point) => (await report(point))?.days ?? [] };
}
