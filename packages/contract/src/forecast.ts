import { z } from 'zod';

export const skySchema = z.enum(['clear', 'partlyCloudy', 'cloudy', 'fog', 'drizzle', 'rain', 'snow', 'storm']);
export type Sky = z.infer<typeof skySchema>;

export const forecastDaySchema = z.object({
  date: z.iso.date(),
  sky: skySchema,
  high: z.number(),
  low: z.number(),
  /** Percent. */
  rainChance: z.number().nullable(),
});
export type ForecastDay = z.infer<typeof forecastDaySchema>;

export const skyNames: Record<Sky, string> = {
  clear: 'Clear',
  partlyCloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  drizzle: 'Drizzle',
  rain: 'Rain',
  snow: 'Snow',
  storm: 'Thunderstorms',
};

export function forecastDayName({ date }: ForecastDay): string {
  return new Date(date).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
}

export function forecastInWords({ sky, low, high, rainChance }: ForecastDay): string {
  const rain = rainChance ? `, ${rainChance}% chance of rain` : '';
  return `${skyNames[sky]}, ${Math.round(low)}° to ${Math.round(high)}°${rain}`;
}
