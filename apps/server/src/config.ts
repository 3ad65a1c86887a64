import { join, resolve } from 'node:path';
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const path = z.string().transform((value) => resolve(value));

const settings = z.object({
  NODE_ENV: z.string().default('development'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address.optional(),
  DATA_DIR: path.prefault('.data'),
  CACHE_DIR: path.optional(),
  WEB_DIR: path.prefault(join(import.meta.dirname, '../../mobile/dist/web')),
  DATABASE_URL: z.string().optional(),
  LOG_LEVEL: z.string().default('info'),
  PUBLIC_SOURCES: z.enum(['on', 'off']).default('on'),
  ASKS_PER_10_MIN: z.coerce.number().int().positive().default(30),

  MODEL_URL: address.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
  MODEL_FILE: z.string().optional(),
  MODEL_REPLAY: path.optional(),
  MODEL_CONTEXT_TOKENS: z.coerce.number().int().min(512).optional(),
  MODEL_STALL_MS: z.coerce.number().int().positive().default(20_000),
  MODEL_HUB_URL: address.default('https://huggingface.co'),
  CHECK_MODEL: z.string().optional(),
  RANK_MODEL: z.string().optional(),

  PACK_DIR: path.optional(),
  SEARXNG_URL: address.optional(),
  /** `{lang}` stands for the language edition. */
  WIKIPEDIA_URL: z.string().optional(),
  WIKIDATA_URL: address.optional(),
  WIKIVOYAGE_URL: address.optional(),
  COMMONS_URL: address.optional(),
  WEATHER_URL: address.optional(),
  RATES_URL: address.optional(),
  MAP_STYLE_URL: address.optional(),
  OPERATOR_CONTACT: z.string().optional(),
  NEWS_FEEDS: z
    .string()
    .transform((list) => list.split(/[,\s]+/).filter(Boolean))
    .pipe(z.array(z.url()))
    .optional(),
  NEWS_POLL_SECONDS: z.coerce.number().positive().default(900),
});

const publicAddresses = {
  WIKIPEDIA_URL: 'https://{lang}.wikipedia.org',
  WIKIDATA_URL: 'https://www.wikidata.org',
  WIKIVOYAGE_URL: 'https://en.wikivoyage.org',
  COMMONS_URL: 'https://commons.wikimedia.org',
  WEATHER_URL: 'https://api.open-meteo.com',
  RATES_URL: 'https://api.frankfurter.dev',
  MAP_STYLE_URL: 'https://tiles.openfreemap.org/styles/positron',
};

export type Config = ReturnType<typeof readConfig>;

export function readConfig(env: Record<string, string | undefined>) {
  const given = settings.parse(env);
  return {
    ...(given.PUBLIC_SOURCES === 'on' && publicAddresses),
    ...given,
    CACHE_DIR: given.CACHE_DIR ?? join(given.DATA_DIR, 'cache'),
  };
}
