import { join } from 'node:path';
import { z } from 'zod';
import {
  addressList,
  existingFolder,
  listOf,
  oneOf,
  onOrOff,
  path,
  proxyAddress,
  seconds,
  text,
  url,
  webAddress,
  wholeNumber,
} from './kinds.ts';

/** People paste a bare host or the whole endpoint as often as the address that ends in /v1. */
const modelAddress = webAddress('http://127.0.0.1:11434/v1').overwrite((address) =>
  /^https?:\/\/[^/]+$/i.test(address) ? `${address}/v1` : address.replace(/\/chat\/completions$/, ''),
);

/** Every setting. docs/configuration.md describes each, and a test keeps the two in step. */
export const settings = z.object({
  NODE_ENV: text.toLowerCase().prefault('development'),
  PORT: wholeNumber(0, 65_535).prefault('8080'),
  HOST: text.regex(/^[\w.:%-]+$/, 'must be a bare host name or IP address, such as 0.0.0.0').prefault('127.0.0.1'),
  PUBLIC_URL: webAddress('https://answers.example.com').optional(),
  TRUST_PROXY: listOf(proxyAddress).optional(),
  LOG_LEVEL: oneOf(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent']).prefault('info'),
  METRICS_TOKEN: text.optional(),
  OPERATOR_CONTACT: text.optional(),
  PUBLIC_SOURCES: onOrOff.prefault('on'),

  DATA_DIR: path.prefault('.data'),
  CACHE_DIR: path.optional(),
  WEB_DIR: path.prefault(join(import.meta.dirname, '../../../../mobile/dist/web')),
  DATABASE_URL: text
    .regex(/^postgres(ql)?:\/\//i, 'must be a PostgreSQL address, such as postgres://user:password@host/database')
    .optional(),
  S3_URL: webAddress('https://s3.eu-west-1.amazonaws.com/my-bucket').optional(),
  S3_REGION: text.prefault('us-east-1'),
  S3_ACCESS_KEY: text.optional(),
  S3_SECRET_KEY: text.optional(),

  SIGNING_KEY: text.min(32, 'must be at least 32 characters long: `openssl rand -hex 32` makes one').optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: text.includes('@', 'must be an email address, such as Answers <codes@example.com>').optional(),
  TWILIO_ACCOUNT_SID: text.regex(/^AC\w+$/, 'must be the account’s id, which starts with AC').optional(),
  TWILIO_AUTH_TOKEN: text.optional(),
  TWILIO_FROM: text.overwrite((from) => (from.startsWith('+') ? from.replace(/[\s().-]/g, '') : from)).optional(),
  TWILIO_URL: webAddress('https://api.twilio.com').prefault('https://api.twilio.com'),

  ASKS_PER_10_MIN: wholeNumber(1).prefault('30'),
  DEEP_SECONDS: wholeNumber(1, 600).prefault('240'),
  DEEP_TOKENS: wholeNumber(60_000).prefault('400000'),
  CODES_PER_CLIENT: wholeNumber(1).prefault('60'),
  ANSWERS_AT_ONCE: wholeNumber(1).prefault('400'),
  DRAIN_SECONDS: wholeNumber(0, 3600).prefault('20'),
  ACCOUNT_MAX_MB: wholeNumber(1).prefault('500'),
  MEDIA_MAX_MB: wholeNumber(1).prefault('1024'),

  MODEL_URL: modelAddress.optional(),
  MODEL_NAME: text.optional(),
  MODEL_KEY: text.optional(),
  MODEL_FILE: text.optional(),
  MODEL_REPLAY: existingFolder.optional(),
  MODEL_CONTEXT_TOKENS: wholeNumber(512).optional(),
  MODEL_TOOLS: onOrOff.optional(),
  MODEL_ENCODER: onOrOff.optional(),
  MODEL_STALL_MS: wholeNumber(1).prefault('20000'),
  MODEL_HUB_URL: webAddress('https://huggingface.co').prefault('https://huggingface.co'),

  PACK_DIR: existingFolder.optional(),
  SEARXNG_URL: webAddress('http://127.0.0.1:8888')
    .overwrite((address) => address.replace(/\/search$/, ''))
    .optional(),
  BRAVE_KEY: text.optional(),
  BRAVE_STORAGE_RIGHTS: onOrOff.prefault('off'),
  BRAVE_URL: webAddress('https://api.search.brave.com').prefault('https://api.search.brave.com'),
  TAVILY_KEY: text.optional(),
  TAVILY_SAFE_SEARCH: onOrOff.prefault('off'),
  TAVILY_URL: webAddress('https://api.tavily.com').prefault('https://api.tavily.com'),
  /** `{lang}` stands for the language edition. */
  WIKIPEDIA_URL: text
    .regex(/^https?:\/\/\S+$/i, 'must be a full address, such as https://{lang}.wikipedia.org')
    .overwrite((address) => address.replace(/\/+$/, ''))
    .optional(),
  WIKIDATA_URL: webAddress('https://www.wikidata.org').optional(),
  WIKIVOYAGE_URL: webAddress('https://en.wikivoyage.org').optional(),
  COMMONS_URL: webAddress('https://commons.wikimedia.org').optional(),
  WEATHER_URL: webAddress('https://api.open-meteo.com').optional(),
  RATES_URL: webAddress('https://api.frankfurter.dev').optional(),
  MAP_STYLE_URL: webAddress('https://tiles.openfreemap.org/styles/liberty').optional(),
  NEWS_FEEDS: addressList('https://example.com/feed.xml').optional(),
  NEWS_POLL_SECONDS: seconds.prefault('900'),
});

export type Settings = z.output<typeof settings>;

/** The defaults that `PUBLIC_SOURCES=off` leaves out. */
export const publicAddresses = {
  WIKIPEDIA_URL: 'https://{lang}.wikipedia.org',
  WIKIDATA_URL: 'https://www.wikidata.org',
  WIKIVOYAGE_URL: 'https://en.wikivoyage.org',
  COMMONS_URL: 'https://commons.wikimedia.org',
  WEATHER_URL: 'https://api.open-meteo.com',
  RATES_URL: 'https://api.frankfurter.dev',
  MAP_STYLE_URL: 'https://tiles.openfreemap.org/styles/liberty',
};
